import { z } from 'zod';
import { estimateLineSchema } from '../estimates/estimate';
import { LIMITS } from '../limits';
import { typedCount, typedNumber } from '../typedNumber';
import { noteSchema, requiredText } from '../values';
import { jobFieldsSchema, scheduleProblems, withFields } from './edit';
import { itemFieldsSchema } from './item';
import type { Job } from './job';

// The job's own rules, applied to values as a form holds them: all text, and blank for none.

const typedTime = z
  .string()
  .transform((time) => time || null)
  .pipe(jobFieldsSchema.shape.windowStart);

const detailsSchema = jobFieldsSchema
  .pick({
    origin: true,
    dest: true,
    originAccess: true,
    destAccess: true,
    moveType: true,
    date: true,
    notes: true,
  })
  .extend({ windowStart: typedTime, windowEnd: typedTime });
export type DetailsForm = z.input<typeof detailsSchema>;

/** The form has no delivery fields, so a clash with the delivery is reported under the date. */
export const detailsFormSchema = (job: Job) =>
  detailsSchema.superRefine((fields, context) => {
    for (const [field, message] of Object.entries(scheduleProblems(withFields(job, fields)))) {
      context.addIssue({ code: 'custom', path: [field in fields ? field : 'date'], message });
    }
  });

export function detailsFormValues(job: Job): DetailsForm {
  const { origin, dest, originAccess, destAccess, moveType, date, notes } = job;
  const window = { windowStart: job.windowStart ?? '', windowEnd: job.windowEnd ?? '' };
  return { origin, dest, originAccess, destAccess, moveType, date, notes, ...window };
}

export const itemFormSchema = itemFieldsSchema.extend({
  cuFt: typedNumber(itemFieldsSchema.shape.cuFt),
  qty: typedCount(estimateLineSchema.shape.qty),
});

export const closingFormSchemas = {
  cancel: z.object({ reason: requiredText(LIMITS.noteLength) }),
  deliver: z.object({ reason: noteSchema }),
};
export type Closing = keyof typeof closingFormSchemas;
