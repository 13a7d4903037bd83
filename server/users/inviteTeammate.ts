import type { Invite } from '../../domain/accounts/credentials';
import { issueChallenge } from '../auth/challenges';
import { invalidState } from '../errors';
import type { Work } from '../writes/work';

export async function inviteTeammate(work: Work, { email, role }: Invite): Promise<void> {
  const team = await work.stores.users.list(work.companyId);
  if (team.some((person) => person.email === email)) {
    throw invalidState('This person is already on the team.');
  }
  await issueChallenge(work, email, { purpose: 'invite', companyId: work.companyId, role });
}
