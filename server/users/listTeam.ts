import type { Teammate } from '../../domain/accounts/user';
import { can } from '../../domain/permissions';
import type { View } from '../writes/work';

/** Everyone needs their colleagues' names, but only an admin their addresses. */
export async function listTeam({ stores, user }: View): Promise<Teammate[]> {
  const team = await stores.users.list(user.companyId);
  return can(user, 'manageCompany') ? team : team.map((person) => ({ ...person, email: null }));
}
