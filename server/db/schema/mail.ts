import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { MAIL_KINDS, MAIL_STATUSES } from '../../../domain/mail';
import { instant } from '../columns';
import { companyRef } from './companies';

export const mails = pgTable(
  'mails',
  {
    id: uuid().primaryKey(),
    companyId: companyRef(),
    kind: text({ enum: MAIL_KINDS }).notNull(),
    aboutId: uuid().notNull(),
    to: text().notNull(),
    status: text({ enum: MAIL_STATUSES }).notNull(),
    queuedAt: instant().notNull(),
    sentAt: instant(),
  },
  (table) => [
    index('mails_by_subject').on(table.aboutId),
    index('mails_by_status').on(table.companyId, table.status),
  ],
);
