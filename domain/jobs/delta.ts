import { z } from 'zod';
import { applyScans } from '../field/applyScans';
import { getStoredMedia, withEntries } from '../field/foldJob';
import type { Media } from '../field/media';
import { filter, idSchema } from '../values';
import { entriesReceiptSchema, jobSchema, type Job } from './job';

/** Identifies the copy of a job that the caller already has. */
export const jobBaselineSchema = z.object({
  knownVersion: filter(z.coerce.number().pipe(z.int32())),
  /** Omitted if the copy has no entries. */
  lastEntryId: filter(idSchema),
});
export type JobBaseline = z.infer<typeof jobBaselineSchema>;

/** What it takes to fold a job again, given a copy of it at a baseline. */
const jobDeltaSchema = jobSchema
  .omit({
    items: true,
    removedItems: true,
    pickup: true,
    delivery: true,
    review: true,
    entries: true,
    media: true,
  })
  .extend({ newEntries: jobSchema.shape.entries, storedMedia: jobSchema.shape.media })
  .meta({ id: 'JobDelta' });
export type JobDelta = z.infer<typeof jobDeltaSchema>;

export const jobOrDeltaSchema = z.union([jobSchema, jobDeltaSchema]);

export const entriesReplySchema = entriesReceiptSchema.extend({ job: jobOrDeltaSchema.optional() });
export type EntriesReply = z.infer<typeof entriesReplySchema>;

export const getBaseline = (knownJob: Job | undefined): JobBaseline => ({
  knownVersion: knownJob?.version,
  lastEntryId: knownJob?.entries.at(-1)?.id,
});

/**
 * Within one version of a job, its listed items are fixed and its entry log is append-only.
 * Returns undefined if `baseline` names another version or an unknown entry.
 */
export function createJobDelta(job: Job, baseline: JobBaseline): JobDelta | undefined {
  if (baseline.knownVersion !== job.version) return undefined;
  const knownCount = job.entries.findIndex((entry) => entry.id === baseline.lastEntryId) + 1;
  if (baseline.lastEntryId !== undefined && knownCount === 0) return undefined;

  const { items, removedItems, pickup, delivery, review, entries, media, ...fields } = job;
  return { ...fields, newEntries: entries.slice(knownCount), storedMedia: getStoredMedia(job) };
}

const joinStorageKeys = (media: readonly Media[]) =>
  JSON.stringify(media.map((file) => file.storageKey).sort());

/** Returns the whole job. `knownJob` is the copy that the request's baseline was taken from. */
export function resolveJob(reply: Job | JobDelta, knownJob: Job | undefined): Job {
  if (!('newEntries' in reply)) return reply;
  if (!knownJob) throw new Error(`Received a delta for job ${reply.id} without a knownJob.`);

  const { newEntries, storedMedia, ...fields } = reply;
  const isMediaCurrent = joinStorageKeys(storedMedia) === joinStorageKeys(getStoredMedia(knownJob));
  const scannedJob = isMediaCurrent ? applyScans(knownJob, newEntries) : undefined;
  return scannedJob
    ? { ...scannedJob, ...fields }
    : withEntries({ ...knownJob, ...fields, media: storedMedia }, newEntries);
}
