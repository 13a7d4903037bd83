import { hash } from '@node-rs/argon2';
import type { Reset } from '../../domain/accounts/credentials';
import type { Parts } from '../parts';
import { issueChallenge, redeemCode } from './challenges';

export const mailResetCode = ({ database, clock }: Parts, email: string): Promise<void> =>
  database.transaction(async (stores) => {
    const account = (await stores.users.findLogin(email))?.account;
    if (!account?.active) return;
    const sender = { stores, companyId: account.companyId, now: clock().toISOString() };
    await issueChallenge(sender, email, { purpose: 'reset', userId: account.id });
  });

export const resetPassword = (parts: Parts, reset: Reset): Promise<void> =>
  redeemCode(parts, 'reset', reset, async (stores, { userId }) => {
    await stores.users.update(userId, { passwordHash: await hash(reset.password) });
    await stores.sessions.removeAllOf(userId);
  });
