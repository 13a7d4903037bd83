import { z } from 'zod';
import { daysBetween, shiftDate } from '../calendar';
import { MOVE_TYPES } from '../estimates/estimate';
import { LIMITS } from '../limits';
import { problem } from '../problems';
import {
  asDeliveryFields,
  assignmentOf,
  type Assignment,
  type DeliveryFields,
} from '../schedule/trips';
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

const crewSchema = z.array(idSchema).max(LIMITS.crew, problem('tooMany', { max: LIMITS.crew }));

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
  crewIds: crewSchema,
  leadId: idSchema.nullable(),
  deliveryDate: dateSchema.nullable(),
  deliveryWindowStart: timeSchema.nullable(),
  deliveryWindowEnd: timeSchema.nullable(),
  deliveryTruckId: idSchema.nullable(),
  deliveryCrewIds: crewSchema,
  deliveryLeadId: idSchema.nullable(),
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
  deliveryDate: 'planDelivery',
  deliveryWindowStart: 'planDelivery',
  deliveryWindowEnd: 'planDelivery',
  deliveryTruckId: 'planDelivery',
  deliveryCrewIds: 'planDelivery',
  deliveryLeadId: 'planDelivery',
  originAccess: 'editNotes',
  destAccess: 'editNotes',
  notes: 'editNotes',
};

/** Anyone in the office may promise a window, but these are dispatch's to set. */
export const ASSIGNMENT_FIELDS = [
  'truckId',
  'crewIds',
  'leadId',
  'deliveryDate',
  'deliveryTruckId',
  'deliveryCrewIds',
  'deliveryLeadId',
] as const;

export const isEditable = (status: JobStatus, field: keyof JobChanges): boolean =>
  jobAllows(status, ACTION_OF[field]);

type Window = Pick<JobFields, 'windowStart' | 'windowEnd'>;

function windowProblem({ windowStart, windowEnd }: Window): string | null {
  if (windowStart === null && windowEnd === null) return null;
  if (windowStart === null || windowEnd === null) return problem('windowIncomplete');
  return windowEnd > windowStart ? null : problem('windowOrder');
}

type Assignable = Assignment & DeliveryFields & Pick<JobSummary, 'status'>;

/** What is wrong with a job's days and windows taken together, by field. */
export function scheduleProblems(job: Assignment & DeliveryFields): Record<string, string> {
  const delivery = assignmentOf(job, 'delivery');
  const earlierThatDay =
    delivery.date === job.date && (delivery.windowStart ?? '24:00') < (job.windowStart ?? '');
  const found = {
    windowEnd: windowProblem(job),
    deliveryDate: delivery.date < job.date && problem('deliveryOrder'),
    deliveryWindowStart: earlierThatDay && problem('deliveryOrder'),
    deliveryWindowEnd: job.deliveryDate && windowProblem(delivery),
  };
  return Object.fromEntries(
    Object.entries(found).flatMap(([field, message]) => (message ? [[field, message]] : [])),
  );
}

function withLead(assignment: Assignment): Assignment {
  const crewIds = [...new Set(assignment.crewIds)];
  const leadId = crewIds.find((id) => id === assignment.leadId) ?? crewIds[0] ?? null;
  return { ...assignment, crewIds, leadId };
}

function deliveryDateAfter(job: Assignable, fields: Partial<JobFields>): string | null {
  if (fields.deliveryDate !== undefined) return fields.deliveryDate;
  const { date = job.date } = fields;
  if (job.deliveryDate === null) {
    return fields.deliveryTruckId || fields.deliveryCrewIds?.length ? date : null;
  }
  // A pickup put off until after its delivery takes the delivery along.
  if (date > job.deliveryDate) return shiftDate(job.deliveryDate, daysBetween(job.date, date));
  return job.deliveryDate;
}

/** Keeps the status true to the assignment, and each lead among their crew. */
export function withFields<Edited extends Assignable>(
  job: Edited,
  fields: Partial<JobFields>,
): Edited {
  const edited = { ...job, ...fields, deliveryDate: deliveryDateAfter(job, fields) };
  const delivery = edited.deliveryDate === null ? null : withLead(assignmentOf(edited, 'delivery'));
  return {
    ...edited,
    ...withLead(assignmentOf(edited, 'pickup')),
    ...asDeliveryFields(delivery),
    status: statusByAssignment(edited),
  };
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
