import { z } from 'zod';
import { filter } from './values';

export const RECORD_KINDS = [
  'customer',
  'estimate',
  'job',
  'truck',
  'user',
  'company',
  'mail',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** How long the server holds a poll that has nothing to report. */
export const LONG_POLL_MS = 25_000;

export const changesQuerySchema = z.object({
  /** Left out, the reply comes at once and holds only the cursor to start from. */
  since: filter(z.coerce.number().int().min(0)),
});

export const changeFeedSchema = z.object({
  cursor: z.number(),
  changes: z.array(
    z.object({
      kind: z.enum(RECORD_KINDS),
      id: z.string(),
      /** The caller could read this record and no longer may. */
      gone: z.boolean(),
    }),
  ),
  /** Too much has changed to list, or the cursor is not this server's: read everything again. */
  reset: z.boolean(),
});
export type ChangeFeed = z.infer<typeof changeFeedSchema>;
