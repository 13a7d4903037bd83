import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { FiledEntry } from '../../domain/field/entry';
import type { Media } from '../../domain/field/media';
import type { JobSummary } from '../../domain/jobs/job';
import type { TimelineEvent } from '../../domain/jobs/timeline';
import type { Db } from '../db/drizzle';
import { formatInstant, selectAsJson } from '../db/jsonRows';
import { entries, media } from '../db/schema/field';
import { inventories, jobs, timeline } from '../db/schema/jobs';
import { customers, estimates } from '../db/schema/sales';

const {
  originAccess,
  destAccess,
  moveType,
  notes,
  closedAt,
  scopeVersion,
  reviewedVersion,
  ...listed
} = getTableColumns(jobs);

const summarySelection = {
  ...listed,
  customerName: customers.name,
  customerPhone: customers.phone,
};

const summaryJson: SQL<JobSummary> = selectAsJson(summarySelection);

const selectFromJobs = <Summary>(db: Db, summary: SQL<Summary>) =>
  db
    .select({ summary: summary.as('summary') })
    .from(jobs)
    .innerJoin(customers, eq(customers.id, jobs.customerId));

export const selectSummaries = (db: Db) => selectFromJobs(db, summaryJson);

/** As text, which the driver does not parse. */
export const selectSerializedSummaries = (db: Db) =>
  selectFromJobs(db, sql<string>`${summaryJson}::text`);

export const unwrapSummaries = async <Summary>(rows: Promise<{ summary: Summary }[]>) =>
  (await rows).map((row) => row.summary);

const unfoldedSelection = {
  ...summarySelection,
  customerEmail: customers.email,
  originAccess,
  destAccess,
  moveType,
  notes,
  closedAt,
  scopeVersion,
  reviewedVersion,
  timeline: sql<TimelineEvent[]>`(
    select coalesce(json_agg(${timeline.event} order by ${timeline.position}), '[]')
    from ${timeline} where ${timeline.jobId} = ${jobs.id})`,
  quote: selectAsJson({
    hourlyRate: estimates.hourlyRate,
    hours: estimates.hours,
    crewSize: estimates.crewSize,
    flatFees: estimates.flatFees,
    discountPct: estimates.discountPct,
    lbsPerCuFt: estimates.lbsPerCuFt,
    binding: estimates.binding,
    totalCuFt: estimates.totalCuFt,
    weightLbs: estimates.weightLbs,
    total: estimates.total,
  }),
};

const selectEntriesAfter = (position: SQL) => sql<FiledEntry[]>`(
  select coalesce(json_agg(${entries.entry} order by ${entries.position}), '[]')
  from ${entries} where ${entries.jobId} = ${jobs.id} and ${entries.position} > ${position})`;

const storedMedia = sql<Media[]>`(
  select coalesce(json_agg(json_build_object(
    'id', ${media.id},
    'jobId', ${media.jobId},
    'kind', ${media.kind},
    'storageKey', ${media.storageKey},
    'itemId', ${media.itemId},
    'uploaded', true,
    'createdAt', ${formatInstant(media.createdAt)},
    'takenBy', ${media.takenBy}
  ) order by ${media.createdAt}, ${media.id}), '[]')
  from ${media} where ${media.jobId} = ${jobs.id})`;

/** One statement, so that all parts of a job are read from the same moment. */
export const wholeJobSelection = {
  job: selectAsJson(unfoldedSelection),
  file: { listed: inventories.listed, entries: selectEntriesAfter(sql`0`), stored: storedMedia },
};

/** A job's delta, with the entries after `position`. */
export const selectDelta = (position: SQL) =>
  selectAsJson({ ...unfoldedSelection, newEntries: selectEntriesAfter(position), storedMedia });
