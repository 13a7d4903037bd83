import type { ComponentType, Ref } from 'react';
import type { DeviceStorage, OpenFile, UploadPart } from './DeviceStorage';
import type { Point, Rect } from './geometry';

export interface ServerAddress {
  /** An origin such as https://moves.example.com. Null until a phone has been told. */
  current(): string | null;
  /** Null where the address is fixed: a browser talks to the server that served it. */
  change: ((address: string) => void) | null;
}

/** `insecure`: a browser offers no camera to a page that came over plain HTTP. */
export type CameraAccess = 'undetermined' | 'granted' | 'denied' | 'noCamera' | 'insecure';

export interface CameraPermission {
  check(): Promise<CameraAccess>;
  ask(): Promise<CameraAccess>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
}

/** A temporary image. Hand its `uri` to `files.keep` to store it, and release it either way. */
export type Picture = OpenFile;

export interface CameraHandle {
  /** An upright JPEG of at most 2,048 px with no location data, cut to `frame` if there is one. */
  takePhoto(): Promise<Picture>;
}

/** The preview fills its parent. Mount one at a time, and only with access granted. */
export interface CameraProps {
  ref?: Ref<CameraHandle>;
  /** The frame that the screen draws over the preview, in points from its top left corner. */
  frame?: Rect;
  torch?: boolean;
  /** The one label in the frame: once while it is held, and again if it leaves and comes back. */
  onCode?(code: string): void;
  /** True while several labels are in the frame, when none of them is reported. */
  onCrowded?(crowded: boolean): void;
  /** The text of a PDF417 barcode in view, as on a driver's licence. Use it or `onCode`. */
  onLicenceBarcode?(text: string): void;
  onReady?(camera: { hasTorch: boolean }): void;
  /** The camera would not start or has stopped, as when another app holds it. */
  onFailure?(): void;
}

/** The pickers give null when cancelled, and reject a file that is not an image. */
export interface Pictures {
  /** Prepared like a photo from the camera. */
  pickPhoto(): Promise<Picture | null>;
  /** A PNG data URI small enough for a company's logo. */
  pickLogo(): Promise<string | null>;
  /** Null if there is none. iOS reads one only live, through `onLicenceBarcode`. */
  readLicenceBarcode(pictureUri: string): Promise<string | null>;
  /** A stored file, for a document to hold inline. Null if it is gone. */
  dataUri(path: string, mimeType: string): Promise<string | null>;
}

export interface SignaturePadHandle {
  clear(): void;
  /** A PNG trimmed to the ink, on a clear ground. */
  toPicture(): Promise<Picture>;
}

/** The pad fills its parent, which must not scroll. */
export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  label: string;
  inkColor: string;
  /** Everything on the pad, in points, after each stroke and after clearing. */
  onStrokes(strokes: Point[][]): void;
}

/** The inside of a date or time field. Its parent draws the box, the label and the error. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, or empty. */
  value: string;
  onChange(value: string): void;
  onFocus?(): void;
  onBlur?(): void;
  disabled?: boolean;
  label: string;
  /** What a phone shows in the field: the value in words, or a prompt. */
  text: string;
  /** A browser shows `text` too, and opens its picker on a click anywhere in the field. */
  inWords?: boolean;
  /** Closes the picker on iOS. */
  doneLabel: string;
  /** The picker's locale on iOS, such as `es-US`. Android and browsers use the system's. */
  locale?: string;
  colors: { scheme: 'light' | 'dark'; text: string; accent: string; sheet: string; scrim: string };
}

export interface KeyboardScannerProps {
  onCode(code: string): void;
}

export type ScanSignal = 'counted' | 'repeat' | 'otherJob' | 'unknown';

export interface PrintableDocument {
  /** Names the print job and the PDF, without an extension. */
  name: string;
  html: string;
  /** In inches, as in the `@page` rule, which iOS ignores. US Letter with margins unless given. */
  page?: { width: number; height: number; margin?: number };
}

/** A document on screen. It fills its parent, scrolls itself and runs no script. */
export interface DocumentPreviewProps {
  html: string;
  label: string;
}

interface NamedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
}

/** Phones open the share sheet. Browsers download, and make a PDF through the print dialog. */
export interface Sharing {
  print(document: PrintableDocument): Promise<void>;
  sharePdf(document: PrintableDocument): Promise<void>;
  shareFile(file: NamedFile & { content: string | Uint8Array<ArrayBuffer> }): Promise<void>;
  /**
   * Fetches a file from the server, and rejects unless the server answers with it. Given no
   * headers, a browser saves it straight to disk, however large, and reports any failure itself.
   */
  shareDownload(file: NamedFile & { url: string; headers?: Record<string, string> }): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  part: UploadPart;
}

/** All that differs between a phone and a browser. Each entry hands its own to `createApp`. */
export interface Device extends DeviceStorage {
  server: ServerAddress;
  cameraPermission: CameraPermission;
  pictures: Pictures;
  sharing: Sharing;
  Camera: ComponentType<CameraProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
  /** Draws nothing. Hears a scanner that types its code and Enter, while no field has the focus. */
  KeyboardScanner: ComponentType<KeyboardScannerProps>;
  /** Opens the audio output, which would otherwise delay the first scan. */
  prepareScanSignals(): void;
  /** Plays the result's own sound and vibration. */
  signalScan(signal: ScanSignal): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Hears a key pressed outside any field. Only a browser reports such keys. */
  onShortcut(key: string, listener: () => void): () => void;
  /** Null when cancelled. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Matches what the system draws, such as pickers, scroll bars and the ground behind the app. */
  applyTheme(theme: { choice: 'system' | 'light' | 'dark'; background: string }): void;
  timeZone(): string;
  /** A language tag such as `es-MX`. */
  language(): string;
  /** Tells screen readers and spell checkers which language the app is in. */
  applyLanguage(tag: string): void;
  /** The browser's Back calls this in place of leaving. A phone's modals hear Back by themselves. */
  takeOverBack(listener: () => void): () => void;
  /** Fires once a newer version is on the device. `restart` switches to it. */
  onUpdateReady(listener: (restart: () => void) => void): () => void;
}
