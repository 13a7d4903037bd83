import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { reasonOf, StartupError } from '../startup';
import type { FileStore } from './FileStore';
import { removeLeftovers } from './leftovers';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

export async function diskFiles(root: string): Promise<FileStore> {
  const unfinished = join(root, '.unfinished');
  try {
    await mkdir(unfinished, PRIVATE_FOLDER);
    await access(root, constants.W_OK);
  } catch (error) {
    throw new StartupError(`MEDIA_DIR must be a folder that can be written (${reasonOf(error)})`);
  }

  return {
    async put(key, { stream }) {
      const path = join(root, key);
      const partial = join(unfinished, randomUUID());
      await mkdir(dirname(path), PRIVATE_FOLDER);
      try {
        // Flushed, because the device deletes its own copy on our word.
        await pipeline(stream, createWriteStream(partial, { flush: true, mode: 0o600 }));
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
    },

    async open(key) {
      const file = await open(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      });
      return file
        ? { bytes: (await file.stat()).size, stream: file.createReadStream() }
        : undefined;
    },

    remove: (key) => rm(join(root, key), { force: true }),

    tidy: () => removeLeftovers(unfinished),
  };
}
