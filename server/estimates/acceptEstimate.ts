import type { Job } from '../../domain/jobs/job';
import { bookJob } from '../jobs/bookJob';
import { readJob } from '../jobs/readJobs';
import type { Work } from '../writes/work';
import { assertMay, holdEstimate, saveRevision } from './revise';

/** Accepting again gives the same job. */
export async function acceptEstimate(work: Work, id: string, version: number): Promise<Job> {
  const current = await holdEstimate(work, id);
  if (current.jobId) return readJob(work, current.jobId);
  assertMay('accept', current, version);
  const accepted = await saveRevision(work, current, { status: 'accepted', answeredAt: work.now });
  return bookJob(work, accepted);
}
