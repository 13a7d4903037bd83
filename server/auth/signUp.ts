import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { MailedCode, Registration } from '../../domain/accounts/credentials';
import type { SignedIn } from '../../domain/accounts/user';
import { Refusal } from '../errors';
import type { Parts } from '../parts';
import type { Stores } from '../stores';
import { issueChallenge, redeemCode } from './challenges';
import { openSession } from './sessions';

export async function assertSignupOpen({ options }: Parts, stores: Stores): Promise<void> {
  if (options.openSignup || !(await stores.companies.exists())) return;
  throw new Refusal('signup_closed', 'Sign-up is closed. Ask your admin for an invitation.');
}

/** No account exists until the code comes back, so registering an address claims nothing. */
export async function register(parts: Parts, { name, email, password }: Registration) {
  await assertSignupOpen(parts, parts.database.stores);
  const passwordHash = await hash(password);
  await parts.database.transaction(async (stores) => {
    await stores.lock(email);
    if (await stores.users.findLogin(email)) return;
    const sender = { stores, companyId: null, now: parts.clock().toISOString() };
    await issueChallenge(sender, email, { purpose: 'signup', name, passwordHash });
  });
}

export const verifyAddress = (parts: Parts, mailed: MailedCode): Promise<SignedIn> =>
  redeemCode(parts, 'signup', mailed, async (stores, { name, passwordHash }) => {
    const { email } = mailed;
    const account = { id: randomUUID(), companyId: null, email, name, role: null, active: true };
    await stores.users.add({ ...account, passwordHash });
    return openSession(stores, account, parts.clock());
  });
