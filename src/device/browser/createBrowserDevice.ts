import { v4 as uuid } from 'uuid';
import type { Device } from '../Device';
import type { Siblings, TokenVault } from '../DeviceStorage';
import { createLocalLocks } from '../localLocks';
import { Camera } from './Camera';
import { cameraPermission } from './cameraStream';
import { chooseFile } from './chooseFile';
import { DateTimeInput } from './DateTimeInput';
import { DocumentPreview } from './DocumentPreview';
import { loadDecoder } from './decoder';
import { KeyboardScanner } from './KeyboardScanner';
import { onUpdateReady } from './offlineApp';
import { applyTheme, keepAwake, onShortcut, onWake, takeOverBack } from './page';
import { createPictures } from './pictures';
import { createScanSignals } from './scanSignals';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { createCache, createDatabase, createFiles } from './storage';

const TOKEN_KEY = 'ladewell.token';
const AFTER_FIRST_PAINT_MS = 1500;

const token: TokenVault = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (value) => localStorage.setItem(TOKEN_KEY, value),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

function createTabs(): Siblings {
  const channel = new BroadcastChannel('ladewell');
  return {
    exclusively: isSecureContext
      ? async (name, work) => await navigator.locks.request(name, () => work())
      : createLocalLocks(),
    isHidden: () => document.hidden,
    announce: (topic) => channel.postMessage(topic),
    listen(onTopic) {
      const hear = ({ data }: MessageEvent<string>) => onTopic(data);
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  };
}

export function createBrowserDevice({ serverAddress = location.origin } = {}): Device {
  // Loaded well before the first scan, which may come with no signal. That scan retries a failure.
  setTimeout(() => loadDecoder().catch(() => undefined), AFTER_FIRST_PAINT_MS);

  const database = createDatabase();
  const files = createFiles(database);
  return {
    files,
    cache: createCache(database),
    token,
    siblings: createTabs(),
    newId: () => uuid(),
    onWake,
    server: { current: () => serverAddress, change: null },
    cameraPermission,
    pictures: createPictures(files),
    sharing,
    Camera,
    SignaturePad,
    DateTimeInput,
    DocumentPreview,
    KeyboardScanner,
    ...createScanSignals(),
    keepAwake,
    onShortcut,
    async pickFile(mimeTypes) {
      const file = await chooseFile(mimeTypes);
      return file && { name: file.name, size: file.size, part: file };
    },
    applyTheme,
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    language: () => navigator.language,
    applyLanguage: (tag) => void (document.documentElement.lang = tag),
    takeOverBack,
    onUpdateReady,
  };
}
