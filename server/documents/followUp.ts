import type { Job } from '../../domain/jobs/job';
import {
  COPY_MAIL,
  copyAddress,
  copyWaitsFor,
  signedDocumentOf,
  signedDocumentsOf,
} from '../../domain/paperwork/signedDocument';
import type { CompanyWork } from '../writes/work';
import { queueCopy } from './mailCopy';

/** Sets going whatever a write has cleared the way for: a PDF, then the customer's copy of it. */
export async function followUpDocuments(work: CompanyWork, before: Job, job: Job): Promise<void> {
  const { stores, companyId } = work;
  for (const document of signedDocumentsOf(job)) {
    const { phase } = document;
    const earlier = signedDocumentOf(before, phase);
    const wait = copyWaitsFor(job, document);
    if (earlier?.hash === document.hash && copyWaitsFor(before, earlier) === wait) continue;

    if (wait === 'printer') await stores.tasks.add('printDocuments', `${companyId}/${job.id}`);
    const to = wait === null && copyAddress(job, phase);
    if (!to) continue;
    const mails = await stores.mails.latestAbout(companyId, [job.id]);
    if (!mails.some(({ kind }) => kind === COPY_MAIL[phase]))
      await queueCopy(work, job.id, phase, to);
  }
}
