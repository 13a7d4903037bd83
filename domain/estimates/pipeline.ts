import { z } from 'zod';

export const WIN_RATE_DAYS = 90;

export const pipelineSchema = z
  .object({
    /** The total of drafts and of sent estimates that await an answer. */
    openValue: z.number(),
    /** The total of those accepted since the first of the month, in the company's zone. */
    bookedThisMonth: z.number(),
    /** Accepted as a share of answered, over `WIN_RATE_DAYS`. Null if none was answered. */
    winRatePct: z.number().nullable(),
  })
  .meta({ id: 'Pipeline' });
export type Pipeline = z.infer<typeof pipelineSchema>;

export const winRatePct = (accepted: number, declined: number): number | null =>
  accepted + declined === 0 ? null : Math.round((100 * accepted) / (accepted + declined));
