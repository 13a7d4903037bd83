import { found } from '../errors';
import { holdJob, saveJob } from '../jobs/revise';
import type { CompanyWork } from '../writes/work';
import type { MediaRow } from './store';

/** Puts a stored file on its job. If the id is taken, gives the row that took it. */
export async function attachMedia(work: CompanyWork, file: MediaRow): Promise<MediaRow> {
  if (!(await work.stores.media.add(file))) {
    return found(await work.stores.media.find(work.companyId, file.id), 'file');
  }
  // Saving the job as it now folds brings its count of pending uploads up to date.
  await saveJob(work, await holdJob(work, file.jobId));
  return file;
}
