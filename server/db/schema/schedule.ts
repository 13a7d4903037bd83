import { date, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts';
import { companyRef } from './companies';

export const timeOff = pgTable(
  'time_off',
  {
    id: uuid().primaryKey(),
    companyId: companyRef().notNull(),
    userId: userRef().notNull(),
    from: date('first_day').notNull(),
    to: date('last_day').notNull(),
  },
  (table) => [index('time_off_by_end').on(table.companyId, table.to)],
);
