import { fieldFileOf, foldJob } from '../../domain/field/foldJob';
import type { Job } from '../../domain/jobs/job';
import { followUpDocuments } from '../documents/followUp';
import { found } from '../errors';
import { saveJob } from '../jobs/revise';
import type { CompanyWork } from '../writes/work';
import type { MediaRow } from './store';

/** Puts a stored file on a held job. If the id is taken, gives the row that took it. */
export async function attachMedia(
  work: CompanyWork,
  before: Job,
  file: MediaRow,
): Promise<MediaRow> {
  if (!(await work.stores.media.add(file))) {
    return found(await work.stores.media.find(work.companyId, file.id), 'file');
  }
  const known = fieldFileOf(before);
  const stored = [...known.stored, { ...file, uploaded: true }];
  // Saving the job as it now folds brings its count of pending uploads up to date.
  const job = await saveJob(work, { ...before, ...foldJob(before, { ...known, stored }) });
  await followUpDocuments(work, before, job);
  return file;
}
