import type { ReviewDecision } from '../../domain/field/review';
import type { Job } from '../../domain/jobs/job';
import { withVerdict } from '../../domain/jobs/reviewCase';
import { followUpDocuments } from '../documents/followUp';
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
    if (!before.needsReview)
      throw invalidState('nothingToReview', { number: String(before.number) });
    assertVersion(before, version);

    const { job, settled } = withVerdict(before, decision);
    await work.stores.entries.append(id, settled);
    const events = [
      byCaller(work, { type: 'reviewed', decision }),
      ...milestonesBetween(before, job),
    ];
    await followUpDocuments(work, before, job);
    return saveJob(work, job, events);
  });
