import { sql, type Column } from 'drizzle-orm';
import {
  bigserial,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { FiledEntry } from '../../../domain/field/entry';
import { MEDIA_KINDS } from '../../../domain/field/media';
import { instant } from '../columns';
import { userRef } from './accounts';
import { companyRef } from './companies';
import { jobRef } from './jobs';

export const entries = pgTable(
  'entries',
  {
    jobId: jobRef(),
    id: uuid().notNull(),
    position: bigserial({ mode: 'number' }),
    // json, unlike jsonb, keeps the text that it was given, and so a signed snapshot's too.
    entry: json().$type<FiledEntry>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.id] })],
);

export const isKeptIdImage = ({ kind, storageKey }: Record<'kind' | 'storageKey', Column>) =>
  sql`${kind} in ('id_front', 'id_back') and ${storageKey} <> ''`;

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    companyId: companyRef().notNull(),
    jobId: jobRef(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    itemId: text(),
    storageKey: text().notNull(),
    contentType: text().notNull(),
    bytes: integer().notNull(),
    sha256: text().notNull(),
    createdAt: instant().notNull(),
    takenBy: userRef().notNull(),
  },
  (table) => [
    index('media_by_job').on(table.jobId),
    index('kept_id_images').on(table.jobId).where(isKeptIdImage(table)),
  ],
);
