import { z } from 'zod';
import { conditionSchema } from './condition';

export const SCAN_METHODS = ['camera', 'typed', 'manual'] as const;
export type ScanMethod = (typeof SCAN_METHODS)[number];

/** What became of one item at one end of the move. */
export const handlingSchema = z
  .object({
    scanned: z.boolean(),
    scannedAt: z.string().nullable(),
    scannedBy: z.string().nullable(),
    scanMethod: z.enum(SCAN_METHODS).nullable(),
    /** Why it was not picked up, or what is known of it when it is missing at the delivery. */
    absentReason: z.string().nullable(),
    /** At the delivery, only what is new since the pickup. */
    condition: conditionSchema.nullable(),
    photoIds: z.array(z.string()),
  })
  .meta({ id: 'Handling' });
export type Handling = z.infer<typeof handlingSchema>;

export const NOT_SCANNED = { scanned: false, scannedAt: null, scannedBy: null, scanMethod: null };

export const getScanFields = (scan: { at: string; userId: string; method: ScanMethod }) => ({
  scanned: true,
  scannedAt: scan.at,
  scannedBy: scan.userId,
  scanMethod: scan.method,
});

export const UNHANDLED: Handling = {
  ...NOT_SCANNED,
  absentReason: null,
  condition: null,
  photoIds: [],
};

/** Scanned, or absent with a reason. */
export const isAccountedFor = ({ scanned, absentReason }: Handling): boolean =>
  scanned || absentReason !== null;
