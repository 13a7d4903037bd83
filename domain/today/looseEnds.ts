import { z } from 'zod';
import { shiftDate } from '../calendar';
import { estimateSchema } from '../estimates/estimate';
import { jobSummarySchema } from '../jobs/job';

/** Of each kind of loose end, the server sends no more than this, the most recent first. */
export const MOST_OF_A_KIND = 25;

const UNANSWERED_MS = 3 * 24 * 60 * 60 * 1000;
const UNDELIVERED_DAYS = 2;

/** An estimate that was sent before this instant has waited too long for its answer. */
export const unansweredSince = (now: Date): string =>
  new Date(now.getTime() - UNANSWERED_MS).toISOString();

/** A load that was due on or before this day should have been delivered by now. */
export const undeliveredSince = (today: string): string => shiftDate(today, -UNDELIVERED_DAYS);

export const unansweredSchema = estimateSchema.pick({
  id: true,
  customerName: true,
  moveDate: true,
  total: true,
  sentAt: true,
});
export type Unanswered = z.infer<typeof unansweredSchema>;

/** What may need the office outside the days that Today reads from the schedule. */
export const looseEndsSchema = z.object({
  /** Under review, in a conflict that is still to come, never begun, or not delivered. */
  jobs: z.array(jobSummarySchema),
  estimates: z.array(unansweredSchema),
});
export type LooseEnds = z.infer<typeof looseEndsSchema>;
