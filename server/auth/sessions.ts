import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Account, SignedIn } from '../../domain/accounts/user';
import { Refusal } from '../errors';
import type { Parts } from '../parts';
import type { Stores } from '../stores';

const HOUR_MS = 60 * 60_000;

/** Counted from the last use. */
export const SESSION_LIFE_MS = 30 * 24 * HOUR_MS;

const digestOf = (token: string) => hash('sha256', token);

export async function openSession(stores: Stores, user: Account, now: Date): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  await stores.sessions.add({
    id: randomUUID(),
    userId: user.id,
    tokenHash: digestOf(token),
    lastUsedAt: now.toISOString(),
  });
  return { token, user };
}

export async function resumeSession({ database, clock }: Parts, token: string | undefined) {
  const { sessions } = database.stores;
  const session = token ? await sessions.findByToken(digestOf(token)) : undefined;
  const now = clock();
  const idleMs = session ? now.getTime() - Date.parse(session.lastUsedAt) : Infinity;
  if (!session?.account.active || idleMs > SESSION_LIFE_MS) {
    throw new Refusal('unauthorized', 'Sign in to go on.');
  }
  // Most requests only read, and should stay so.
  if (idleMs > HOUR_MS) await sessions.touch(session.id, now.toISOString());
  return session;
}
