import { z } from 'zod';
import { MOVE_TYPES } from '../estimates/estimate';
import { LIMITS } from '../limits';
import { problem } from '../problems';
import {
  addressSchema,
  dateSchema,
  idSchema,
  noteSchema,
  timeSchema,
  versionedSchema,
} from '../values';
import { asListed, itemFieldsSchema, listItem, nextItemNumber, type ListedItem } from './item';
import type { JobSummary } from './job';
import { itemIdSchema } from './labels';
import { jobAllows, statusByAssignment, type JobAction, type JobStatus } from './states';

const upToLimit = <Each extends z.ZodType>(each: Each) =>
  z.array(each).max(LIMITS.jobItems, problem('tooManyItems', { max: LIMITS.jobItems }));

export const jobFieldsSchema = z.object({
  origin: addressSchema,
  dest: addressSchema,
  originAccess: noteSchema,
  destAccess: noteSchema,
  moveType: z.enum(MOVE_TYPES),
  date: dateSchema,
  notes: noteSchema,
  windowStart: timeSchema.nullable(),
  windowEnd: timeSchema.nullable(),
  truckId: idSchema.nullable(),
  crewIds: z.array(idSchema).max(LIMITS.crew, problem('tooMany', { max: LIMITS.crew })),
  leadId: idSchema.nullable(),
});
export type JobFields = z.infer<typeof jobFieldsSchema>;

const itemChangesSchema = z.object({
  /** Adds the ids that the job lacks and rewrites the others, so printed labels stay valid. */
  putItems: upToLimit(itemFieldsSchema.extend({ id: itemIdSchema })),
  removeItemIds: upToLimit(itemIdSchema),
});
export type ItemChanges = Partial<z.infer<typeof itemChangesSchema>>;

export const jobChangesSchema = jobFieldsSchema.extend(itemChangesSchema.shape).partial();
export type JobChanges = z.infer<typeof jobChangesSchema>;

export const jobEditSchema = jobChangesSchema.extend(versionedSchema.shape);
export type JobEdit = z.infer<typeof jobEditSchema>;

export const ACTION_OF: Record<keyof JobChanges, JobAction> = {
  origin: 'editScope',
  dest: 'editScope',
  moveType: 'editScope',
  putItems: 'editScope',
  removeItemIds: 'editScope',
  date: 'reschedule',
  windowStart: 'assign',
  windowEnd: 'assign',
  truckId: 'assign',
  crewIds: 'assign',
  leadId: 'assign',
  originAccess: 'editNotes',
  destAccess: 'editNotes',
  notes: 'editNotes',
};

/** Anyone in the office may promise a window, but these are dispatch's to set. */
export const ASSIGNMENT_FIELDS = ['truckId', 'crewIds', 'leadId'] as const;

export const isEditable = (status: JobStatus, field: keyof JobChanges): boolean =>
  jobAllows(status, ACTION_OF[field]);

type Window = Pick<JobFields, 'windowStart' | 'windowEnd'>;

export function windowProblem({ windowStart, windowEnd }: Window): string | null {
  if (windowStart === null && windowEnd === null) return null;
  if (windowStart === null || windowEnd === null) return problem('windowIncomplete');
  return windowEnd > windowStart ? null : problem('windowOrder');
}

type Assignable = Pick<JobSummary, 'status' | 'truckId' | 'crewIds' | 'leadId'>;

/** Keeps the status true to the assignment, and the lead among the crew. */
export function withFields<Edited extends Assignable>(
  job: Edited,
  fields: Partial<JobFields>,
): Edited {
  const edited = { ...job, ...fields };
  const crewIds = [...new Set(edited.crewIds)];
  const leadId = crewIds.find((id) => id === edited.leadId) ?? crewIds[0] ?? null;
  return { ...edited, crewIds, leadId, status: statusByAssignment(edited) };
}

/** `taken` holds every item that has a number, the crew's additions included. */
export function withItemChanges(
  jobNumber: number,
  listed: readonly ListedItem[],
  taken: readonly ListedItem[],
  { putItems = [], removeItemIds = [] }: ItemChanges,
): ListedItem[] {
  const items = new Map(listed.map((item) => [item.id, item]));
  const known = new Map(taken.map((item) => [item.id, item]));
  let nextNumber = nextItemNumber(taken);
  for (const fields of putItems) {
    const old = items.get(fields.id) ?? known.get(fields.id);
    const item = listItem(jobNumber, old?.number ?? nextNumber++, fields);
    items.set(fields.id, old ? { ...item, label: old.label } : item);
  }
  const removed = new Set(removeItemIds);
  return [...items.values()].map((item) => ({
    ...asListed(item),
    removed: item.removed || removed.has(item.id),
  }));
}
