import { z } from 'zod';
import { daysBetween } from '../calendar';
import { LIMITS } from '../limits';
import { problem } from '../problems';
import { dateSchema } from '../values';

export const scheduleQuerySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => daysBetween(from, to) < LIMITS.scheduleDays, {
    path: ['to'],
    error: problem('tooManyDays', { max: LIMITS.scheduleDays }),
  });
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;
