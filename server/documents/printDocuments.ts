import { createHash, randomUUID } from 'node:crypto';
import { signedDocumentPage } from '../../documents/signedDocument';
import type { Job } from '../../domain/jobs/job';
import {
  copyWaitsFor,
  pdfKeyOf,
  signedDocumentsOf,
  storedPdfOf,
  type SignedDocument,
} from '../../domain/paperwork/signedDocument';
import { bodyOf } from '../files/FileStore';
import { loadJob } from '../jobs/readJobs';
import { holdJob } from '../jobs/revise';
import { attachMedia } from '../media/attachMedia';
import type { Parts } from '../parts';
import { transact } from '../writes/work';
import { signedPaper } from './signedPaper';

/** Stores the PDFs that a job lacks. `jobPath` is the company's id, a slash and the job's. */
export async function printDocuments(parts: Parts, jobPath: string): Promise<void> {
  const [companyId = '', jobId = ''] = jobPath.split('/');
  const job = await loadJob(parts.database.stores, companyId, jobId);
  for (const document of signedDocumentsOf(job)) {
    if (copyWaitsFor(job, document) !== 'printer') continue;
    const paper = await signedPaper(parts, job, document);
    // No retry could read it. The text stays on file, and the job says why it has no PDF.
    if (!paper) parts.log.warn({ jobId, phase: document.phase }, 'A signed text cannot be read');
    else await storePdf(parts, job, document, await parts.printer.toPdf(signedDocumentPage(paper)));
  }
}

async function storePdf(parts: Parts, job: Job, document: SignedDocument, pdf: Buffer) {
  const storageKey = pdfKeyOf(job, document);
  await parts.files.put(storageKey, bodyOf(pdf));
  await transact(parts, job.companyId, async (work) => {
    const held = await holdJob(work, job.id);
    if (storedPdfOf(held, document)) return;
    await attachMedia(work, held, {
      id: randomUUID(),
      companyId: job.companyId,
      jobId: job.id,
      kind: 'document_pdf',
      itemId: null,
      storageKey,
      contentType: 'application/pdf',
      bytes: pdf.length,
      sha256: createHash('sha256').update(pdf).digest('hex'),
      createdAt: work.now,
      takenBy: document.signatures[1].userId,
    });
  });
}
