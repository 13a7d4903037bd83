import { z } from 'zod';
import type { Customer } from './customers/customer';
import type { Estimate } from './estimates/estimate';
import type { JobSummary } from './jobs/job';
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
  /** Asks for each changed record's list row, so that open lists need not be read again. */
  rows: filter(z.stringbool()),
});

export const changeFeedSchema = z.object({
  cursor: z.number(),
  changes: z.array(
    z.object({
      kind: z.enum(RECORD_KINDS),
      id: z.string(),
      /** The caller could read this record and no longer may. */
      gone: z.boolean(),
      /** A Customer, Estimate or JobSummary. It is left out when many records changed at once. */
      row: z.object({ id: z.string() }).optional(),
    }),
  ),
  /** Too much has changed to list, or the cursor is not this server's: read everything again. */
  reset: z.boolean(),
});

export type ChangedRow = Customer | Estimate | JobSummary;

type Outline = z.infer<typeof changeFeedSchema>;
export interface ChangeFeed extends Outline {
  changes: (Outline['changes'][number] & { row?: ChangedRow })[];
}
