import { z } from 'zod';
import { MOVE_TYPES, priceTermsSchema, totalsSchema } from '../estimates/estimate';
import { filedEntrySchema } from '../field/entry';
import { mediaSchema } from '../field/media';
import { phaseRecordSchema } from '../field/phaseRecord';
import { reviewSchema } from '../field/review';
import { conflictSchema } from '../schedule/conflicts';
import { dateSchema, filter, idSchema, pageQuerySchema } from '../values';
import { itemSchema } from './item';
import { JOB_STATUSES } from './states';
import { timelineEventSchema } from './timeline';

/** A job as lists and the board carry it. */
export const jobSummarySchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    number: z.number(),
    customerId: z.string(),
    customerName: z.string(),
    customerPhone: z.string(),
    estimateId: z.string(),
    origin: z.string(),
    dest: z.string(),
    /** Null unless the crew corrected the address on the bill of lading. */
    correctedOrigin: z.string().nullable(),
    correctedDest: z.string().nullable(),
    date: z.string(),
    windowStart: z.string().nullable(),
    windowEnd: z.string().nullable(),
    truckId: z.string().nullable(),
    crewIds: z.array(z.string()),
    leadId: z.string().nullable(),
    /** Null unless dispatch has given the delivery a trip of its own. */
    deliveryDate: z.string().nullable(),
    deliveryWindowStart: z.string().nullable(),
    deliveryWindowEnd: z.string().nullable(),
    deliveryTruckId: z.string().nullable(),
    deliveryCrewIds: z.array(z.string()),
    deliveryLeadId: z.string().nullable(),
    /** As estimated. */
    hours: z.number(),
    crewSize: z.number(),
    status: z.enum(JOB_STATUSES),
    version: z.number(),
    itemCount: z.number(),
    scannedCount: z.number(),
    totalCuFt: z.number(),
    arrivedAt: z.string().nullable(),
    signed: z.boolean(),
    pickedUpAt: z.string().nullable(),
    deliveryArrivedAt: z.string().nullable(),
    /** When the crew finished the delivery. Null if the office marked the job delivered. */
    deliveredAt: z.string().nullable(),
    unloadedCount: z.number(),
    missingCount: z.number(),
    newDamageCount: z.number(),
    /** As confirmed on the signed receipt, and as the clock had suggested. */
    actualHours: z.number().nullable(),
    suggestedHours: z.number().nullable(),
    pendingUploads: z.number(),
    needsReview: z.boolean(),
    conflicts: z.array(conflictSchema),
  })
  .meta({ id: 'JobSummary' });
export type JobSummary = z.infer<typeof jobSummarySchema>;

/** The accepted estimate's figures, which the crew's paperwork needs. */
export const quoteSchema = priceTermsSchema.extend(totalsSchema.shape);
export type Quote = z.infer<typeof quoteSchema>;

export const jobSchema = jobSummarySchema
  .extend({
    customerEmail: z.string().nullable(),
    originAccess: z.string(),
    destAccess: z.string(),
    moveType: z.enum(MOVE_TYPES),
    notes: z.string(),
    quote: quoteSchema,
    /** The version that the office's last edit of addresses, move type or items produced. */
    scopeVersion: z.number(),
    /** The version that the office's last review produced. */
    reviewedVersion: z.number(),
    /** When it was delivered or cancelled. */
    closedAt: z.string().nullable(),
    items: z.array(itemSchema),
    removedItems: z.array(itemSchema),
    pickup: phaseRecordSchema,
    delivery: phaseRecordSchema,
    entries: z.array(filedEntrySchema),
    media: z.array(mediaSchema),
    review: reviewSchema,
    timeline: z.array(timelineEventSchema),
  })
  .meta({ id: 'Job' });
export type Job = z.infer<typeof jobSchema>;

export const jobQuerySchema = pageQuerySchema.extend({
  status: filter(z.enum(JOB_STATUSES)),
  /** With a start date the list runs forward from it; without one, the latest date comes first. */
  from: filter(dateSchema),
  to: filter(dateSchema),
  mine: filter(z.stringbool()),
  customerId: filter(idSchema),
});
export type JobQuery = z.infer<typeof jobQuerySchema>;

export const entriesReceiptSchema = z.object({
  acceptedIds: z.array(z.string()),
  /** Absent for someone who was taken off the job. */
  job: jobSchema.optional(),
});
export type EntriesReceipt = z.infer<typeof entriesReceiptSchema>;
