import { boundsOf, centreOf, type Point, type Size } from './geometry';

/** Both signature libraries keep a stroke in this shape, beside pen settings of their own. */
export interface Stroke {
  points: Point[];
}

export const PEN = { minWidth: 1.25, maxWidth: 3, minDistance: 2 };

const PAD_SHARE = 0.9;

export const pointsOf = (strokes: readonly Stroke[]): Point[][] =>
  strokes.map((stroke) => stroke.points.map(({ x, y }) => ({ x, y })));

/** Brings ink that a resized pad would cut off back inside it, in the same proportions. */
export function fitStrokes<Drawn extends Stroke>(strokes: Drawn[], pad: Size): Drawn[] {
  const points = strokes.flatMap((stroke) => stroke.points);
  const hidden = pad.width === 0 || pad.height === 0;
  if (hidden || points.every(({ x, y }) => x <= pad.width && y <= pad.height)) return strokes;

  const ink = boundsOf(points);
  const centre = centreOf(ink);
  const scale = Math.min(
    1,
    (pad.width * PAD_SHARE) / ink.width,
    (pad.height * PAD_SHARE) / ink.height,
  );
  return strokes.map((stroke) => ({
    ...stroke,
    points: stroke.points.map((point) => ({
      ...point,
      x: pad.width / 2 + (point.x - centre.x) * scale,
      y: pad.height / 2 + (point.y - centre.y) * scale,
    })),
  }));
}
