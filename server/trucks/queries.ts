import { eq } from 'drizzle-orm';
import { first, ownRow, wroteRow, type Db } from '../db/drizzle';
import { trucks } from '../db/schema/companies';
import type { TruckStore } from './store';

export const truckQueries = (db: Db): TruckStore => ({
  find: (companyId, id) =>
    first(
      db
        .select()
        .from(trucks)
        .where(ownRow(trucks, companyId, id)),
    ),

  list: (companyId) => db.select().from(trucks).where(eq(trucks.companyId, companyId)),

  add: (truck) => wroteRow(db.insert(trucks).values(truck).onConflictDoNothing()),

  async update(truck) {
    await db.update(trucks).set(truck).where(eq(trucks.id, truck.id));
  },
});
