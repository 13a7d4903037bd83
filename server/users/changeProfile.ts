import type { Account, ProfileChanges } from '../../domain/accounts/user';
import type { Parts } from '../parts';

export const changeProfile = (
  { database }: Parts,
  account: Account,
  changes: ProfileChanges,
): Promise<Account> =>
  database.transaction(async (stores) => {
    const { id, companyId } = account;
    await stores.users.update(id, { ...changes, id });
    if (companyId) await stores.changes.publish(companyId, [{ kind: 'user', id }]);
    return { ...account, ...changes };
  });
