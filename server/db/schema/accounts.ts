import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../../domain/accounts/user';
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
    language: text({ enum: LANGUAGES }),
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
    device: text().notNull(),
    createdAt: instant().notNull(),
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

export const sessionStamp = pgTable('session_stamp', {
  single: boolean().primaryKey().default(true),
  stamp: uuid().notNull(),
});

/** Read and written by rate-limiter-flexible, which needs these columns in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: bigint({ mode: 'number' }),
});
