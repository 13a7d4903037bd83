import { z } from 'zod';
import type { Entry } from '../../domain/field/entry';
import type { ReviewDecision } from '../../domain/field/review';
import type { JobChanges } from '../../domain/jobs/edit';
import type { EntriesReceipt, Job, JobQuery, JobSummary } from '../../domain/jobs/job';
import type { NewNote } from '../../domain/jobs/notes';
import { call, echoOf, getPage, type Api } from './api';
import { act, patch, timeoutFor, write, type Target } from './write';

export const listJobs = (api: Api, query: JobQuery) => getPage<JobSummary>(api, '/jobs', query);

export const getJob = (api: Api, id: string) =>
  call<Job>(api, { url: `/jobs/${encodeURIComponent(id)}` }, echoOf(id));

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

export function sendEntries(api: Api, jobId: string, entries: Entry[]) {
  const echo = z.object({ acceptedIds: z.array(z.string()) }).refine(({ acceptedIds }) => {
    const accepted = new Set(acceptedIds);
    return entries.every(({ id }) => accepted.has(id));
  });
  const data = { entries };
  return call<EntriesReceipt>(
    api,
    { method: 'POST', url: `/jobs/${jobId}/entries`, data, timeout: timeoutFor(data) },
    echo,
  );
}
