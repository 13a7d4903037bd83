import { eq, sql } from 'drizzle-orm';
import { first, type Db } from '../db/drizzle';
import { companies } from '../db/schema/companies';
import type { CompanyStore } from './store';

export const companyQueries = (db: Db): CompanyStore => ({
  exists: async () => (await db.select({ id: companies.id }).from(companies).limit(1)).length > 0,

  find: (id) => first(db.select().from(companies).where(eq(companies.id, id))),

  async add(company) {
    await db.insert(companies).values(company);
  },

  async update(id, changes) {
    await db
      .update(companies)
      .set({ ...changes, id })
      .where(eq(companies.id, id));
  },

  async takeJobNumber(id) {
    const [taken] = await db
      .update(companies)
      .set({ nextJobNumber: sql`${companies.nextJobNumber} + 1` })
      .where(eq(companies.id, id))
      .returning({ next: companies.nextJobNumber });
    return taken && taken.next - 1;
  },
});
