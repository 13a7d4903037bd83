export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export const contains = (rect: Rect, { x, y }: Point): boolean =>
  x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;

export const centreOf = ({ x, y, width, height }: Rect): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export function boundsOf(points: readonly Point[]): Rect {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Keeps the shape, and never enlarges. */
export function shrinkTo({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A frame drawn over a camera preview. */
export interface Framing {
  preview: Size;
  frame: Rect;
}

/** The pixels behind the frame, for an image that is centred in the preview and covers it. */
export function pixelsBehind(image: Size, { preview, frame }: Framing): Rect {
  const scale = Math.min(image.width / preview.width, image.height / preview.height);
  const span = (start: number, side: keyof Size) => {
    const first = (image[side] - preview[side] * scale) / 2 + start * scale;
    const from = Math.min(Math.max(Math.round(first), 0), image[side] - 1);
    const to = Math.min(Math.round(first + frame[side] * scale), image[side]);
    return { from, length: Math.max(to - from, 1) };
  };
  const across = span(frame.x, 'width');
  const down = span(frame.y, 'height');
  return { x: across.from, y: down.from, width: across.length, height: down.length };
}
