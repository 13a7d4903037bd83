import { buffer } from 'node:stream/consumers';
import {
  COPY_MAIL,
  DOCUMENT_TITLES,
  signedDocumentsOf,
  storedPdfOf,
} from '../../domain/paperwork/signedDocument';
import { loadJob } from '../jobs/readJobs';
import type { Letter } from '../mail/Mailer';
import type { Mail } from '../mail/store';
import type { Parts } from '../parts';

export async function copyLetter(
  { database: { stores }, files }: Parts,
  mail: Mail,
): Promise<Letter | null> {
  const company = mail.companyId ? await stores.companies.find(mail.companyId) : undefined;
  if (!company) return null;
  const job = await loadJob(stores, company.id, mail.aboutId);
  const document = signedDocumentsOf(job).find(({ phase }) => COPY_MAIL[phase] === mail.kind);
  const stored = document && storedPdfOf(job, document);
  const pdf = stored && (await files.open(stored.storageKey));
  if (!pdf) return null;

  const title = DOCUMENT_TITLES[document.phase].toLowerCase();
  return {
    fromName: company.name,
    subject: `Your signed ${title} from ${company.name}, job #${job.number}`,
    text: [
      `Hello ${job.customerName},`,
      `Your signed ${title} is attached. Please keep it with your records of the move.`,
      `If anything in it looks wrong, tell us, and mention job #${job.number}.`,
      [company.name, company.phone].filter(Boolean).join('\n'),
    ].join('\n\n'),
    attachments: [{ filename: `${document.name}.pdf`, content: await buffer(pdf.stream) }],
  };
}
