import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

// Each image is read once.
sharp.cache(false);

/** Decoding is what takes memory, so a burst of images queues for it. */
export const decodeInTurn = pLimit(2);

/** An upright JPEG with no metadata, no larger than the original. */
export const shrunk = (image: Sharp, longestSide: number): Promise<Buffer> =>
  image
    .autoOrient()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
