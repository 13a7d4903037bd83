import {
  and,
  between,
  count,
  desc,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  lt,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Period } from '../../domain/reports/report';
import type { Db } from '../db/drizzle';
import { jobs } from '../db/schema/jobs';
import { customers, estimates } from '../db/schema/sales';
import type { ReportStore } from './store';

const countOf = (condition: SQL) => sql`count(*) filter (where ${condition})`.mapWith(Number);
const valueOf = (condition: SQL) =>
  sql`coalesce(sum(${estimates.total}) filter (where ${condition}), 0)`.mapWith(estimates.total);

const answeredIn = (companyId: string, { from, to }: Period, timeZone: string) =>
  and(
    eq(estimates.companyId, companyId),
    gte(estimates.answeredAt, sql`${from}::timestamp at time zone ${timeZone}`),
    lt(estimates.answeredAt, sql`(${to}::date + 1)::timestamp at time zone ${timeZone}`),
  );

const deliveredIn = (companyId: string, { from, to }: Period) =>
  and(eq(jobs.companyId, companyId), eq(jobs.status, 'delivered'), between(jobs.date, from, to));

const accepted = eq(estimates.status, 'accepted');
const damaged = gt(jobs.newDamageCount, 0);

export const reportQueries = (db: Db): ReportStore => ({
  bookings: (companyId, period, timeZone) =>
    db
      .select({
        date: sql<string>`(${estimates.answeredAt} at time zone ${timeZone})::date`,
        jobs: count(),
        value: valueOf(sql`true`),
        cancelledValue: valueOf(isNotNull(jobs.estimateId)),
      })
      .from(estimates)
      .leftJoin(
        jobs,
        and(
          eq(jobs.estimateId, estimates.id),
          eq(jobs.companyId, companyId),
          eq(jobs.status, 'cancelled'),
        ),
      )
      .where(and(accepted, answeredIn(companyId, period, timeZone)))
      .groupBy(sql`1`),

  answers: (companyId, period, timeZone) =>
    db
      .select({
        id: estimates.createdBy,
        accepted: countOf(accepted),
        declined: countOf(eq(estimates.status, 'declined')),
        value: valueOf(accepted),
      })
      .from(estimates)
      .where(
        and(
          inArray(estimates.status, ['accepted', 'declined']),
          answeredIn(companyId, period, timeZone),
        ),
      )
      .groupBy(estimates.createdBy),

  hours: (companyId, period) =>
    db
      .select({
        date: jobs.date,
        jobs: count(),
        estimated: sql`sum(${jobs.hours})`.mapWith(Number),
        actual: sql`sum(${jobs.actualHours})`.mapWith(Number),
      })
      .from(jobs)
      .where(and(deliveredIn(companyId, period), isNotNull(jobs.actualHours)))
      .groupBy(jobs.date),

  async trips(companyId, { from, to }) {
    const daysOf = (truck: SQL, day: SQL) => sql`
      select ${truck} as id, ${day} as day, count(*) as trips, sum(total_cu_ft) as cu_ft
      from ${jobs}
      where company_id = ${companyId} and status <> 'cancelled'
        and ${truck} is not null and ${day} between ${from} and ${to}
      group by 1, 2`;
    const { rows } = await db.execute<{
      id: string;
      trips: number;
      daysOut: number;
      cuFt: number;
    }>(sql`
      select id, sum(trips)::int as trips, count(distinct day)::int as "daysOut",
        sum(cu_ft)::float8 as "cuFt"
      from (${daysOf(sql`truck_id`, sql`date`)}
        union all ${daysOf(sql`delivery_truck_id`, sql`delivery_date`)}) as days
      group by id`);
    return rows;
  },

  async deliveries(companyId, period) {
    const [counts = { delivered: 0, damaged: 0 }] = await db
      .select({ delivered: count(), damaged: countOf(damaged) })
      .from(jobs)
      .where(deliveredIn(companyId, period));
    return counts;
  },

  damagedJobs: (companyId, period, limit) =>
    db
      .select({
        id: jobs.id,
        number: jobs.number,
        date: jobs.date,
        customerName: customers.name,
        newDamageCount: jobs.newDamageCount,
      })
      .from(jobs)
      .innerJoin(customers, eq(customers.id, jobs.customerId))
      .where(and(deliveredIn(companyId, period), damaged))
      .orderBy(desc(jobs.date), desc(jobs.number))
      .limit(limit),
});
