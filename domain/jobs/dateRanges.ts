import { z } from 'zod';
import { shiftDate } from '../calendar';
import { dateSchema } from '../values';

export interface DateRange {
  from?: string;
  to?: string;
}

/** Days from today to each end. A missing end is open. */
const PRESETS = {
  upcoming: { from: 0 },
  today: { from: 0, to: 0 },
  tomorrow: { from: 1, to: 1 },
  next7: { from: 0, to: 6 },
  next30: { from: 0, to: 29 },
  last7: { from: -7, to: -1 },
  past: { to: -1 },
  all: {},
} satisfies Record<string, { from?: number; to?: number }>;

export type RangePreset = keyof typeof PRESETS;
export const RANGE_PRESETS = Object.keys(PRESETS) as RangePreset[];

export function presetRange(preset: RangePreset, today: string): DateRange {
  const ends = Object.entries<number>(PRESETS[preset]);
  return Object.fromEntries(ends.map(([end, days]) => [end, shiftDate(today, days)]));
}

/** Two dates, in either order. */
export const customRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .transform(({ from, to }) => (from <= to ? { from, to } : { from: to, to: from }));
export type CustomRange = z.infer<typeof customRangeSchema>;
