import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { AUDIT_TOPICS, type AuditEvent } from '../../../domain/accounts/audit';
import { instant } from '../columns';
import { userRef } from './accounts';
import { companyRef } from './companies';

export const auditLog = pgTable(
  'audit_log',
  {
    id: uuid().primaryKey(),
    companyId: companyRef().notNull(),
    at: instant().notNull(),
    userId: userRef().notNull(),
    userName: text().notNull(),
    topic: text({ enum: AUDIT_TOPICS }).notNull(),
    event: jsonb().$type<AuditEvent>().notNull(),
  },
  (table) => [
    index('audit_by_company').on(table.companyId, table.id),
    index('audit_by_topic').on(table.companyId, table.topic, table.id),
  ],
);
