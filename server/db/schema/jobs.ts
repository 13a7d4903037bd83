import { sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { MOVE_TYPES } from '../../../domain/estimates/estimate';
import type { ListedItem } from '../../../domain/jobs/item';
import { JOB_STATUSES } from '../../../domain/jobs/states';
import type { TimelineEvent } from '../../../domain/jobs/timeline';
import type { Conflict } from '../../../domain/schedule/conflicts';
import { exactNumber, instant, wallTime } from '../columns';
import { userRef } from './accounts';
import { companyRef, trucks } from './companies';
import { customers, estimates } from './sales';

export const hasConflicts = ({ conflicts }: { conflicts: SQLWrapper }) => sql`${conflicts} <> '[]'`;

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    companyId: companyRef().notNull(),
    number: integer().notNull(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    estimateId: uuid()
      .notNull()
      .references(() => estimates.id)
      .unique('one_job_an_estimate'),
    origin: text().notNull(),
    dest: text().notNull(),
    originAccess: text().notNull(),
    destAccess: text().notNull(),
    moveType: text({ enum: MOVE_TYPES }).notNull(),
    notes: text().notNull(),
    date: date().notNull(),
    windowStart: wallTime(),
    windowEnd: wallTime(),
    truckId: uuid().references(() => trucks.id),
    crewIds: uuid().array().notNull(),
    leadId: userRef(),
    deliveryDate: date(),
    deliveryWindowStart: wallTime(),
    deliveryWindowEnd: wallTime(),
    deliveryTruckId: uuid().references(() => trucks.id),
    deliveryCrewIds: uuid().array().notNull().default([]),
    deliveryLeadId: userRef(),
    hours: exactNumber().notNull(),
    crewSize: integer().notNull(),
    status: text({ enum: JOB_STATUSES }).notNull(),
    closedAt: instant(),
    version: integer().notNull(),
    scopeVersion: integer().notNull(),
    reviewedVersion: integer().notNull(),

    // Worked out on every write, so that a list is one plain query.
    itemCount: integer().notNull(),
    scannedCount: integer().notNull(),
    totalCuFt: exactNumber().notNull(),
    correctedOrigin: text(),
    correctedDest: text(),
    arrivedAt: instant(),
    signed: boolean().notNull(),
    pickedUpAt: instant(),
    deliveryArrivedAt: instant(),
    deliveredAt: instant(),
    unloadedCount: integer().notNull().default(0),
    missingCount: integer().notNull().default(0),
    newDamageCount: integer().notNull().default(0),
    actualHours: exactNumber(),
    suggestedHours: exactNumber(),
    pendingUploads: integer().notNull(),
    needsReview: boolean().notNull(),
    conflicts: jsonb().$type<Conflict[]>().notNull(),
  },
  (table) => [
    unique('jobs_by_number').on(table.companyId, table.number),
    // This and `jobs_by_customer` cover a search, which then reads only its page from the table.
    index('jobs_by_date').on(table.companyId, table.date, table.number, table.customerId, table.id),
    index('jobs_by_status').on(table.companyId, table.status, table.date, table.number),
    index('jobs_under_review')
      .on(table.companyId, table.date)
      .where(sql`${table.needsReview}`),
    index('jobs_in_conflict').on(table.companyId, table.date).where(hasConflicts(table)),
    index('jobs_by_customer').on(
      table.customerId,
      table.companyId,
      table.date,
      table.number,
      table.id,
    ),
    index('jobs_by_crew').using('gin', table.crewIds),
    index('jobs_by_delivery_date').on(table.companyId, table.deliveryDate),
    index('jobs_by_delivery_crew').using('gin', table.deliveryCrewIds),
  ],
);

export const jobRef = () =>
  uuid()
    .notNull()
    .references(() => jobs.id);

/** Read and written whole, and apart from the job so that lists scan narrow rows. */
export const inventories = pgTable('inventories', {
  jobId: jobRef().primaryKey(),
  listed: jsonb().$type<readonly ListedItem[]>().notNull(),
});

/** Everyone who was ever on a job's crew, since their work is always taken in. */
export const crewHistory = pgTable(
  'crew_history',
  { jobId: jobRef(), userId: userRef().notNull() },
  (table) => [primaryKey({ columns: [table.jobId, table.userId] })],
);

export const timeline = pgTable(
  'timeline',
  {
    jobId: jobRef(),
    position: bigserial({ mode: 'number' }),
    event: jsonb().$type<TimelineEvent>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.position] })],
);
