import { and, asc, desc, eq, gte, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { JobSummary } from '../../domain/jobs/job';
import { given, keyset, type Db } from '../db/drizzle';
import { prepareByFilters, type Placeholders } from '../db/prepared';
import { jobs } from '../db/schema/jobs';
import { isOnEitherCrew } from '../schedule/queries';
import { searchMatches } from '../search/conditions';
import { selectSummaries, unwrapSummaries } from './selections';
import type { JobFilter, JobStore } from './store';

type ListParams = Omit<JobFilter, 'search'> & {
  companyId: string;
  afterDate?: string;
  afterNumber?: number;
};

const SORT_KEY = [jobs.date, jobs.number];

function buildListQuery(
  db: Db,
  params: ListParams | Placeholders<ListParams>,
  limit: number,
  searchCondition?: SQL,
) {
  const { from, to, crewId, afterDate, afterNumber } = params;
  const isInRange = (date: Column) =>
    and(
      given(from, (start) => gte(date, start)),
      given(to, (end) => lte(date, end)),
    );

  const sortedJobs = selectSummaries(db)
    .where(
      and(
        eq(jobs.companyId, params.companyId),
        given(params.status, (status) => eq(jobs.status, status)),
        or(
          isInRange(jobs.date),
          given(crewId, () => isInRange(jobs.deliveryDate)),
        ),
        given(params.customerId, (customerId) => eq(jobs.customerId, customerId)),
        given(crewId, isOnEitherCrew),
        given(params.ids, (ids) => sql`${jobs.id} = any(${sql.param(ids)})`),
        searchCondition,
        given(afterDate, () => keyset(SORT_KEY, from ? '>' : '<', [afterDate, afterNumber])),
      ),
    )
    .orderBy(...SORT_KEY.map(from ? asc : desc));

  // Drizzle's limit() sends a parameter, which makes PostgreSQL plan every execution again.
  const page = sql`(${sortedJobs} limit ${sql`${limit}`.inlineParams()}) as page`;
  return db.select({ summary: sql<JobSummary>`summary` }).from(page);
}

export function createJobListQuery(db: Db): JobStore['list'] {
  const executePrepared = prepareByFilters((placeholders: Placeholders<ListParams>, limit) =>
    buildListQuery(db, placeholders, limit),
  );

  return async (companyId, { search, ...filter }, { after, limit }) => {
    const params = { ...filter, companyId, afterDate: after?.[0], afterNumber: after?.[1] };
    if (!search) return unwrapSummaries(executePrepared(params, limit));

    const searchCondition = await searchMatches(db, companyId, jobs.customerId, search);
    return unwrapSummaries(buildListQuery(db, params, limit, searchCondition));
  };
}
