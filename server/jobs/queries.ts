import { and, asc, desc, eq, gte, inArray, lte, or, sql, type Column } from 'drizzle-orm';
import { first, given, keyset, ownRow, type Db } from '../db/drizzle';
import { crewHistory, inventories, jobs, timeline } from '../db/schema/jobs';
import { customers, estimates } from '../db/schema/sales';
import { onEitherCrew } from '../schedule/queries';
import { searchMatches } from '../search/conditions';
import { summarySelection, wholeJobSelection } from './selections';
import type { JobFilter, JobStore } from './store';

const dayInRange = (day: Column, { from, to }: JobFilter) =>
  and(
    given(from, (start) => gte(day, start)),
    given(to, (end) => lte(day, end)),
  );

export function jobQueries(db: Db): JobStore {
  const wholeJob = db
    .select(wholeJobSelection)
    .from(jobs)
    .innerJoin(customers, eq(customers.id, jobs.customerId))
    .innerJoin(estimates, eq(estimates.id, jobs.estimateId))
    .innerJoin(inventories, eq(inventories.jobId, jobs.id))
    .where(ownRow(jobs, sql.placeholder('companyId'), sql.placeholder('id')))
    .prepare('whole_job');

  return {
    async find(companyId, id) {
      const row = await first(wholeJob.execute({ companyId, id }));
      return row && { job: { ...row.job, quote: row.quote }, file: row.file };
    },

    async list(companyId, filter, { after, limit }) {
      const sortKey = [jobs.date, jobs.number];
      return db
        .select(summarySelection)
        .from(jobs)
        .innerJoin(customers, eq(customers.id, jobs.customerId))
        .where(
          and(
            eq(jobs.companyId, companyId),
            given(filter.status, (status) => eq(jobs.status, status)),
            or(
              dayInRange(jobs.date, filter),
              given(filter.crewId, () => dayInRange(jobs.deliveryDate, filter)),
            ),
            given(filter.customerId, (id) => eq(jobs.customerId, id)),
            given(filter.crewId, onEitherCrew),
            given(filter.ids, (ids) => inArray(jobs.id, ids)),
            await searchMatches(db, companyId, jobs.customerId, filter.search),
            keyset(sortKey, filter.from ? '>' : '<', after),
          ),
        )
        .orderBy(...sortKey.map(filter.from ? asc : desc))
        .limit(limit);
    },

    async add(job) {
      await db.insert(jobs).values(job);
    },

    async update(job) {
      await db
        .update(jobs)
        .set({ ...job, conflicts: undefined })
        .where(eq(jobs.id, job.id));
    },

    async setConflicts(id, conflicts) {
      await db.update(jobs).set({ conflicts }).where(eq(jobs.id, id));
    },

    async setInventory(jobId, listed) {
      await db
        .insert(inventories)
        .values({ jobId, listed })
        .onConflictDoUpdate({ target: inventories.jobId, set: { listed: sql`excluded.listed` } });
    },

    async addToTimeline(jobId, event) {
      await db.insert(timeline).values({ jobId, event });
    },

    async crewOf(id) {
      const { crewIds, deliveryCrewIds } = jobs;
      const [job] = await db.select({ crewIds, deliveryCrewIds }).from(jobs).where(eq(jobs.id, id));
      return job ?? { crewIds: [], deliveryCrewIds: [] };
    },

    async rememberCrew(jobId, userIds) {
      if (userIds.length === 0) return;
      await db
        .insert(crewHistory)
        .values(userIds.map((userId) => ({ jobId, userId })))
        .onConflictDoNothing();
    },

    async wasEverOnCrew(jobId, userId) {
      const onCrew = and(eq(crewHistory.jobId, jobId), eq(crewHistory.userId, userId));
      return (await db.$count(crewHistory, onCrew)) > 0;
    },
  };
}
