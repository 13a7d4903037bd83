import type { Picture } from '../Device';
import type { Rect, Size } from '../geometry';
import { PHOTO_QUALITY, photoSize } from '../pictureSizes';
import { hold } from './heldBlobs';

export function drawPart(source: CanvasImageSource, part: Rect, { width, height }: Size = part) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const drawing = canvas.getContext('2d', { willReadFrequently: true });
  if (!drawing) throw new Error('The browser has no canvas to spare');
  drawing.imageSmoothingQuality = 'medium';
  drawing.drawImage(source, part.x, part.y, part.width, part.height, 0, 0, width, height);
  return drawing;
}

export async function encode({ canvas }: CanvasRenderingContext2D, type: string): Promise<Picture> {
  const blob = await new Promise<Blob | null>((done) => canvas.toBlob(done, type, PHOTO_QUALITY));
  if (!blob) throw new Error('The picture could not be encoded');
  return hold(blob);
}

/** A canvas holds pixels only, so the source's location data stays behind. */
export function toPhoto(source: CanvasImageSource, part: Rect): Promise<Picture> {
  const drawing = drawPart(source, part, photoSize(part));
  // JPEG would turn clear pixels black.
  drawing.globalCompositeOperation = 'destination-over';
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, drawing.canvas.width, drawing.canvas.height);
  return encode(drawing, 'image/jpeg');
}
