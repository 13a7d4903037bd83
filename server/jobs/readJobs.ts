import { z } from 'zod';
import { foldJob } from '../../domain/field/foldJob';
import type { JobBaseline, JobDelta } from '../../domain/jobs/delta';
import type { Job, JobQuery, JobSummary } from '../../domain/jobs/job';
import { can, canReadJob } from '../../domain/permissions';
import { counterSchema, dateSchema, type Page } from '../../domain/values';
import { found, notAllowed } from '../errors';
import { pagedBy } from '../http/paging';
import { searched } from '../search/searched';
import type { Stores } from '../stores';
import type { View } from '../writes/work';
import type { JobKey } from './store';

const byDate = pagedBy<JobSummary, JobKey>(z.tuple([dateSchema, counterSchema]), (job) => [
  job.date,
  job.number,
]);

export function listJobs(
  { stores, user }: View,
  { q, cursor, mine, ...filter }: JobQuery,
  size?: number,
): Promise<Page<JobSummary>> {
  const crewId = mine || !can(user, 'readAllJobs') ? user.id : undefined;
  return byDate(
    cursor,
    searched({ stores, user }, q, (search, slice) =>
      stores.jobs.list(user.companyId, { ...filter, crewId, search }, slice),
    ),
    size,
  );
}

/** The whole job, whoever asks. */
export async function loadJob(stores: Stores, companyId: string, id: string): Promise<Job> {
  const { job, file } = found(await stores.jobs.find(companyId, id), 'job');
  return { ...job, ...foldJob(job, file) };
}

export async function readJob({ stores, user }: View, id: string): Promise<Job> {
  const job = await loadJob(stores, user.companyId, id);
  if (!canReadJob(user, job)) throw notAllowed();
  return job;
}

/** Returns the whole job if `baseline` allows no delta. */
export async function readJobSince(
  view: View,
  id: string,
  baseline: JobBaseline,
): Promise<Job | JobDelta> {
  const delta = await view.stores.jobs.findDelta(view.user.companyId, id, baseline);
  return delta && canReadJob(view.user, delta) ? delta : readJob(view, id);
}
