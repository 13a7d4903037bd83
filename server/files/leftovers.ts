import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

// Twice as long as any request may take.
const ABANDONED_AFTER_MS = 60 * 60_000;

/** Removes what a killed process left half written. It may be an ID image, which must not linger. */
export async function removeLeftovers(folder: string, prefix = ''): Promise<void> {
  const removeIfOld = async (path: string) => {
    const { mtimeMs } = await stat(path);
    if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) await rm(path, { recursive: true });
  };
  const names = (await readdir(folder)).filter((name) => name.startsWith(prefix));
  // Those still in use may be gone by the time that they are looked at.
  await Promise.allSettled(names.map((name) => removeIfOld(join(folder, name))));
}
