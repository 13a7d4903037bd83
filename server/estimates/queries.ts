import { and, count, desc, eq, getTableColumns, gte, inArray, sql } from 'drizzle-orm';
import { first, given, keyset, wroteRow, type Db } from '../db/drizzle';
import { selectAsJson } from '../db/jsonRows';
import { jobs } from '../db/schema/jobs';
import { customers, estimates } from '../db/schema/sales';
import { buildCustomerCondition } from '../search/conditions';
import type { EstimateStore } from './store';

const SORT_KEY = [estimates.createdAt, estimates.id];

const estimateJson = selectAsJson({
  ...getTableColumns(estimates),
  customerName: customers.name,
  jobId: sql<string | null>`${jobs.id}`,
  jobNumber: sql<number | null>`${jobs.number}`,
});

export function estimateQueries(db: Db): EstimateStore {
  const estimatesByIds = db
    .select({ estimate: estimateJson })
    .from(estimates)
    .innerJoin(customers, eq(customers.id, estimates.customerId))
    .leftJoin(jobs, eq(jobs.estimateId, estimates.id))
    .where(
      and(
        eq(estimates.companyId, sql.placeholder('companyId')),
        sql`${estimates.id} = any(${sql.placeholder('ids')})`,
      ),
    )
    .orderBy(...SORT_KEY.map(desc))
    .prepare('estimates_by_ids');

  async function findByIds(companyId: string, ids: string[]) {
    return (await estimatesByIds.execute({ companyId, ids })).map((row) => row.estimate);
  }

  const selectIdByJobNumber = (companyId: string, jobNumber: number) =>
    db
      .select({ id: jobs.estimateId })
      .from(jobs)
      .where(and(eq(jobs.companyId, companyId), eq(jobs.number, jobNumber)));

  return {
    find: (companyId, id) => first(findByIds(companyId, [id])),

    async list(companyId, { search, ...filter }, { after, limit }) {
      const hasCustomer =
        search?.customer &&
        (await buildCustomerCondition(db, companyId, estimates.customerId, search.customer));
      if (hasCustomer === null) return [];
      const matches = await db
        .select({ id: estimates.id })
        .from(estimates)
        .where(
          and(
            eq(estimates.companyId, companyId),
            given(filter.status, (status) => eq(estimates.status, status)),
            given(filter.customerId, (id) => eq(estimates.customerId, id)),
            given(search?.jobNumber, (number) =>
              inArray(estimates.id, selectIdByJobNumber(companyId, number)),
            ),
            hasCustomer,
            keyset(SORT_KEY, '<', after),
          ),
        )
        .orderBy(...SORT_KEY.map(desc))
        .limit(limit);
      return findByIds(
        companyId,
        matches.map(({ id }) => id),
      );
    },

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
