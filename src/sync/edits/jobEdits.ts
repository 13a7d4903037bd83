import { z } from 'zod';
import { reviewDecisionSchema } from '../../../domain/field/review';
import { applyEdit } from '../../../domain/jobs/applyEdit';
import {
  jobChangesSchema,
  jobFieldsSchema,
  withFields,
  type JobChanges,
} from '../../../domain/jobs/edit';
import type { Job, JobSummary } from '../../../domain/jobs/job';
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

function edited(job: JobSummary, changes: JobChanges): Partial<Job> {
  if (!isWholeJob(job)) return withFields(job, jobFieldsSchema.partial().parse(changes));
  // Only the server gives out versions: a guess could pass for having seen someone else's edit.
  const { version, scopeVersion } = job;
  return { ...applyEdit(job, changes).job, version, scopeVersion };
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
