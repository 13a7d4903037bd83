import { and, count, desc, eq, getTableColumns, gte, inArray, sql } from 'drizzle-orm';
import { first, given, keyset, ownRow, wroteRow, type Db } from '../db/drizzle';
import { jobs } from '../db/schema/jobs';
import { customers, estimates } from '../db/schema/sales';
import { searchMatches } from '../search/conditions';
import type { EstimateStore } from './store';

export function estimateQueries(db: Db): EstimateStore {
  const select = () =>
    db
      .select({
        ...getTableColumns(estimates),
        customerName: customers.name,
        jobId: jobs.id,
        jobNumber: jobs.number,
      })
      .from(estimates)
      .innerJoin(customers, eq(customers.id, estimates.customerId))
      .leftJoin(jobs, eq(jobs.estimateId, estimates.id));

  return {
    find: (companyId, id) => first(select().where(ownRow(estimates, companyId, id))),

    list: async (companyId, filter, { after, limit }) =>
      select()
        .where(
          and(
            eq(estimates.companyId, companyId),
            given(filter.status, (status) => eq(estimates.status, status)),
            given(filter.customerId, (id) => eq(estimates.customerId, id)),
            await searchMatches(db, companyId, estimates.customerId, filter.search),
            keyset([estimates.createdAt, estimates.id], '<', after),
          ),
        )
        .orderBy(desc(estimates.createdAt), desc(estimates.id))
        .limit(limit),

    idsOfCustomer: (customerId) =>
      db
        .select({ estimateId: estimates.id, jobId: jobs.id })
        .from(estimates)
        .leftJoin(jobs, eq(jobs.estimateId, estimates.id))
        .where(eq(estimates.customerId, customerId)),

    async tally(companyId, statuses, answeredSince) {
      const [tally] = await db
        .select({
          count: count(),
          total: sql`coalesce(sum(${estimates.total}), 0)`.mapWith(estimates.total),
        })
        .from(estimates)
        .where(
          and(
            eq(estimates.companyId, companyId),
            inArray(estimates.status, statuses),
            given(answeredSince, ({ date, timeZone }) =>
              gte(estimates.answeredAt, sql`${date}::timestamp at time zone ${timeZone}`),
            ),
          ),
        );
      return tally ?? { count: 0, total: 0 };
    },

    add: (estimate) => wroteRow(db.insert(estimates).values(estimate).onConflictDoNothing()),

    async update(estimate) {
      await db.update(estimates).set(estimate).where(eq(estimates.id, estimate.id));
    },
  };
}
