import { z } from 'zod';
import { problem } from '../problems';
import { dateSchema, idSchema } from '../values';

/** Whole days, the first and the last included. */
export const newTimeOffSchema = z
  .object({
    userId: z.string(problem('required')).pipe(idSchema),
    from: dateSchema,
    to: dateSchema,
  })
  .refine(({ from, to }) => to >= from, { path: ['to'], error: problem('lastDayOrder') });
export type NewTimeOff = z.infer<typeof newTimeOffSchema>;

export const timeOffSchema = z
  .object({ id: z.string(), userId: z.string(), from: z.string(), to: z.string() })
  .meta({ id: 'TimeOff' });
export type TimeOff = z.infer<typeof timeOffSchema>;

export const covers = ({ from, to }: TimeOff, date: string): boolean => from <= date && date <= to;
