import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { RECORD_KINDS } from '../../../domain/changes';
import { instant } from '../columns';
import { userRef } from './accounts';
import { companyRef } from './companies';

export const receipts = pgTable(
  'receipts',
  {
    userId: userRef().notNull(),
    key: text().notNull(),
    request: text().notNull(),
    recordId: uuid().notNull(),
    version: integer(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** A locked row, since a sequence hands out numbers in another order than they commit. */
export const changeCounters = pgTable('change_counters', {
  companyId: companyRef().primaryKey(),
  counter: bigint({ mode: 'number' }).notNull(),
});

/** Each record's latest change. */
export const changes = pgTable(
  'changes',
  {
    companyId: companyRef().notNull(),
    kind: text({ enum: RECORD_KINDS }).notNull(),
    id: uuid().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.id] }),
    index('changes_by_counter').on(table.companyId, table.counter),
  ],
);
