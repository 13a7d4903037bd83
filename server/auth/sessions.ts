import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Account, SignedIn } from '../../domain/accounts/user';
import { Refusal } from '../errors';
import type { Parts } from '../parts';
import { describeDevice } from '../sessions/describeDevice';
import type { Stores } from '../stores';

/** Counted from the last use. */
const SESSION_LIFE_MS = 30 * 24 * 60 * 60_000;

/** Most requests only read, and should stay so. */
const USE_NOTED_EVERY_MS = 5 * 60_000;

export const oldestLiveUse = (now: Date) => new Date(now.getTime() - SESSION_LIFE_MS).toISOString();

const digestOf = (token: string) => hash('sha256', token);

export async function openSession(
  stores: Stores,
  user: Account,
  now: Date,
  userAgent = '',
): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  await stores.sessions.add({
    id: randomUUID(),
    userId: user.id,
    tokenHash: digestOf(token),
    device: describeDevice(userAgent),
    createdAt: now.toISOString(),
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
  if (idleMs > USE_NOTED_EVERY_MS) {
    // The next request may be handed this same object, from memory.
    session.lastUsedAt = now.toISOString();
    await sessions.touch(session.id, session.lastUsedAt);
  }
  return session;
}
