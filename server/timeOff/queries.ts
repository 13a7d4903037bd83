import { and, eq, getTableColumns, gte } from 'drizzle-orm';
import { first, ownRow, type Db } from '../db/drizzle';
import { timeOff } from '../db/schema/schedule';
import type { TimeOffStore } from './store';

const { companyId: owner, ...shown } = getTableColumns(timeOff);

export const timeOffQueries = (db: Db): TimeOffStore => ({
  list: (companyId, from) =>
    db
      .select(shown)
      .from(timeOff)
      .where(and(eq(owner, companyId), gte(timeOff.to, from)))
      .orderBy(timeOff.from, timeOff.id),

  async add(row) {
    await db.insert(timeOff).values(row);
  },

  remove: (companyId, id) =>
    first(
      db
        .delete(timeOff)
        .where(ownRow(timeOff, companyId, id))
        .returning(shown),
    ),
});
