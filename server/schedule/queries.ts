import { and, arrayContains, between, eq, inArray, or, sql } from 'drizzle-orm';
import { JOB_STATUSES, jobAllows } from '../../domain/jobs/states';
import type { Db } from '../db/drizzle';
import { jobs } from '../db/schema/jobs';
import { customers } from '../db/schema/sales';
import { summarySelection } from '../jobs/selections';
import type { ScheduleStore } from './store';

const OPEN = JOB_STATUSES.filter((status) => jobAllows(status, 'planDelivery'));

export const onEitherCrew = (userId: string) =>
  or(arrayContains(jobs.crewIds, [userId]), arrayContains(jobs.deliveryCrewIds, [userId]));

const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];
const inRange = and(
  eq(jobs.companyId, sql.placeholder('companyId')),
  or(between(jobs.date, from, to), between(jobs.deliveryDate, from, to)),
);

export function scheduleQueries(db: Db): ScheduleStore {
  const summaries = () =>
    db
      .select(summarySelection)
      .from(jobs)
      .innerJoin(customers, eq(customers.id, jobs.customerId))
      .orderBy(jobs.date, jobs.number);
  const jobsInRange = summaries().where(inRange).prepare('schedule_jobs');
  const slotsInRange = db.select().from(jobs).where(inRange).prepare('schedule_slots');

  return {
    jobs: (companyId, range) => jobsInRange.execute({ companyId, ...range }),
    slots: (companyId, range) => slotsInRange.execute({ companyId, ...range }),
    openJobsWith: (companyId, id) =>
      summaries().where(
        and(
          eq(jobs.companyId, companyId),
          inArray(jobs.status, OPEN),
          or(eq(jobs.truckId, id), eq(jobs.deliveryTruckId, id), onEitherCrew(id)),
        ),
      ),
  };
}
