type Stroke = readonly { x: number; y: number }[];

// In points. An X the size of a fingertip passes, since some people sign with a mark.
const LEAST_INK = 60;
const LEAST_REACH = 30;

const lengthOf = (stroke: Stroke): number =>
  stroke.reduce((length, to, index) => {
    const from = stroke[index - 1] ?? to;
    return length + Math.hypot(to.x - from.x, to.y - from.y);
  }, 0);

const spread = (values: number[]) => Math.max(...values) - Math.min(...values);

/** A blank pad, a dot, a scatter of taps or a smudge on one spot is not a signature. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  const ink = strokes.reduce((sum, stroke) => sum + lengthOf(stroke), 0);
  if (ink < LEAST_INK) return false;
  const points = strokes.flat();
  const reach = Math.hypot(spread(points.map(({ x }) => x)), spread(points.map(({ y }) => y)));
  return reach >= LEAST_REACH;
}
