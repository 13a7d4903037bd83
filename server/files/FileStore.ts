import { Readable } from 'node:stream';

export interface FileBody {
  stream: Readable;
  bytes: number;
}

export const bodyOf = (content: Buffer): FileBody => ({
  stream: Readable.from(content),
  bytes: content.length,
});

export interface FileStore {
  /** Resolves once the file is safely stored. A reader never sees part of one. */
  put(key: string, body: FileBody): Promise<void>;
  open(key: string): Promise<FileBody | undefined>;
  /** Does nothing if the file is gone. */
  remove(key: string): Promise<void>;
  /** For a store in which a put that was cut off leaves something behind. */
  tidy?(): Promise<void>;
}
