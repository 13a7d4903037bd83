import type { JobSummary } from '../../domain/jobs/job';
import { comingTripsOf } from '../../domain/schedule/release';
import type { View } from '../writes/work';

/** Takes a truck's id or a person's. */
export async function listComingJobs({ stores, user }: View, id: string): Promise<JobSummary[]> {
  const open = await stores.schedule.openJobsWith(user.companyId, id);
  return open.filter((job) => comingTripsOf(id, [job]).length > 0);
}
