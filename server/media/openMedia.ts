import { canOpenMedia } from '../../domain/permissions';
import { found, notAllowed } from '../errors';
import type { FileStore } from '../files/FileStore';
import type { View } from '../writes/work';
import { thumbnailKey } from './store';

export async function openMedia(
  { stores, user }: View,
  files: FileStore,
  id: string,
  asThumbnail: boolean,
) {
  const { jobId, kind, storageKey, contentType } = found(
    await stores.media.find(user.companyId, id),
    'file',
  );
  if (!canOpenMedia(user, await stores.jobs.crewOf(jobId))) throw notAllowed();

  const body = found(await files.open(asThumbnail ? thumbnailKey(storageKey) : storageKey), 'file');
  return { ...body, kind, contentType: asThumbnail ? 'image/jpeg' : contentType };
}
