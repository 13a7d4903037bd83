import { hash, verify } from '@node-rs/argon2';
import type { Login } from '../../domain/accounts/credentials';
import type { SignedIn } from '../../domain/accounts/user';
import { Refusal } from '../errors';
import type { Parts } from '../parts';
import { openSession } from './sessions';

export async function signIn(
  { database, clock }: Parts,
  { email, password }: Login,
): Promise<SignedIn> {
  const login = await database.stores.users.findLogin(email);
  // An unknown address costs a hash too, so that timing does not tell it from a known one.
  const matches = await (login ? verify(login.passwordHash, password) : hash(password));
  if (!login?.account.active || matches !== true) {
    throw new Refusal('wrong_credentials', 'That e-mail address or password is wrong.');
  }
  return openSession(database.stores, login.account, clock());
}
