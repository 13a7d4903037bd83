import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { User } from '../../domain/accounts/user';
import { isIdImage, type Uploaded, type UploadFields } from '../../domain/field/media';
import { retentionCutoff } from '../../domain/paperwork/idImages';
import { found, invalidState, notAllowed, Refusal } from '../errors';
import { bodyOf } from '../files/FileStore';
import type { Upload } from '../http/upload';
import { holdJob } from '../jobs/revise';
import type { Parts } from '../parts';
import { transact, type View } from '../writes/work';
import { attachMedia } from './attachMedia';
import { inspectFile } from './inspectFile';
import { DELETED, removeWithThumbnail, thumbnailKey, type MediaRow } from './store';

/** Asked before the body is read, so that a stranger's bytes never reach the disk. */
export async function assertMayUpload({ stores, user }: View, jobId: string): Promise<void> {
  if (await stores.jobs.wasEverOnCrew(jobId, user.id)) return;
  found(await stores.jobs.find(user.companyId, jobId), 'job');
  throw notAllowed();
}

async function isPastRetention({ database, clock }: Parts, companyId: string, jobId: string) {
  const { closedAt } = found(await database.stores.jobs.find(companyId, jobId), 'job').job;
  return closedAt !== null && closedAt <= retentionCutoff(clock());
}

export async function storeUpload(
  parts: Parts,
  user: User,
  jobId: string,
  { mediaId: id = randomUUID(), kind, itemId }: UploadFields,
  upload: Upload,
): Promise<Uploaded> {
  const { files, database, clock } = parts;
  const { companyId } = user;
  const { path, bytes, sha256 } = upload;
  const acknowledge = (stored: MediaRow): Uploaded => {
    const isSameFile = stored.sha256 === sha256 || stored.sha256 === DELETED.sha256;
    if (stored.jobId !== jobId || stored.kind !== kind || !isSameFile) {
      throw invalidState('mediaIdTaken');
    }
    return { mediaId: id, storageKey: stored.storageKey };
  };

  const earlier = await database.stores.media.find(companyId, id);
  if (earlier) return acknowledge(earlier);

  const { contentType, extension, thumbnail } = await inspectFile(upload, kind);
  // With kind and hash in the key, a rival upload under the same id cannot overwrite this one.
  const storageKey = `${companyId}/${jobId}/${kind}-${id}-${sha256.slice(0, 16)}.${extension}`;
  const taken = { itemId: itemId ?? null, createdAt: clock().toISOString(), takenBy: user.id };
  const row = { id, companyId, jobId, kind, storageKey, contentType, bytes, sha256, ...taken };
  const attach = (file: MediaRow) =>
    transact(parts, companyId, async (work) => attachMedia(work, await holdJob(work, jobId), file));

  // A late ID is acknowledged, so that the tablet lets go of its copy too, and is never stored.
  if (isIdImage(kind) && (await isPastRetention(parts, companyId, jobId))) {
    return acknowledge(await attach({ ...row, ...DELETED }));
  }

  const writes = [files.put(storageKey, { stream: createReadStream(path), bytes })];
  if (thumbnail) writes.push(files.put(thumbnailKey(storageKey), bodyOf(thumbnail)));
  // Both must end before the caller removes the file at `path`.
  await Promise.all(writes).finally(() => Promise.allSettled(writes));
  try {
    return acknowledge(await attach(row));
  } catch (error) {
    // After any other failure the row may have been committed, and the device will try again.
    if (error instanceof Refusal) await removeWithThumbnail(files, storageKey);
    throw error;
  }
}
