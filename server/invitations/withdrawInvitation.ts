import { audit } from '../audit/audit';
import { dropChallenges } from '../auth/challenges';
import { found } from '../errors';
import type { Work } from '../writes/work';

export async function withdrawInvitation(work: Work, id: string): Promise<void> {
  const { stores, companyId } = work;
  const open = await stores.challenges.invitationsOf(companyId);
  const { email } = found(
    open.find((each) => each.id === id),
    'invitation',
  );
  // It may be being accepted this moment, and then the admin must not be told that it is withdrawn.
  await stores.lock(email);
  found(await stores.challenges.find(id), 'invitation');

  await dropChallenges(stores, [{ id }]);
  await audit(work, { type: 'invitationWithdrawn', email });
  work.changed('mail', companyId);
}
