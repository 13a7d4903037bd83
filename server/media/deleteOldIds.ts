import { retentionCutoff } from '../../domain/paperwork/idImages';
import type { Parts } from '../parts';
import { transact } from '../writes/work';
import { removeWithThumbnail } from './store';

const BATCH = 200;

/** Deletes every ID image, retakes included, of jobs that ended long enough ago. */
export async function deleteOldIds(parts: Parts): Promise<void> {
  const due = await parts.database.stores.media.idImagesOfJobsClosedBy(
    retentionCutoff(parts.clock()),
    BATCH,
  );
  for (const { id, companyId, jobId, storageKey } of due) {
    // The files go first: if this stops half-way, the record still leads the next run to them.
    await removeWithThumbnail(parts.files, storageKey);
    await transact(parts, companyId, async (work) => {
      await work.stores.media.markDeleted(id);
      work.changed('job', jobId);
    });
  }
  if (due.length === BATCH) await deleteOldIds(parts);
}
