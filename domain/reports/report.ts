import { z } from 'zod';
import { daysBetween } from '../calendar';
import { LIMITS } from '../limits';
import { problem } from '../problems';
import { dateSchema } from '../values';

export const REPORT_NAMES = ['booked', 'reps', 'hours', 'trucks', 'damage'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

/** Both days count, on the company's calendar. */
export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: problem('lastDayOrder') })
  .refine(({ from, to }) => daysBetween(from, to) < LIMITS.reportDays, {
    path: ['to'],
    error: problem('periodTooLong', { max: LIMITS.reportDays }),
  });
export type Period = z.infer<typeof periodSchema>;

const count = z.number();
const percent = z.number().nullable();
/** Monday to Sunday, cut short where the period starts or ends. */
const week = { from: z.string(), to: z.string() };

const bookingsSchema = z.object({ jobs: count, value: z.number(), cancelledValue: z.number() });
export type Bookings = z.infer<typeof bookingsSchema>;

const answersSchema = z.object({ accepted: count, declined: count, value: z.number() });
export type Answers = z.infer<typeof answersSchema>;

const hoursSchema = z.object({ jobs: count, estimated: z.number(), actual: z.number() });
export type Hours = z.infer<typeof hoursSchema>;

const damagedJobSchema = z.object({
  id: z.string(),
  number: z.number(),
  date: z.string(),
  customerName: z.string(),
  newDamageCount: count,
});
export type DamagedJob = z.infer<typeof damagedJobSchema>;

export const reportsSchema = z
  .object({
    booked: bookingsSchema.extend({ rows: z.array(bookingsSchema.extend(week)) }),
    reps: answersSchema.extend({
      winRatePct: percent,
      rows: z.array(
        answersSchema.extend({ id: z.string(), name: z.string(), winRatePct: percent }),
      ),
    }),
    hours: hoursSchema.extend({ overPct: percent, rows: z.array(hoursSchema.extend(week)) }),
    trucks: z.object({
      days: count,
      rows: z.array(
        z.object({
          id: z.string(),
          name: z.string(),
          daysOut: count,
          trips: count,
          usePct: percent,
          loadPct: percent,
        }),
      ),
    }),
    damage: z.object({
      delivered: count,
      damaged: count,
      damagedPct: percent,
      rows: z.array(damagedJobSchema),
    }),
  })
  .meta({ id: 'Reports' });
export type Reports = z.infer<typeof reportsSchema>;

/** To one decimal place. Null where there is nothing to be a share of. */
export const percentOf = (part: number, whole: number): number | null =>
  whole === 0 ? null : Math.round((part * 1000) / whole) / 10;
