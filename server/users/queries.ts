import { eq, sql } from 'drizzle-orm';
import type { Role } from '../../domain/permissions';
import { first, type Db } from '../db/drizzle';
import { users } from '../db/schema/accounts';
import type { UserStore } from './store';

const personColumns = {
  id: users.id,
  companyId: users.companyId,
  email: sql<string>`${users.email}`,
  name: users.name,
  role: users.role,
  active: users.active,
};

export const accountColumns = { ...personColumns, language: users.language };

const teammateColumns = {
  ...personColumns,
  companyId: sql<string>`${users.companyId}`,
  email: users.email,
  role: sql<Role>`${users.role}`,
  signsIn: sql<boolean>`${users.email} is not null`,
};

export const userQueries = (db: Db): UserStore => ({
  findLogin: (email) =>
    first(
      db
        .select({ account: accountColumns, passwordHash: sql<string>`${users.passwordHash}` })
        .from(users)
        .where(eq(users.email, email)),
    ),

  list: (companyId) =>
    db
      .select(teammateColumns)
      .from(users)
      .where(eq(users.companyId, companyId))
      .orderBy(users.name),

  async add(user) {
    await db.insert(users).values(user);
  },

  async update(id, changes) {
    await db.update(users).set(changes).where(eq(users.id, id));
  },
});
