import type { MailKind } from '../../domain/mail';
import { codeLetter } from '../auth/codeLetter';
import { copyLetter } from '../documents/copyLetter';
import { estimateLetter } from '../estimates/estimateLetter';
import type { Parts } from '../parts';
import { throttle } from '../throttle/throttle';
import { AddressRefused, type Letter } from './Mailer';
import type { Mail } from './store';

/** Null if there is no longer anything to say. */
type Writer = (parts: Parts, mail: Mail) => Promise<Letter | null>;

const WRITERS: Record<MailKind, Writer> = {
  billOfLading: copyLetter,
  code: codeLetter,
  deliveryReceipt: copyLetter,
  estimate: estimateLetter,
  invitation: codeLetter,
};

export async function sendMail(parts: Parts, id: string): Promise<void> {
  const mail = await parts.database.stores.mails.find(id);
  if (mail?.status !== 'queued' && mail?.status !== 'failing') return;
  // Past the company's limit the task fails, and so the mail waits in the queue.
  const { companyId, to: email } = mail;
  const takeBack = companyId
    ? await throttle(parts.database, 'companyMail', { companyId, email })
    : null;
  const status = await deliver(parts, mail).catch(async (error: unknown) => {
    if (error instanceof AddressRefused) return 'refused' as const;
    await takeBack?.();
    await report(parts, mail, 'failing');
    throw error;
  });
  await report(parts, mail, status);
}

async function deliver(parts: Parts, mail: Mail): Promise<Mail['status']> {
  const letter = await WRITERS[mail.kind](parts, mail);
  if (!letter) return 'dropped';
  await parts.mailer.send({ ...letter, id: mail.id, to: mail.to });
  return 'sent';
}

async function report({ database, clock }: Parts, mail: Mail, status: Mail['status']) {
  const { id, companyId, kind } = mail;
  if (status === mail.status) return;
  await database.transaction(async ({ mails, changes }) => {
    await mails.update(id, { status, sentAt: status === 'sent' ? clock().toISOString() : null });
    if (companyId && kind !== 'code')
      await changes.publish(companyId, [{ kind: 'mail', id: companyId }]);
  });
}
