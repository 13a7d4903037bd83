import type { FiledEntry } from '../field/entry';
import { withEntries } from '../field/foldJob';
import type { ReviewDecision } from '../field/review';
import { ACTION_OF } from './edit';
import type { Job } from './job';
import type { TimelineEvent } from './timeline';

/** The entries that wait for the office's decision. */
export function entriesUnderReview(job: Job): FiledEntry[] {
  const waiting = new Set(job.review.entryIds);
  return job.entries.filter(({ id }) => waiting.has(id));
}

const SCOPE_FIELDS = Object.entries(ACTION_OF).flatMap(([field, action]) =>
  action === 'editScope' ? field : [],
);

const changesScope = (event: TimelineEvent): boolean =>
  event.type === 'items_edited' ||
  (event.type === 'edited' && event.changes.some(({ field }) => SCOPE_FIELDS.includes(field)));

const takesOff = (event: TimelineEvent, userId: string): boolean =>
  event.type === 'assigned' &&
  event.changes.some(
    ({ from, to }) => Array.isArray(from) && from.includes(userId) && !to?.includes(userId),
  );

/** What the office had done that the crew could not know of. */
export function causesOfReview(job: Job): TimelineEvent[] {
  const { timeline } = job;
  const causes = new Set(
    entriesUnderReview(job).map(({ heldFor, userId }) =>
      timeline.findLast((event) =>
        heldFor === 'job_cancelled'
          ? event.type === 'cancelled'
          : heldFor === 'taken_off' && takesOff(event, userId),
      ),
    ),
  );
  const finish = job.entries.find(({ type, at }) => type === 'finished' && at === job.pickedUpAt);
  const seenUpTo = finish ? Math.max(finish.seenVersion, job.reviewedVersion) : Infinity;
  return timeline.filter(
    (event) => causes.has(event) || ((event.version ?? 0) > seenUpTo && changesScope(event)),
  );
}

/** Accepting work on a cancelled job revives it, if the crew had arrived. */
export function withVerdict(job: Job, decision: ReviewDecision['decision']) {
  const waiting = new Set(job.review.entryIds);
  const settled = entriesUnderReview(job).map((entry): FiledEntry => ({
    ...entry,
    verdict: decision === 'accept' ? 'accepted' : decision,
  }));
  const version = job.version + 1;
  // They count from now on, so they cannot unseat a Finish that sealed the job meanwhile.
  const entries = job.entries.filter(({ id }) => !waiting.has(id));
  const reviewed = withEntries({ ...job, entries, version, reviewedVersion: version }, settled);
  const revives =
    decision === 'accept' && reviewed.status === 'cancelled' && reviewed.arrivedAt !== null;
  return {
    job: revives
      ? withEntries({ ...reviewed, status: 'in_progress', closedAt: null }, [])
      : reviewed,
    settled,
  };
}
