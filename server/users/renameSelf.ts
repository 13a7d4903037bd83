import type { Account } from '../../domain/accounts/user';
import type { Parts } from '../parts';

export const renameSelf = ({ database }: Parts, account: Account, name: string): Promise<Account> =>
  database.transaction(async (stores) => {
    const { id, companyId } = account;
    await stores.users.update(id, { name });
    if (companyId) await stores.changes.publish(companyId, [{ kind: 'user', id }]);
    return { ...account, name };
  });
