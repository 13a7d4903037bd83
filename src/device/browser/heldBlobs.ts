import type { OpenFile } from '../DeviceStorage';

// The page's security policy forbids fetching a blob: address, so each one's blob is remembered.
const blobs = new Map<string, Blob>();

export function hold(blob: Blob): OpenFile {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return {
    uri,
    release() {
      blobs.delete(uri);
      URL.revokeObjectURL(uri);
    },
  };
}

export function heldAt(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) throw new Error('The picture has been released');
  return blob;
}
