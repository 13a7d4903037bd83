import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import type { Media } from '../../domain/field/media';
import type { FileStore } from '../files/FileStore';
import { decodeInTurn, shrunk } from '../media/decoding';
import { thumbnailKey } from '../media/store';

/** Data URIs by media id, for the pictures that have arrived: thumbnails, unless a size is given. */
export async function inlinePictures(
  files: FileStore,
  pictures: readonly Media[],
  longestSide?: number,
): Promise<Map<string, string>> {
  const uris = new Map<string, string>();
  for (const { id, storageKey } of pictures.filter(({ uploaded }) => uploaded)) {
    const file = await files.open(longestSide ? storageKey : thumbnailKey(storageKey));
    if (!file) continue;
    const bytes = await buffer(file.stream);
    const jpeg = longestSide
      ? await decodeInTurn(() => shrunk(sharp(bytes, { failOn: 'error' }), longestSide))
      : bytes;
    uris.set(id, `data:image/jpeg;base64,${jpeg.toString('base64')}`);
  }
  return uris;
}
