import type { MailKind } from '../../domain/mail';
import { codeLetter } from '../auth/codeLetter';
import type { Parts } from '../parts';
import type { Letter } from './Mailer';
import type { Mail } from './store';

/** Null if there is no longer anything to say. */
type Writer = (parts: Parts, mail: Mail) => Promise<Letter | null>;

const WRITERS: Record<MailKind, Writer> = {
  code: codeLetter,
};

export async function sendMail(parts: Parts, id: string): Promise<void> {
  const { mails } = parts.database.stores;
  const mail = await mails.find(id);
  if (!mail || mail.status === 'sent') return;
  try {
    const letter = await WRITERS[mail.kind](parts, mail);
    if (!letter) return await mails.update(id, { status: 'dropped', sentAt: null });
    await parts.mailer.send({ ...letter, id, to: mail.to });
  } catch (error) {
    await mails.update(id, { status: 'failing', sentAt: null });
    throw error;
  }
  await mails.update(id, { status: 'sent', sentAt: parts.clock().toISOString() });
}
