import type { FiledEntry } from '../../domain/field/entry';
import { withEntries } from '../../domain/field/foldJob';
import type { ReviewDecision } from '../../domain/field/review';
import type { Job } from '../../domain/jobs/job';
import { assertVersion, invalidState } from '../errors';
import { byCaller, saveJob } from '../jobs/revise';
import { rescheduling } from '../jobs/schedule';
import type { Work } from '../writes/work';
import { milestonesBetween } from './milestones';

export const settleReview = (
  work: Work,
  id: string,
  { version, decision }: ReviewDecision,
): Promise<Job> =>
  rescheduling(work, id, async (before) => {
    if (!before.needsReview) throw invalidState(`Job #${before.number} has nothing to review.`);
    assertVersion(before, version);

    const underReview = new Set(before.review.entryIds);
    const settled = before.entries
      .filter((entry) => underReview.has(entry.id))
      .map((entry): FiledEntry => ({
        ...entry,
        verdict: decision === 'accept' ? 'accepted' : decision,
      }));
    // They count from now on, so they cannot unseat a Finish that sealed the job meanwhile.
    const earlier = before.entries.filter((entry) => !underReview.has(entry.id));
    const reviewed = {
      ...before,
      entries: earlier,
      version: version + 1,
      reviewedVersion: version + 1,
    };

    let job = withEntries(reviewed, settled);
    if (decision === 'accept' && job.status === 'cancelled' && job.arrivedAt !== null) {
      job = withEntries({ ...job, status: 'in_progress', closedAt: null }, []);
    }
    await work.stores.entries.append(id, settled);
    const events = [
      byCaller(work, { type: 'reviewed', decision }),
      ...milestonesBetween(before, job),
    ];
    return saveJob(work, job, events);
  });
