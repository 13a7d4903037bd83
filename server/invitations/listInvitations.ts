import type { Invitation } from '../../domain/accounts/invitation';
import { hasLapsed, isFor } from '../auth/challenges';
import { stateOf } from '../mail/listMail';
import type { View } from '../writes/work';

export async function listInvitations({ stores, user }: View, now: Date): Promise<Invitation[]> {
  const open = (await stores.challenges.invitationsOf(user.companyId)).filter(isFor('invite'));
  const mails = await stores.mails.latestAbout(
    user.companyId,
    open.map(({ id }) => id),
  );
  return open.flatMap((challenge) => {
    const { id, email, grant } = challenge;
    const mail = mails.find(({ aboutId }) => aboutId === id);
    const expired = hasLapsed(challenge, now.toISOString());
    return mail ? { id, email, role: grant.role, expired, mail: stateOf(mail) } : [];
  });
}
