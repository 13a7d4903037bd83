import type { Phase } from '../../domain/field/entry';
import { COPY_MAIL, copyWaitsFor, signedDocumentOf } from '../../domain/paperwork/signedDocument';
import { found, invalidState } from '../errors';
import { loadJob } from '../jobs/readJobs';
import { queueMail } from '../mail/queueMail';
import type { CompanyWork } from '../writes/work';

const NOT_READY = {
  signatures: 'signaturesNotUploaded',
  printer: 'pdfNotMade',
  review: 'reviewNotSettled',
} as const;

export async function queueCopy(work: CompanyWork, jobId: string, phase: Phase, to: string) {
  const { stores, companyId, now } = work;
  await queueMail(stores, { companyId, kind: COPY_MAIL[phase], aboutId: jobId, to, queuedAt: now });
  work.changed('mail', companyId);
}

/** Sends a signed document again, or to another address. */
export async function mailCopy(work: CompanyWork, jobId: string, phase: Phase, to: string) {
  const job = await loadJob(work.stores, work.companyId, jobId);
  const wait = copyWaitsFor(job, found(signedDocumentOf(job, phase), 'signed document'));
  if (wait) throw invalidState(NOT_READY[wait]);
  await queueCopy(work, jobId, phase, to);
}
