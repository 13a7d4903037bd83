import type { SignedPaper } from '../../documents/signedDocument';
import type { Job } from '../../domain/jobs/job';
import { inkOf, type SignedDocument } from '../../domain/paperwork/signedDocument';
import { readSnapshot } from '../../domain/paperwork/snapshot';
import type { Parts } from '../parts';
import { inlinePictures } from './inlinePictures';

const INK_PX = 900;

/** Null if the signed text is in a format that this server does not know. */
export async function signedPaper(
  { database, files }: Parts,
  job: Job,
  document: SignedDocument,
): Promise<SignedPaper | null> {
  const snapshot = readSnapshot(document.snapshot);
  if (!snapshot) return null;
  const company = await database.stores.companies.find(job.companyId);
  const pictures = document.signatures.flatMap((each) => inkOf(job, each) ?? []);
  const inks = await inlinePictures(files, pictures, INK_PX);
  return { document, snapshot, inks, logo: company?.logo ?? null };
}
