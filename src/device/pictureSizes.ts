import { shrinkTo, type Size } from './geometry';

export const PHOTO_QUALITY = 0.8;

export const photoSize = (image: Size): Size => shrinkTo(image, 2048);

// Even uncompressed, this many pixels fit the limit on a company's logo.
const LOGO_PIXELS = 36_000;

export function logoSize(image: Size): Size {
  const elongation = Math.max(image.width / image.height, image.height / image.width);
  return shrinkTo(image, Math.sqrt(LOGO_PIXELS * elongation));
}
