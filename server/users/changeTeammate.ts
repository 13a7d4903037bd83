import type { Teammate, TeammateChanges } from '../../domain/accounts/user';
import { can } from '../../domain/permissions';
import { audit } from '../audit/audit';
import { found, invalidState } from '../errors';
import { takeOffComingJobs } from '../schedule/takeOffComingJobs';
import type { Work } from '../writes/work';

const runsCompany = ({ role, active, signsIn }: Teammate) => role === 'admin' && active && signsIn;

export async function changeTeammate(
  work: Work,
  id: string,
  changes: TeammateChanges,
): Promise<Teammate> {
  // The whole team is held, or two admins could remove each other at once.
  await work.hold('team');
  const team = await work.stores.users.list(work.companyId);
  const before = found(
    team.find((person) => person.id === id),
    'user',
  );
  const changed = { ...before, ...changes };
  if (!team.some((person) => runsCompany(person.id === id ? changed : person))) {
    throw invalidState('lastAdmin');
  }

  if (!changed.signsIn && changed.role !== 'crew') throw invalidState('helperRole');

  const { name, role, active } = changed;
  await work.stores.users.update(id, { name, role, active });
  if (role !== before.role)
    await audit(work, { type: 'roleChanged', name, from: before.role, to: role });
  if (active !== before.active) {
    await work.stores.sessions.removeAllOf(id);
    await audit(work, { type: active ? 'reactivated' : 'deactivated', name });
  }
  if (!active || !can(changed, 'joinCrew')) await takeOffComingJobs(work, id);
  work.changed('user', id);
  return changed;
}
