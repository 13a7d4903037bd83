import { randomUUID } from 'node:crypto';
import type { Registration, Verification } from '../../domain/accounts/credentials';
import type { SignedIn } from '../../domain/accounts/user';
import { problem } from '../../domain/problems';
import { describeServer } from '../about/describeServer';
import { invalidInput, Refusal } from '../errors';
import type { Caller } from '../http/caller';
import type { Parts } from '../parts';
import type { Stores } from '../stores';
import { throttle } from '../throttle/throttle';
import { issueChallenge, redeemCode, wrongCode } from './challenges';
import { hashNewPassword, holderOf } from './passwords';
import { openSession } from './sessions';

export async function assertSignupOpen({ options }: Parts, stores: Stores): Promise<void> {
  if ((await describeServer(options, stores)).signupOpen) return;
  throw new Refusal('signup_closed', 'Sign-up is closed. Ask your admin for an invitation.');
}

/** No account exists until the code comes back, so registering an address claims nothing. */
export async function register(
  parts: Parts,
  { name, email, password, network }: Registration & Caller,
) {
  const { database, clock } = parts;
  await assertSignupOpen(parts, database.stores);
  const grant = { purpose: 'signup', name, passwordHash: await hashNewPassword(password) } as const;
  await throttle(database, 'codeRequest', { email, network });
  await database.transaction((stores) =>
    issueChallenge(stores, email, grant, clock().toISOString()),
  );
}

export const verifyAddress = (parts: Parts, proof: Verification & Caller): Promise<SignedIn> =>
  redeemCode(parts, 'signup', proof, async (stores, mailed, all) => {
    const { email, password, userAgent } = proof;
    if (await stores.users.findLogin(email)) throw wrongCode();

    // The owner of the address cannot tell their own mail from one that a stranger set off.
    const own = password ? await holderOf(password, all, (each) => each.passwordHash) : mailed;
    if (!own) throw invalidInput({ password: problem('passwordNotChosen') });

    const { name, passwordHash } = own;
    const account = { id: randomUUID(), companyId: null, email, name, role: null, active: true };
    await stores.users.add({ ...account, passwordHash });
    return openSession(stores, { ...account, language: null }, parts.clock(), userAgent);
  });
