import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ESTIMATE_STATUSES,
  MOVE_TYPES,
  type EstimateLine,
} from '../../../domain/estimates/estimate';
import type { Fee } from '../../../domain/estimates/fees';
import { cents, exactNumber, instant, searchText } from '../columns';
import { userRef } from './accounts';
import { companyRef } from './companies';

// In kB. Every search reads through the rows that an index has not yet sorted in.
const SHORT_BACKLOG = { gin_pending_list_limit: 512 };

export const customers = pgTable(
  'customers',
  {
    id: uuid().primaryKey(),
    companyId: companyRef().notNull(),
    name: text().notNull(),
    phone: text().notNull(),
    email: searchText(),
    notes: text().notNull(),
    createdAt: instant().notNull(),
    version: integer().notNull(),
    foldedName: searchText().notNull(),
    phoneDigits: searchText().notNull(),
  },
  (table) => [
    index('customers_by_name').on(table.companyId, table.foldedName, table.id),
    index('customers_by_email').on(table.companyId, table.email),
    index('customers_name_search')
      .using('gin', table.foldedName.op('gin_trgm_ops'))
      .with(SHORT_BACKLOG),
    index('customers_phone_search')
      .using('gin', table.phoneDigits.op('gin_trgm_ops'))
      .with(SHORT_BACKLOG),
  ],
);

/** Every word that a customer's name has held, which is what a typo is corrected to. */
export const customerWords = pgTable(
  'customer_words',
  { companyId: companyRef().notNull(), word: searchText().notNull() },
  (table) => [primaryKey({ columns: [table.companyId, table.word] })],
);

export const estimates = pgTable(
  'estimates',
  {
    id: uuid().primaryKey(),
    companyId: companyRef().notNull(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    originAddress: text().notNull(),
    destAddress: text().notNull(),
    originAccess: text().notNull(),
    destAccess: text().notNull(),
    moveDate: date().notNull(),
    moveType: text({ enum: MOVE_TYPES }).notNull(),
    lines: jsonb().$type<EstimateLine[]>().notNull(),
    hourlyRate: cents('hourly_rate_cents').notNull(),
    hours: exactNumber().notNull(),
    crewSize: integer().notNull(),
    flatFees: cents('flat_fees_cents').notNull(),
    fees: jsonb().$type<Fee[]>().notNull().default([]),
    discountPct: exactNumber().notNull(),
    lbsPerCuFt: exactNumber().notNull(),
    binding: boolean().notNull(),
    totalCuFt: exactNumber().notNull(),
    weightLbs: exactNumber().notNull(),
    total: cents('total_cents').notNull(),
    status: text({ enum: ESTIMATE_STATUSES }).notNull(),
    declineReason: text().notNull(),
    createdBy: userRef().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    sentAt: instant(),
    answeredAt: instant(),
    version: integer().notNull(),
  },
  (table) => [
    // This and `estimates_by_customer` cover a search, which then reads only its page from the table.
    index('estimates_by_age').on(table.companyId, table.createdAt, table.id, table.customerId),
    index('estimates_by_status').on(table.companyId, table.status, table.createdAt, table.id),
    index('estimates_unanswered')
      .on(table.companyId, table.sentAt)
      .where(sql`${table.status} = 'sent'`),
    // Holds all that reports add up, so that they need not read the wide rows.
    index('estimates_by_answer').on(
      table.companyId,
      table.status,
      table.answeredAt,
      table.total,
      table.createdBy,
      table.id,
    ),
    index('estimates_by_customer').on(table.customerId, table.companyId, table.createdAt, table.id),
  ],
);
