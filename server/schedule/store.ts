import type { JobSummary } from '../../domain/jobs/job';
import type { ScheduleQuery } from '../../domain/schedule/query';
import type { Scheduled } from '../../domain/schedule/trips';

export type Slot = Scheduled & Pick<JobSummary, 'conflicts'>;

/** A job is in a range if its pickup or its delivery is. */
export interface ScheduleStore {
  /** Each `JobSummary` as JSON text. A week has hundreds, which the server only passes on. */
  listSerializedJobs(companyId: string, range: ScheduleQuery): Promise<string[]>;
  /** Jobs in `range` that have any of `resourceIds` as a truck or crew member. */
  findSlots(companyId: string, range: ScheduleQuery, resourceIds: string[]): Promise<Slot[]>;
  /** Jobs neither delivered nor cancelled that have this truck or person on either trip. */
  openJobsWith(companyId: string, id: string): Promise<JobSummary[]>;
}
