/** A part of a multipart body: browsers take a Blob, phones a pointer to the file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** An address that an image view can load, until it is released. */
export interface OpenFile {
  uri: string;
  release(): void;
}

/**
 * Storage that outlives restarts, updates and low disk. Paths are relative and use "/", since the
 * folder they lie in can move between launches. A write that cannot be stored rejects.
 */
export interface DeviceFiles {
  /** Leaves the new text whole or the old text whole, even if the app dies midway. */
  writeText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string | null>;
  /** Takes in a picture from the camera, the picker or the signature pad. */
  keep(pictureUri: string, path: string): Promise<void>;
  /** The path of every file under a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  move(from: string, to: string): Promise<void>;
  /** Does nothing if the file is gone. */
  remove(path: string): Promise<void>;
  open(path: string): Promise<OpenFile | null>;
  uploadPart(path: string, mimeType: string): Promise<UploadPart | null>;
  freeBytes(): Promise<number>;
}

/** Small, quick storage that the system may wipe: only for what can be rebuilt. */
export interface DeviceCache {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Other running copies of the app that share this storage, such as browser tabs. */
export interface Siblings {
  /** Runs `work` while no other holder of `name`, here or in a sibling, runs. */
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Whether this copy runs on out of sight, as a tab behind another does. */
  isHidden(): boolean;
  announce(topic: string): void;
  listen(onTopic: (topic: string) => void): () => void;
}

/** The part of a device that works without a screen. It is all that `sync/` is handed. */
export interface DeviceStorage {
  files: DeviceFiles;
  cache: DeviceCache;
  token: TokenVault;
  siblings: Siblings;
  newId(): string;
  /** Fires when a try is worthwhile: the network changed or the app came into or went out of view. */
  onWake(listener: () => void): () => void;
}
