import type { Picture } from '../Device';
import { shrinkTo, type Rect } from '../geometry';
import { PHOTO_QUALITY, PHOTO_SIDE } from '../pictureSizes';
import { hold } from './heldBlobs';

export function drawPart(source: CanvasImageSource, part: Rect, longestSide: number) {
  const size = shrinkTo(part, longestSide);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const drawing = canvas.getContext('2d', { willReadFrequently: true });
  if (!drawing) throw new Error('The browser has no canvas to spare');
  drawing.imageSmoothingQuality = 'medium';
  drawing.drawImage(source, part.x, part.y, part.width, part.height, 0, 0, size.width, size.height);
  return drawing;
}

export function pixelsOf(source: CanvasImageSource, part: Rect, longestSide: number): ImageData {
  const drawing = drawPart(source, part, longestSide);
  const pixels = drawing.getImageData(0, 0, drawing.canvas.width, drawing.canvas.height);
  // Safari caps the memory of all canvases together, and collects them too late for a video.
  drawing.canvas.width = 0;
  return pixels;
}

export async function encode({ canvas }: CanvasRenderingContext2D, type: string): Promise<Picture> {
  const blob = await new Promise<Blob | null>((done) => canvas.toBlob(done, type, PHOTO_QUALITY));
  if (!blob) throw new Error('The picture could not be encoded');
  return hold(blob);
}

/** A canvas holds pixels only, so the source's location data stays behind. */
export function toPhoto(source: CanvasImageSource, part: Rect): Promise<Picture> {
  const drawing = drawPart(source, part, PHOTO_SIDE);
  // JPEG would turn clear pixels black.
  drawing.globalCompositeOperation = 'destination-over';
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, drawing.canvas.width, drawing.canvas.height);
  return encode(drawing, 'image/jpeg');
}
