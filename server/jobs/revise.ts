import type { Job } from '../../domain/jobs/job';
import { jobAllows, type JobAction } from '../../domain/jobs/states';
import type { Happening, TimelineEvent } from '../../domain/jobs/timeline';
import { LIMITS } from '../../domain/limits';
import { problem } from '../../domain/problems';
import { invalidInput, invalidState } from '../errors';
import type { CompanyWork, Work } from '../writes/work';
import { loadJob } from './readJobs';

export async function holdJob(work: CompanyWork, id: string): Promise<Job> {
  const [, job] = await Promise.all([work.hold(id), loadJob(work.stores, work.companyId, id)]);
  return job;
}

const STATUS_PROBLEMS = {
  booked: 'jobNotPickedUp',
  assigned: 'jobNotPickedUp',
  in_progress: 'jobInProgress',
  picked_up: 'jobPickedUp',
  delivered: 'jobDelivered',
  cancelled: 'jobCancelled',
} as const;

export function assertJobAllows(job: Job, action: JobAction): void {
  if (jobAllows(job.status, action)) return;
  throw invalidState(STATUS_PROBLEMS[job.status], { number: String(job.number) });
}

export const byCaller = ({ user, now }: Work, happening: Happening): TimelineEvent => ({
  ...happening,
  userId: user.id,
  at: now,
});

export async function saveJob(
  work: CompanyWork,
  job: Job,
  events: readonly TimelineEvent[] = [],
): Promise<Job> {
  await work.stores.jobs.update(job);
  const dated = events.map((event) => ({ ...event, version: job.version }));
  for (const event of dated) await work.stores.jobs.addToTimeline(job.id, event);
  work.changed('job', job.id);
  return { ...job, timeline: [...job.timeline, ...dated] };
}

export function assertItemsFit(job: Job, field: string): void {
  const max = LIMITS.jobItems;
  if (job.itemCount > max) throw invalidInput({ [field]: problem('tooManyItems', { max }) });
}
