import { estimateDocument, estimateFileName } from '../../documents/estimate';
import { printed } from '../../domain/paperwork/printed';
import { wallClock } from '../../domain/zones';
import type { Letter } from '../mail/Mailer';
import type { Mail } from '../mail/store';
import type { Parts } from '../parts';

export async function estimateLetter(parts: Parts, mail: Mail): Promise<Letter | null> {
  const { companies, customers, estimates, users } = parts.database.stores;
  const company = mail.companyId ? await companies.find(mail.companyId) : undefined;
  const estimate = company && (await estimates.find(company.id, mail.aboutId));
  const customer = estimate && (await customers.find(estimate.companyId, estimate.customerId));
  if (!company || !estimate || !customer || estimate.status === 'declined') return null;

  const rep = (await users.list(company.id)).find(
    ({ id, active }) => active && id === estimate.createdBy,
  );
  const { date } = wallClock(mail.queuedAt, company.timeZone);
  const sources = { estimate, customer, company, date };
  const kind = estimate.binding ? 'binding' : 'non-binding';
  return {
    fromName: company.name,
    replyTo: rep?.email ?? undefined,
    subject: `Your moving estimate from ${company.name}`,
    text: [
      `Hello ${customer.name},`,
      `Your ${kind} estimate for the move on ${printed.fullDate(estimate.moveDate)} is attached. It comes to ${printed.money(estimate.total)}.`,
      'To book the date or change anything, just get in touch.',
      [rep?.name, company.name, company.phone].filter(Boolean).join('\n'),
    ].join('\n\n'),
    attachments: [
      {
        filename: `${estimateFileName(sources)}.pdf`,
        content: await parts.printer.toPdf(estimateDocument(sources)),
      },
    ],
  };
}
