import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import type { CubeRoom } from '../../../domain/cubeSheet/cubeSheet';
import { companyRef } from './companies';

export const cubeSheets = pgTable('cube_sheets', {
  companyId: companyRef().primaryKey(),
  rooms: jsonb().$type<CubeRoom[]>().notNull(),
  version: integer().notNull(),
});
