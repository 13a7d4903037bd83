import { randomUUID } from 'node:crypto';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import { first, given, type Db } from '../db/drizzle';
import { sessions, sessionStamp, users } from '../db/schema/accounts';
import { accountColumns } from '../users/queries';
import type { SessionStore } from './store';

export function sessionQueries(db: Db): SessionStore {
  const byToken = db
    .select({ id: sessions.id, lastUsedAt: sessions.lastUsedAt, account: accountColumns })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_token');
  const currentStamp = db.select().from(sessionStamp).prepare('session_stamp');

  return {
    findByToken: (tokenHash) => first(byToken.execute({ tokenHash })),
    listOf: (userId) => db.select().from(sessions).where(eq(sessions.userId, userId)),
    async add(session) {
      await db.insert(sessions).values(session);
    },
    async touch(id, lastUsedAt) {
      await db.update(sessions).set({ lastUsedAt }).where(eq(sessions.id, id));
    },
    async remove(id) {
      await db.delete(sessions).where(eq(sessions.id, id));
    },
    async removeAllOf(userId, exceptId) {
      const notSpared = given(exceptId, (id) => ne(sessions.id, id));
      await db.delete(sessions).where(and(eq(sessions.userId, userId), notSpared));
    },
    async removeUnusedSince(instant) {
      await db.delete(sessions).where(lt(sessions.lastUsedAt, instant));
    },
    stamp: async () => (await first(currentStamp.execute()))?.stamp,
    async renewStamp() {
      const set = { stamp: randomUUID() };
      await db
        .insert(sessionStamp)
        .values(set)
        .onConflictDoUpdate({ target: sessionStamp.single, set });
    },
  };
}
