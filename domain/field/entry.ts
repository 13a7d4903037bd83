import { z } from 'zod';
import { sha256Hex } from '../hash';
import { itemFieldsSchema } from '../jobs/item';
import { itemIdSchema } from '../jobs/labels';
import { LIMITS } from '../limits';
import { problem } from '../problems';
import {
  counterSchema,
  idSchema,
  nameSchema,
  noteSchema,
  requiredText,
  shortTextSchema,
  timestampSchema,
  verbatimText,
} from '../values';
import { conditionSchema } from './condition';
import { SCAN_METHODS } from './handling';
import { workedHoursSchema } from './hours';

export const PHASES = ['pickup', 'delivery'] as const;
export type Phase = (typeof PHASES)[number];

export const SIGNERS = ['customer', 'crew'] as const;
export type Signer = (typeof SIGNERS)[number];

export const MAX_LABEL_LENGTH = 2_000;

const deviceIdSchema = requiredText(100);
const sequenceSchema = z.int32().min(0);
const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** What a Finish saw: the items, each device's last entry, and the entries it left out. */
const basisSchema = z.object({
  itemIds: z.array(itemIdSchema).max(2 * LIMITS.jobItems),
  lastEntries: z.array(z.object({ deviceId: deviceIdSchema, seq: sequenceSchema })).max(1_000),
  skippedIds: z.array(idSchema),
});
export type Basis = z.infer<typeof basisSchema>;

const stampSchema = z.object({
  id: idSchema,
  phase: z.enum(PHASES),
  deviceId: deviceIdSchema,
  seq: sequenceSchema,
  /** The device's clock. It is shown and printed, but orders nothing. */
  at: timestampSchema,
  seenVersion: counterSchema,
});
export type Stamp = z.infer<typeof stampSchema>;

const fact = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...stampSchema.shape, ...shape });

const ofItem = { itemId: itemIdSchema };
const retraction = {
  ...ofItem,
  /** The item's scans that the device knew of. Any other scan stands. If omitted, none does. */
  seenScanIds: z.array(idSchema).optional(),
};
const method = z.enum(SCAN_METHODS);
export const absentReasonSchema = requiredText(LIMITS.noteLength);
const reason = absentReasonSchema.nullable();

/** A null or empty value undoes the earlier entry of its type. */
export const entrySchema = z
  .discriminatedUnion('type', [
    fact('arrived', {}),
    fact('scanned', { ...ofItem, method }),
    fact('unscanned', retraction),
    // The item is in the crew's hands, so adding it also scans it.
    fact('item_added', {
      ...ofItem,
      ...itemFieldsSchema.shape,
      label: requiredText(MAX_LABEL_LENGTH),
      number: counterSchema,
      method,
    }),
    fact('item_withdrawn', retraction),
    fact('not_picked_up', { ...retraction, reason }),
    fact('missing', { ...retraction, reason }),
    fact('condition', { ...ofItem, condition: conditionSchema.nullable() }),
    fact('photo', { mediaId: idSchema, itemId: itemIdSchema.nullable() }),
    fact('photo_removed', { mediaId: idSchema }),
    fact('id_image', { side: z.enum(['front', 'back']), mediaId: idSchema.nullable() }),
    fact('id_name', { name: shortTextSchema }),
    fact('form_field', {
      field: z.string().regex(/^[a-z][A-Za-z0-9]{0,59}$/),
      value: noteSchema.nullable(),
    }),
    fact('form_checked', {}),
    fact('break_started', {}),
    fact('break_ended', {}),
    fact('hours_confirmed', { suggested: workedHoursSchema, actual: workedHoursSchema }),
    fact('signed', {
      signer: z.enum(SIGNERS),
      name: nameSchema,
      mediaId: idSchema,
      /** The document as shown, in JSON. It is stored as this very text and never rebuilt. */
      snapshot: verbatimText(LIMITS.jsonBytes),
      hash: hashSchema,
      /** The fingerprint of the field work that the snapshot shows. */
      covers: hashSchema,
    }).refine(({ snapshot, hash }) => sha256Hex(snapshot) === hash, {
      error: problem('snapshotHash'),
      path: ['hash'],
    }),
    fact('finished', { basis: basisSchema }),
  ])
  .meta({ id: 'Entry' });

export type Entry = z.infer<typeof entrySchema>;

type Unstamped<Each> = Each extends Entry ? Omit<Each, keyof Stamp> : never;
/** An entry as a screen states it, before it is stamped. */
export type Fact = Unstamped<Entry>;

export const HOLD_REASONS = ['job_cancelled', 'taken_off'] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

const VERDICTS = ['accepted', 'set_aside'] as const;

const filingSchema = z.object({
  userId: z.string(),
  /** The server's clock; null while unsent. */
  receivedAt: z.string().nullable(),
  /** Why the entry stays outside the fold until the office accepts it. */
  heldFor: z.enum(HOLD_REASONS).nullable(),
  verdict: z.enum(VERDICTS).nullable(),
});

export const filedEntrySchema = entrySchema.and(filingSchema);
export type FiledEntry = Entry & z.infer<typeof filingSchema>;
export type EntryOf<Type extends Entry['type']> = Extract<FiledEntry, { type: Type }>;

export const entryBatchSchema = z.object({
  entries: z
    .array(entrySchema)
    .max(LIMITS.entryBatch, problem('tooMany', { max: LIMITS.entryBatch })),
});

export const asUnsent = (entry: Entry, userId: string): FiledEntry => ({
  ...entry,
  userId,
  receivedAt: null,
  heldFor: null,
  verdict: null,
});

export const isCounted = ({ heldFor, verdict }: FiledEntry): boolean =>
  verdict === null ? heldFor === null : verdict === 'accepted';
