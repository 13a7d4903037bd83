import type { User } from '../../domain/accounts/user';
import { isIdImage } from '../../domain/field/media';
import { ID_RETENTION_DAYS } from '../../domain/paperwork/idImages';
import { canOpenMedia } from '../../domain/permissions';
import { audit } from '../audit/audit';
import { found, notAllowed, Refusal } from '../errors';
import type { Parts } from '../parts';
import { DELETED, thumbnailKey } from './store';

export async function openMedia(
  { database: { stores }, files, clock }: Parts,
  user: User,
  id: string,
  asThumbnail: boolean,
) {
  const { jobId, kind, storageKey, contentType } = found(
    await stores.media.find(user.companyId, id),
    'file',
  );
  if (!canOpenMedia(user, await stores.jobs.crewOf(jobId))) throw notAllowed();
  if (storageKey === DELETED.storageKey) {
    throw new Refusal(
      'not_found',
      `ID images are deleted ${ID_RETENTION_DAYS} days after a job ends.`,
    );
  }

  // Logged first, so that no image is ever served without a trace.
  if (isIdImage(kind)) {
    const { job } = found(await stores.jobs.find(user.companyId, jobId), 'job');
    const side = kind === 'id_front' ? 'front' : 'back';
    await audit(
      { stores, user, now: clock().toISOString() },
      { type: 'idOpened', jobId, jobNumber: job.number, side },
    );
  }

  const body = found(await files.open(asThumbnail ? thumbnailKey(storageKey) : storageKey), 'file');
  return { ...body, kind, contentType: asThumbnail ? 'image/jpeg' : contentType };
}
