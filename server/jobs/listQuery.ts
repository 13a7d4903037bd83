import { and, asc, desc, eq, gte, lte, or, sql, type Column } from 'drizzle-orm';
import type { JobSummary } from '../../domain/jobs/job';
import { given, keyset, type Db } from '../db/drizzle';
import { prepareByFilters, type Placeholders } from '../db/prepared';
import { jobs } from '../db/schema/jobs';
import { isOnEitherCrew } from '../schedule/queries';
import { buildCustomerCondition } from '../search/conditions';
import { selectSummaries, unwrapSummaries } from './selections';
import type { JobFilter, JobStore } from './store';

type ListParams = Omit<JobFilter, 'search'> & {
  companyId: string;
  jobNumber?: number;
  afterDate?: string;
  afterNumber?: number;
};

const SORT_KEY = [jobs.date, jobs.number];

function buildFilter(params: ListParams | Placeholders<ListParams>) {
  const { from, to, crewId, afterDate, afterNumber } = params;
  const isInRange = (date: Column) =>
    and(
      given(from, (start) => gte(date, start)),
      given(to, (end) => lte(date, end)),
    );

  return and(
    eq(jobs.companyId, params.companyId),
    given(params.status, (status) => eq(jobs.status, status)),
    or(
      isInRange(jobs.date),
      given(crewId, () => isInRange(jobs.deliveryDate)),
    ),
    given(params.customerId, (customerId) => eq(jobs.customerId, customerId)),
    given(params.jobNumber, (jobNumber) => eq(jobs.number, jobNumber)),
    given(crewId, isOnEitherCrew),
    given(params.ids, (ids) => sql`${jobs.id} = any(${sql.param(ids)})`),
    given(afterDate, () => keyset(SORT_KEY, from ? '>' : '<', [afterDate, afterNumber])),
  );
}

const buildOrder = ({ from }: { from?: unknown }) => SORT_KEY.map(from ? asc : desc);

export function createJobListQuery(db: Db): JobStore['list'] {
  const selectPage = prepareByFilters((placeholders: Placeholders<ListParams>, limit) => {
    const sortedJobs = selectSummaries(db)
      .where(buildFilter(placeholders))
      .orderBy(...buildOrder(placeholders));
    // Drizzle's limit() sends a parameter, which makes PostgreSQL plan every execution again.
    const page = sql`(${sortedJobs} limit ${sql`${limit}`.inlineParams()}) as page`;
    return db.select({ summary: sql<JobSummary>`summary` }).from(page);
  });

  return async (companyId, { search, ...filter }, { after, limit }) => {
    const params = {
      ...filter,
      companyId,
      jobNumber: search?.jobNumber,
      afterDate: after?.[0],
      afterNumber: after?.[1],
    };
    if (!search?.customer) return unwrapSummaries(selectPage(params, limit));

    const hasCustomer = await buildCustomerCondition(
      db,
      companyId,
      jobs.customerId,
      search.customer,
    );
    if (!hasCustomer) return [];
    const matches = await db
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(buildFilter(params), hasCustomer))
      .orderBy(...buildOrder(params))
      .limit(limit);
    return unwrapSummaries(selectPage({ ...params, ids: matches.map(({ id }) => id) }, limit));
  };
}
