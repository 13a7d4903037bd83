import { buffer } from 'node:stream/consumers';
import { bodyOf, type FileStore } from '../../server/files/FileStore';

export interface MemoryFiles extends FileStore {
  contents: Map<string, Buffer>;
  /** Replace this to make the puts of some keys fail. */
  failsOn(key: string): boolean;
}

export function memoryFiles(): MemoryFiles {
  const contents = new Map<string, Buffer>();
  const files: MemoryFiles = {
    contents,
    failsOn: () => false,
    async put(key, { stream }) {
      const content = await buffer(stream);
      if (files.failsOn(key)) throw new Error('The file store was told to fail');
      contents.set(key, content);
    },
    async open(key) {
      const content = contents.get(key);
      return content && bodyOf(content);
    },
    remove: async (key) => void contents.delete(key),
  };
  return files;
}
