import type { Invite } from '../../domain/accounts/credentials';
import { audit } from '../audit/audit';
import { issueChallenge } from '../auth/challenges';
import { invalidState } from '../errors';
import type { Work } from '../writes/work';

/** Inviting an address again replaces its code and its role. */
export async function inviteTeammate(work: Work, { email, role }: Invite): Promise<void> {
  const { stores, companyId, now } = work;
  const known = (await stores.users.list(companyId)).find((person) => person.email === email);
  if (known) throw invalidState(known.active ? 'alreadyOnTeam' : 'deactivatedPerson');

  await issueChallenge(stores, email, { purpose: 'invite', companyId, role }, now);
  await audit(work, { type: 'invited', email, role });
  work.changed('mail', companyId);
}
