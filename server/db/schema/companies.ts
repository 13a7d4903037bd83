import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CrewRate } from '../../../domain/estimates/rates';
import { cents, exactNumber } from '../columns';

export const companies = pgTable('companies', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  timeZone: text().notNull(),
  defaultHourlyRate: cents('default_hourly_rate_cents').notNull(),
  lbsPerCuFt: exactNumber().notNull(),
  crewRates: jsonb().$type<CrewRate[]>().notNull(),
  smallestCrew: integer().notNull(),
  cuFtPerMover: integer().notNull(),
  cuFtPerMoverHour: integer().notNull(),
  travelHours: exactNumber().notNull(),
  truckFillPct: integer().notNull(),
  nextJobNumber: integer().notNull(),
  legalName: text().notNull(),
  address: text().notNull(),
  phone: text().notNull(),
  usdotNumber: text().notNull(),
  stateNumber: text().notNull(),
  paymentForms: text().notNull(),
  terms: text().notNull(),
  valuationStatement: text().notNull(),
  logo: text(),
});

export const companyRef = () => uuid().references(() => companies.id);

export const trucks = pgTable(
  'trucks',
  {
    id: uuid().primaryKey(),
    companyId: companyRef().notNull(),
    name: text().notNull(),
    capacityCuFt: exactNumber().notNull(),
    active: boolean().notNull(),
  },
  (table) => [index('trucks_by_company').on(table.companyId)],
);
