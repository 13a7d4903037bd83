import { applyEdit } from '../../domain/jobs/applyEdit';
import { released } from '../../domain/schedule/release';
import { byCaller, saveJob } from '../jobs/revise';
import { rescheduling } from '../jobs/schedule';
import type { Work } from '../writes/work';
import { listComingJobs } from './comingJobs';

/** For a truck that is retired or a person who leaves, so that no job is assigned in name only. */
export async function takeOffComingJobs(work: Work, id: string): Promise<void> {
  // Held before the list is read, or an assignment under way would be missed.
  await work.hold('schedule');
  for (const coming of await listComingJobs(work, id)) {
    await rescheduling(work, coming.id, (before) => {
      const { job, happenings } = applyEdit(before, released(id, before));
      return saveJob(
        work,
        job,
        happenings.map((happening) => byCaller(work, happening)),
      );
    });
  }
}
