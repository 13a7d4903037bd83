import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFiles } from '../DeviceStorage';
import { folderPrefix } from '../paths';

// Neither writing nor overwriting is atomic, but a rename is. So new content is written as a draft
// and renamed once whole, and only a whole file replaces the old one.
const DRAFT = '.~draft';
const WHOLE = '.~whole';

const fileAt = (path: string) => new File(Paths.document, path);

/** The file at a path, after finishing any replacement that was cut short. */
export function storedFile(path: string): File {
  const whole = fileAt(path + WHOLE);
  if (whole.exists) whole.moveSync(fileAt(path), { overwrite: true });
  return fileAt(path);
}

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function replace(path: string, fill: (draft: File) => void): void {
  const draft = withFolder(fileAt(path + DRAFT));
  storedFile(path);
  discard(draft);
  fill(draft);
  draft.moveSync(fileAt(path + WHOLE));
  storedFile(path);
}

function pathsUnder(folder: Directory, prefix: string): string[] {
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? pathsUnder(entry, `${prefix}${entry.name}/`)
        : prefix + entry.name,
    );
}

export function discard(file: File | Directory): void {
  if (file.exists) file.delete();
}

export const files: DeviceFiles = {
  writeText: async (path, text) => replace(path, (draft) => draft.write(text)),
  async readText(path) {
    const file = storedFile(path);
    return file.exists ? file.textSync() : null;
  },
  keep: async (pictureUri, path) => replace(path, (draft) => new File(pictureUri).copySync(draft)),
  async list(path) {
    const folder = new Directory(Paths.document, path);
    if (!folder.exists) return [];
    const paths = pathsUnder(folder, folderPrefix(path))
      .filter((found) => !found.endsWith(DRAFT))
      .map((found) => found.replace(WHOLE, ''));
    return [...new Set(paths)].sort();
  },
  move: async (from, to) =>
    storedFile(from).moveSync(withFolder(storedFile(to)), { overwrite: true }),
  remove: async (path) => discard(storedFile(path)),
  async open(path) {
    const { exists, uri } = storedFile(path);
    return exists ? { uri, release: () => undefined } : null;
  },
  async uploadPart(path, type) {
    const { exists, uri, name } = storedFile(path);
    return exists ? { uri, name, type } : null;
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
