import type { Job } from '../../domain/jobs/job';
import type { WithReason } from '../../domain/values';
import { assertVersion } from '../errors';
import type { Work } from '../writes/work';
import { assertJobAllows, byCaller, saveJob } from './revise';
import { rescheduling } from './schedule';

const ENDS_AS = { cancel: 'cancelled', deliver: 'delivered' } as const;

export const closeJob = (
  work: Work,
  id: string,
  action: keyof typeof ENDS_AS,
  { version, reason }: WithReason,
): Promise<Job> =>
  rescheduling(work, id, (job) => {
    const status = ENDS_AS[action];
    assertJobAllows(job, action);
    assertVersion(job, version);
    const closed = { ...job, status, closedAt: work.now, version: version + 1 };
    return saveJob(work, closed, [byCaller(work, { type: status, reason })]);
  });
