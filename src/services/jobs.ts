import { z } from 'zod';
import type { Entry } from '../../domain/field/entry';
import type { ReviewDecision } from '../../domain/field/review';
import { getBaseline, resolveJob, type EntriesReply, type JobDelta } from '../../domain/jobs/delta';
import type { JobChanges } from '../../domain/jobs/edit';
import type { EntriesReceipt, Job, JobQuery, JobSummary } from '../../domain/jobs/job';
import type { NewNote } from '../../domain/jobs/notes';
import { call, echoOf, getPage, type Api } from './api';
import { act, patch, timeoutFor, write, type Target } from './write';

export const listJobs = (api: Api, query: JobQuery) => getPage<JobSummary>(api, '/jobs', query);

/** With `knownJob`, an earlier reply from the server, only the changes since it are downloaded. */
export async function getJob(api: Api, id: string, knownJob?: Job): Promise<Job> {
  const request = { url: `/jobs/${encodeURIComponent(id)}`, params: getBaseline(knownJob) };
  return resolveJob(await call<Job | JobDelta>(api, request, echoOf(id)), knownJob);
}

export const editJob = (api: Api, target: Target, changes: JobChanges) =>
  patch<Job>(api, target, `/jobs/${target.id}`, changes);

export const cancelJob = (api: Api, target: Target, details: { reason: string }) =>
  act<Job>(api, target, `/jobs/${target.id}/cancel`, details);

export const deliverJob = (api: Api, target: Target, details: { reason: string }) =>
  act<Job>(api, target, `/jobs/${target.id}/deliver`, details);

export const reviewJob = (api: Api, target: Target, details: Pick<ReviewDecision, 'decision'>) =>
  act<Job>(api, target, `/jobs/${target.id}/review`, details);

/** A note produces no version, so an edit queued behind it must not move past someone else's. */
export const addJobNote = async (api: Api, target: Target, note: Required<NewNote>) => ({
  ...(await write<Job>(api, target, {
    method: 'POST',
    url: `/jobs/${target.id}/notes`,
    data: note,
  })),
  producedVersion: target.version,
});

/** `knownJob` is as for `getJob`. */
export async function sendEntries(
  api: Api,
  jobId: string,
  entries: Entry[],
  knownJob?: Job,
): Promise<EntriesReceipt> {
  const echo = z.object({ acceptedIds: z.array(z.string()) }).refine(({ acceptedIds }) => {
    const accepted = new Set(acceptedIds);
    return entries.every(({ id }) => accepted.has(id));
  });
  const data = { entries };
  const { acceptedIds, job } = await call<EntriesReply>(
    api,
    {
      method: 'POST',
      url: `/jobs/${jobId}/entries`,
      params: getBaseline(knownJob),
      data,
      timeout: timeoutFor(data),
    },
    echo,
  );
  return { acceptedIds, job: job && resolveJob(job, knownJob) };
}
