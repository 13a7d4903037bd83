import { and, arrayContains, between, eq, inArray, or, sql, type Placeholder } from 'drizzle-orm';
import { JOB_STATUSES, jobAllows } from '../../domain/jobs/states';
import type { Db } from '../db/drizzle';
import { selectAsJson } from '../db/jsonRows';
import { jobs } from '../db/schema/jobs';
import { selectSerializedSummaries, selectSummaries, unwrapSummaries } from '../jobs/selections';
import type { ScheduleStore } from './store';

const BY_DATE = [jobs.date, jobs.number];
const OPEN = JOB_STATUSES.filter((status) => jobAllows(status, 'planDelivery'));

export function isOnEitherCrew(userId: string | Placeholder) {
  const userIds = sql`array[${userId}::uuid]`;
  return or(arrayContains(jobs.crewIds, userIds), arrayContains(jobs.deliveryCrewIds, userIds));
}

const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];
const inRange = and(
  eq(jobs.companyId, sql.placeholder('companyId')),
  or(between(jobs.date, from, to), between(jobs.deliveryDate, from, to)),
);

const usesAnyResource = sql`(
  ${jobs.crewIds} || ${jobs.deliveryCrewIds} || ${jobs.truckId} || ${jobs.deliveryTruckId}
) && ${sql.placeholder('resourceIds')}::uuid[]`;

const SLOT_COLUMNS = {
  id: jobs.id,
  number: jobs.number,
  status: jobs.status,
  hours: jobs.hours,
  conflicts: jobs.conflicts,
  date: jobs.date,
  windowStart: jobs.windowStart,
  windowEnd: jobs.windowEnd,
  truckId: jobs.truckId,
  crewIds: jobs.crewIds,
  leadId: jobs.leadId,
  deliveryDate: jobs.deliveryDate,
  deliveryWindowStart: jobs.deliveryWindowStart,
  deliveryWindowEnd: jobs.deliveryWindowEnd,
  deliveryTruckId: jobs.deliveryTruckId,
  deliveryCrewIds: jobs.deliveryCrewIds,
  deliveryLeadId: jobs.deliveryLeadId,
  deliveryArrivedAt: jobs.deliveryArrivedAt,
};

export function scheduleQueries(db: Db): ScheduleStore {
  const jobsInRange = selectSerializedSummaries(db)
    .where(inRange)
    .orderBy(...BY_DATE)
    .prepare('schedule_jobs');
  const slotsInRange = db
    .select({ slot: selectAsJson(SLOT_COLUMNS) })
    .from(jobs)
    .where(and(inRange, usesAnyResource))
    .prepare('schedule_slots');

  return {
    listSerializedJobs: (companyId, range) =>
      unwrapSummaries(jobsInRange.execute({ companyId, ...range })),
    async findSlots(companyId, range, resourceIds) {
      const rows = await slotsInRange.execute({ companyId, resourceIds, ...range });
      return rows.map((row) => row.slot);
    },
    openJobsWith: (companyId, id) =>
      unwrapSummaries(
        selectSummaries(db)
          .orderBy(...BY_DATE)
          .where(
            and(
              eq(jobs.companyId, companyId),
              inArray(jobs.status, OPEN),
              or(eq(jobs.truckId, id), eq(jobs.deliveryTruckId, id), isOnEitherCrew(id)),
            ),
          ),
      ),
  };
}
