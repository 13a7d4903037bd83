import type { Login } from '../../domain/accounts/credentials';
import type { Account } from '../../domain/accounts/user';
import type { Refusal } from '../errors';
import type { Parts } from '../parts';
import type { Transaction } from '../stores';
import { limitGuesses } from '../throttle/throttle';
import { holderOf } from './passwords';

/** Checks a password, then acts for its account in a transaction during which it stays the right one. */
export async function withPassword<Result>(
  { database }: Parts,
  { email, password, network }: Login & { network: string },
  wrong: () => Refusal,
  act: (stores: Transaction, account: Account) => Promise<Result>,
): Promise<Result> {
  const proven = await limitGuesses(database, 'passwordGuess', { email, network }, async () => {
    const login = await database.stores.users.findLogin(email);
    const holder = await holderOf(password, login ? [login] : [], (each) => each.passwordHash);
    if (!holder?.account.active) throw wrong();
    return holder.passwordHash;
  });

  return database.transaction(async (stores) => {
    await stores.lock(email);
    const login = await stores.users.findLogin(email);
    if (login?.passwordHash !== proven) throw wrong();
    return act(stores, login.account);
  });
}
