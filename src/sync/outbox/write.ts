import { z } from 'zod';
import { entrySchema } from '../../../domain/field/entry';
import { isKnownKind, kindOf } from '../edits/kindOf';
import { failureSchema } from '../failure';
import { SUBJECTS, type Rows, type Subject } from '../records';

/** Enough to name a record to its user after the cache has lost it. */
export const titleSchema = z.object({ name: z.string(), jobNumber: z.number().optional() });
export type Title = z.infer<typeof titleSchema>;

export const titleOf = (record: Rows[Subject]): Title => ({
  name: 'name' in record ? record.name : record.customerName,
  jobNumber: 'number' in record ? record.number : undefined,
});

const queuedSchema = z.object({
  /** Its place in the queue and a UUID. Also the name of its file. */
  id: z.string(),
  recordId: z.string(),
  title: titleSchema,
  at: z.string(),
  /** The server's last word. Such a write is kept, and not sent again until a person says so. */
  refusal: failureSchema.optional(),
});

const editSchema = queuedSchema
  .extend({
    type: z.literal('edit'),
    subject: z.enum(SUBJECTS),
    kind: z.string(),
    input: z.record(z.string(), z.unknown()),
    /** Of the record as the user saw it. */
    version: z.number(),
    seen: z.record(z.string(), z.unknown()),
    key: z.string(),
    /** The unsent writes that this one was made on top of. */
    after: z.array(z.string()),
  })
  .refine(({ subject, kind }) => isKnownKind(subject, kind));
export type QueuedEdit = z.infer<typeof editSchema>;

const entriesSchema = queuedSchema.extend({
  type: z.literal('entries'),
  entries: z.array(entrySchema),
});
export type QueuedEntries = z.infer<typeof entriesSchema>;

export const writeSchema = z.discriminatedUnion('type', [editSchema, entriesSchema]);
export type Write = QueuedEdit | QueuedEntries;

export const isEdit = (write: Write): write is QueuedEdit => write.type === 'edit';
export const isEntries = (write: Write): write is QueuedEntries => write.type === 'entries';

export const isCreate = (write: Write): boolean =>
  isEdit(write) && 'build' in kindOf(write.subject, write.kind);

/** A refused change gives way to the server's record. New records and field work stay in view. */
export const isDrawn = (write: Write): boolean =>
  !write.refusal || isEntries(write) || isCreate(write);

export const isSigned = (write: Write): boolean =>
  isEntries(write) && write.entries.some(({ type }) => type === 'signed' || type === 'finished');
