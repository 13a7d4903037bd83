import { z } from 'zod';
import { fieldFileOf, foldJob } from '../../../domain/field/foldJob';
import { reviewDecisionSchema } from '../../../domain/field/review';
import {
  jobChangesSchema,
  withFields,
  withItemChanges,
  type JobChanges,
} from '../../../domain/jobs/edit';
import type { JobSummary } from '../../../domain/jobs/job';
import { hasNote, newNoteSchema } from '../../../domain/jobs/notes';
import { withVerdict } from '../../../domain/jobs/reviewCase';
import { LIMITS } from '../../../domain/limits';
import { problem } from '../../../domain/problems';
import { withReasonSchema } from '../../../domain/values';
import { addJobNote, cancelJob, deliverJob, editJob, reviewJob } from '../../services/jobs';
import { isWholeJob } from '../records';
import { defineChange } from './define';

export const withinItemLimit = z.object({
  itemCount: z.number().max(LIMITS.jobItems, problem('tooManyItems', { max: LIMITS.jobItems })),
});

function edited(job: JobSummary, { putItems, removeItemIds, ...fields }: JobChanges): JobSummary {
  const changed = withFields(job, fields);
  if (!isWholeJob(changed) || !(putItems || removeItemIds)) return changed;
  const file = fieldFileOf(changed);
  const taken = [...changed.items, ...changed.removedItems];
  const listed = withItemChanges(job.number, file.listed, taken, { putItems, removeItemIds });
  return { ...changed, ...foldJob(changed, { ...file, listed }) };
}

const reason = withReasonSchema.pick({ reason: true });

export const jobEdits = {
  edit: defineChange({
    name: 'editJob',
    subject: 'job',
    input: jobChangesSchema,
    patches: true,
    outcome: withinItemLimit,
    send: editJob,
    change: edited,
  }),

  note: defineChange({
    name: 'noteJob',
    subject: 'job',
    input: newNoteSchema.required(),
    send: addJobNote,
    change: (job, note, { user, at }) =>
      isWholeJob(job) && !hasNote(job, note.id)
        ? { timeline: [...job.timeline, { type: 'noted' as const, ...note, userId: user.id, at }] }
        : {},
  }),

  cancel: defineChange({
    name: 'cancelJob',
    subject: 'job',
    input: reason,
    send: cancelJob,
    change: (_job, _input, { at }) => ({ status: 'cancelled' as const, closedAt: at }),
  }),

  deliver: defineChange({
    name: 'deliverJob',
    subject: 'job',
    input: reason,
    send: deliverJob,
    change: (_job, _input, { at }) => ({ status: 'delivered' as const, closedAt: at }),
  }),

  review: defineChange({
    name: 'reviewJob',
    subject: 'job',
    input: reviewDecisionSchema.pick({ decision: true }),
    send: reviewJob,
    change: (job, { decision }) =>
      isWholeJob(job)
        ? { ...withVerdict(job, decision).job, version: job.version }
        : { needsReview: false },
  }),
};
