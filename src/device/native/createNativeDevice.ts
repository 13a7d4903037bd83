import { Camera as ExpoCamera } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Linking } from 'react-native';
import type { CameraPermission, Device, ServerAddress } from '../Device';
import type { TokenVault } from '../DeviceStorage';
import { createLocalLocks } from '../localLocks';
import { cache } from './cache';
import { Camera } from './Camera';
import { DateTimeInput } from './DateTimeInput';
import { DocumentPreview } from './DocumentPreview';
import { files } from './files';
import { KeyboardScanner } from './KeyboardScanner';
import { pictures } from './pictures';
import { createScanSignals } from './scanSignals';
import { clearScratch } from './scratch';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';

// Readable while uploads finish behind a locked screen, and never restored to another device.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Android throws for a value that its Keystore cannot decrypt. That must not stop the launch:
 * signing in stores a new value, and unsent work is then sent.
 */
function readSecureValue(key: string): string | null {
  try {
    return SecureStore.getItem(key, KEYCHAIN);
  } catch {
    return null;
  }
}

const token: TokenVault = {
  read: async () => readSecureValue('token'),
  write: (value) => SecureStore.setItemAsync('token', value, KEYCHAIN),
  clear: () => SecureStore.deleteItemAsync('token', KEYCHAIN),
};

/** Kept beside the token: AsyncStorage can be wiped, and unsent work needs the address. */
function createServerAddress(): ServerAddress {
  let current = readSecureValue('server');
  return {
    current: () => current,
    change(address) {
      SecureStore.setItem('server', address, KEYCHAIN);
      current = address;
    },
  };
}

const cameraPermission: CameraPermission = {
  check: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  ask: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};

const onWake: Device['onWake'] = (listener) => {
  const subscriptions = [
    addNetworkStateListener(() => listener()),
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

const keepAwake: Device['keepAwake'] = () => {
  const tag = randomUUID();
  // On Android both calls reject once the activity is destroyed, which also ends the lock.
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
};

const pickFile: Device['pickFile'] = async (mimeTypes) => {
  const { result } = await File.pickFileAsync({ mimeTypes });
  if (!result) return null;
  const { uri, name, size, type } = result;
  return { name, size, part: { uri, name, type: type || 'application/octet-stream' } };
};

const applyTheme: Device['applyTheme'] = ({ choice, background }) => {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(background);
};

/** A phone runs one copy of the app, and its store installs the updates. */
const neverFires = () => () => undefined;

export function createNativeDevice(): Device {
  clearScratch();
  return {
    files,
    cache,
    token,
    siblings: {
      exclusively: createLocalLocks(),
      isHidden: () => false,
      announce: () => undefined,
      listen: neverFires,
    },
    newId: randomUUID,
    onWake,
    server: createServerAddress(),
    cameraPermission,
    pictures,
    sharing,
    Camera,
    SignaturePad,
    DateTimeInput,
    DocumentPreview,
    KeyboardScanner,
    ...createScanSignals(),
    keepAwake,
    onShortcut: () => () => undefined,
    pickFile,
    applyTheme,
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    language: () => Intl.DateTimeFormat().resolvedOptions().locale,
    // A phone's screen reader keeps to the system's language.
    applyLanguage: () => undefined,
    takeOverBack: neverFires,
    onUpdateReady: neverFires,
  };
}
