import { subDays } from 'date-fns/subDays';
import { canSeeMail, type MailState } from '../../domain/mail';
import type { View } from '../writes/work';
import type { Mail } from './store';

const REFUSAL_SHOWN_DAYS = 3;

export const stateOf = ({ id, aboutId, kind, to, status, queuedAt, sentAt }: Mail): MailState => ({
  id,
  aboutId,
  kind,
  to,
  status,
  queuedAt,
  sentAt,
});

/** The mail about one record or, given none, all that has not got through. */
export async function listMail(
  { stores, user }: View,
  aboutId: string | undefined,
  now: Date,
): Promise<MailState[]> {
  const { mails } = stores;
  const lately = subDays(now, REFUSAL_SHOWN_DAYS).toISOString();
  const stuck = aboutId ? [] : await mails.undelivered(user.companyId, lately);
  const latest = await mails.latestAbout(
    user.companyId,
    aboutId ? [aboutId] : stuck.map((mail) => mail.aboutId),
  );
  return latest
    .filter((mail) => canSeeMail(user, mail) && (aboutId || stuck.some(({ id }) => id === mail.id)))
    .map(stateOf);
}
