import { eq, lt, sql } from 'drizzle-orm';
import { first, type Db } from '../db/drizzle';
import { challenges, sessions, users } from '../db/schema/accounts';
import { accountColumns } from '../users/queries';
import type { ChallengeStore, SessionStore } from './store';

export function sessionQueries(db: Db): SessionStore {
  const byToken = db
    .select({ id: sessions.id, lastUsedAt: sessions.lastUsedAt, account: accountColumns })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_token');

  return {
    findByToken: (tokenHash) => first(byToken.execute({ tokenHash })),
    async add(session) {
      await db.insert(sessions).values(session);
    },
    async touch(id, lastUsedAt) {
      await db.update(sessions).set({ lastUsedAt }).where(eq(sessions.id, id));
    },
    async remove(id) {
      await db.delete(sessions).where(eq(sessions.id, id));
    },
    async removeAllOf(userId) {
      await db.delete(sessions).where(eq(sessions.userId, userId));
    },
    async removeUnusedSince(instant) {
      await db.delete(sessions).where(lt(sessions.lastUsedAt, instant));
    },
  };
}

export const challengeQueries = (db: Db): ChallengeStore => ({
  find: (id) => first(db.select().from(challenges).where(eq(challenges.id, id))),
  listFor: (email) => db.select().from(challenges).where(eq(challenges.email, email)),
  async add(challenge) {
    await db.insert(challenges).values(challenge);
  },
  async update(id, changes) {
    await db.update(challenges).set(changes).where(eq(challenges.id, id));
  },
  async removeAllFor(email) {
    await db.delete(challenges).where(eq(challenges.email, email));
  },
  async removeExpiredBy(instant) {
    await db.delete(challenges).where(lt(challenges.expiresAt, instant));
  },
});
