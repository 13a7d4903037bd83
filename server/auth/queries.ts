import { eq, inArray, lt, sql } from 'drizzle-orm';
import { first, type Db } from '../db/drizzle';
import { challenges } from '../db/schema/accounts';
import type { ChallengeStore } from './store';

export const challengeQueries = (db: Db): ChallengeStore => ({
  find: (id) => first(db.select().from(challenges).where(eq(challenges.id, id))),
  listFor: (email) => db.select().from(challenges).where(eq(challenges.email, email)),
  invitationsOf: (companyId) =>
    db
      .select()
      .from(challenges)
      .where(eq(sql`${challenges.grant} ->> 'companyId'`, companyId))
      .orderBy(challenges.email),
  async add(challenge) {
    await db.insert(challenges).values(challenge);
  },
  async update(id, changes) {
    await db.update(challenges).set(changes).where(eq(challenges.id, id));
  },
  async remove(ids) {
    await db.delete(challenges).where(inArray(challenges.id, ids));
  },
  expiredBy: (instant, limit) =>
    db.select().from(challenges).where(lt(challenges.expiresAt, instant)).limit(limit),
});
