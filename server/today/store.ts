import type { JobSummary } from '../../domain/jobs/job';
import type { Unanswered } from '../../domain/today/looseEnds';

/** Each kind of loose end is cut off at `MOST_OF_A_KIND`, so that none crowds out another. */
export interface LooseEndStore {
  jobs(companyId: string, days: { today: string; dueBy: string }): Promise<JobSummary[]>;
  /** With a `repId`, only the estimates that they wrote. */
  estimates(companyId: string, sentBefore: string, repId: string | null): Promise<Unanswered[]>;
}
