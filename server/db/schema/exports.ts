import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userRef } from './accounts';
import { companyRef } from './companies';

export const exportTickets = pgTable('export_tickets', {
  userId: userRef().primaryKey(),
  companyId: companyRef().notNull(),
  ticketHash: text().notNull(),
  expiresAt: instant().notNull(),
});
