import { randomUUID } from 'node:crypto';
import type { Job } from '../../domain/jobs/job';
import { hasNote, type NewNote } from '../../domain/jobs/notes';
import type { Work } from '../writes/work';
import { byCaller, holdJob, saveJob } from './revise';

/** A note overwrites nothing, so it takes no version and leaves the job's alone. */
export async function addNote(
  work: Work,
  jobId: string,
  { id = randomUUID(), text }: NewNote,
): Promise<Job> {
  const job = await holdJob(work, jobId);
  if (hasNote(job, id)) return job;
  return saveJob(work, job, [byCaller(work, { type: 'noted', id, text })]);
}
