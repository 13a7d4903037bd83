import { applyEdit } from '../../domain/jobs/applyEdit';
import {
  ACTION_OF,
  ASSIGNMENT_FIELDS,
  scheduleProblems,
  type JobEdit,
} from '../../domain/jobs/edit';
import type { Job } from '../../domain/jobs/job';
import { can } from '../../domain/permissions';
import { assertVersion, invalidInput, invalidState, notAllowed } from '../errors';
import type { Work } from '../writes/work';
import { assertAssignable } from './assertAssignable';
import { assertItemsFit, assertJobAllows, byCaller, saveJob } from './revise';
import { rescheduling } from './schedule';

export const editJob = (work: Work, id: string, { version, ...changes }: JobEdit): Promise<Job> =>
  rescheduling(work, id, async (before) => {
    const assigns = ASSIGNMENT_FIELDS.some((field) => field in changes);
    if (assigns && !can(work.user, 'assignJobs')) throw notAllowed();
    assertVersion(before, version);

    const { job, listed, changedFields, happenings } = applyEdit(before, changes);
    for (const field of changedFields) {
      assertJobAllows(before, ACTION_OF[field]);
    }
    const problems = scheduleProblems(job);
    if (Object.keys(problems).length > 0) throw invalidInput(problems);

    if (assigns) {
      await assertAssignable(work, before, changes);
      await work.stores.jobs.rememberCrew(id, [...job.crewIds, ...job.deliveryCrewIds]);
    }
    if (changes.putItems || changes.removeItemIds) {
      assertJobAllows(before, 'editScope');
      assertItemsFit(job, 'putItems');
      assertNoneLoaded(before, new Set(changes.removeItemIds));
      await work.stores.jobs.setInventory(id, listed);
    }
    return saveJob(
      work,
      job,
      happenings.map((happening) => byCaller(work, happening)),
    );
  });

function assertNoneLoaded(job: Job, itemIds: ReadonlySet<string>): void {
  const loaded = job.items.find((item) => item.scanned && itemIds.has(item.id));
  if (loaded) throw invalidState('itemLoaded', { number: String(loaded.number) });
}
