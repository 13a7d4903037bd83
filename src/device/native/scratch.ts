import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Picture } from '../Device';
import { discard } from './files';

const scratchFolder = () => new Directory(Paths.cache, 'scratch');

/** Run at launch, so that an ID photo or a shared document never outlives a crash. */
export const clearScratch = (): void => discard(scratchFolder());

/** In a folder of its own, so that it can carry the name that its recipient sees. */
export function scratchFile(name: string): File {
  const folder = new Directory(scratchFolder(), randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, name.replace(/[\\/:*?"<>|#%[\]{}^`]/g, ''));
}

export const pictureIn = (file: File): Picture => ({ uri: file.uri, release: () => discard(file) });
