const ROUND_STEPS = [1, 2, 5, 10];
const MOST_STEPS = 4;

/** Round values for a chart's lines, from zero to just past `highest`. */
export function ticksUpTo(highest: number): number[] {
  const least = Math.max(1, highest / MOST_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= least) ?? 1);
  return Array.from({ length: Math.max(1, Math.ceil(highest / step)) + 1 }, (_, at) => at * step);
}

/** 25k for 25,000. Hermes has no compact notation. */
export function abbreviated(value: number): string {
  if (value >= 1e6) return `${value / 1e6}M`;
  return value >= 1e3 ? `${value / 1e3}k` : String(value);
}
