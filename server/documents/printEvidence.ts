import { evidenceFile } from '../../documents/evidence/evidenceFile';
import type { User } from '../../domain/accounts/user';
import { PHASES } from '../../domain/field/entry';
import type { Item } from '../../domain/jobs/item';
import type { Job } from '../../domain/jobs/job';
import { hasEvidence, lossOf } from '../../domain/paperwork/evidence';
import { photosFor } from '../../domain/paperwork/photos';
import { signedDocumentsOf } from '../../domain/paperwork/signedDocument';
import { problemTexts } from '../../domain/problems';
import { found, Refusal } from '../errors';
import type { FileStore } from '../files/FileStore';
import { loadJob } from '../jobs/readJobs';
import type { Parts } from '../parts';
import { inlinePictures } from './inlinePictures';
import { signedPaper } from './signedPaper';

const CLOSE_UP_PX = 1_400;

/** What is in dispute is shown large. The rest are thumbnails, so that the file can be e-mailed. */
async function photosOf(files: FileStore, job: Job, only: Item | undefined) {
  const takenOf = (itemIds: (string | null)[]) =>
    itemIds.flatMap((itemId) => PHASES.flatMap((phase) => photosFor(job, phase, itemId)));
  const idsWhere = (test: (item: Item) => unknown) => job.items.filter(test).map(({ id }) => id);
  const large = only ? [only.id] : idsWhere(lossOf);
  const small = only ? [] : [null, ...idsWhere((item) => hasEvidence(item) && !lossOf(item))];
  return new Map([
    ...(await inlinePictures(files, takenOf(large), CLOSE_UP_PX)),
    ...(await inlinePictures(files, takenOf(small))),
  ]);
}

export async function printEvidence(
  parts: Parts,
  user: User,
  jobId: string,
  itemId: string | undefined,
): Promise<Buffer> {
  const { database, files, printer, clock, log } = parts;
  const { stores } = database;
  const job = await loadJob(stores, user.companyId, jobId);
  const item = itemId
    ? found(
        job.items.find(({ id }) => id === itemId),
        'item',
      )
    : undefined;
  const papers = await Promise.all(
    signedDocumentsOf(job).map((each) => signedPaper(parts, job, each)),
  );

  const page = evidenceFile({
    job,
    item,
    company: found(await stores.companies.find(user.companyId), 'company'),
    team: await stores.users.list(user.companyId),
    photos: await photosOf(files, job, item),
    papers: papers.filter((paper) => paper !== null),
    prepared: { userId: user.id, at: clock().toISOString() },
  });
  return printer.toPdf(page).catch((err: unknown) => {
    log.error({ err, jobId }, 'An evidence file could not be printed');
    throw new Refusal('invalid_state', printer.trouble() ?? problemTexts.notPrinted);
  });
}
