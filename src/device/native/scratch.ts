import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Picture } from '../Device';
import { discard } from './files';

const scratchFolder = () => new Directory(Paths.cache, 'scratch');

// Where expo-camera, expo-image-manipulator, expo-image-picker and expo-print write their output.
const OUTPUT_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Run at launch, so that an ID photo or a shared document never outlives a crash. */
export function clearScratch(): void {
  discard(scratchFolder());
  for (const name of OUTPUT_DIRECTORY_NAMES) discard(new Directory(Paths.cache, name));
}

/** In a folder of its own, so that it can carry the name that its recipient sees. */
export function scratchFile(name: string): File {
  const folder = new Directory(scratchFolder(), randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, name.replace(/[\\/:*?"<>|#%[\]{}^`]/g, ''));
}

export const pictureIn = (file: File): Picture => ({ uri: file.uri, release: () => discard(file) });
