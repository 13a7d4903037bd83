import type { Reset } from '../../domain/accounts/credentials';
import type { Caller } from '../http/caller';
import type { Parts } from '../parts';
import { forgivePasswordGuesses, throttle } from '../throttle/throttle';
import { issueChallenge, redeemCode, wrongCode } from './challenges';
import { hashNewPassword } from './passwords';

export async function mailResetCode(
  { database, clock }: Parts,
  { email, network }: { email: string } & Caller,
): Promise<void> {
  await throttle(database, 'codeRequest', { email, network });
  await database.transaction((stores) =>
    issueChallenge(stores, email, { purpose: 'reset' }, clock().toISOString()),
  );
}

export async function resetPassword(parts: Parts, reset: Reset & Caller): Promise<void> {
  const passwordHash = await hashNewPassword(reset.password);
  await redeemCode(parts, 'reset', reset, async (stores) => {
    const account = (await stores.users.findLogin(reset.email))?.account;
    if (!account?.active) throw wrongCode();
    await stores.users.update(account.id, { passwordHash });
    await stores.sessions.removeAllOf(account.id);
  });
  await forgivePasswordGuesses(parts.database, reset);
}
