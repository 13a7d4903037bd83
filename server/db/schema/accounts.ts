import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '../../../domain/permissions';
import type { Grant } from '../../auth/store';
import { instant } from '../columns';
import { companyRef } from './companies';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    companyId: companyRef(),
    email: text().unique(),
    passwordHash: text(),
    name: text().notNull(),
    role: text({ enum: ROLES }),
    active: boolean().notNull(),
  },
  (table) => [index('users_by_company').on(table.companyId)],
);

export const userRef = () => uuid().references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: userRef().notNull(),
    tokenHash: text().notNull().unique('sessions_by_token'),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    grant: jsonb().$type<Grant>().notNull(),
    codeHash: text(),
    expiresAt: instant(),
    wrongTries: integer().notNull(),
  },
  (table) => [index('challenges_by_email').on(table.email)],
);
