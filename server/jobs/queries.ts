import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { first, ownRow, type Db } from '../db/drizzle';
import { createColumnPlaceholders } from '../db/prepared';
import { entries } from '../db/schema/field';
import { crewHistory, inventories, jobs, timeline } from '../db/schema/jobs';
import { customers, estimates } from '../db/schema/sales';
import { createJobListQuery } from './listQuery';
import { selectDelta, wholeJobSelection } from './selections';
import type { JobStore } from './store';

const { conflicts: _conflicts, ...UPDATABLE_COLUMNS } = getTableColumns(jobs);

const isRequestedJob = ownRow(jobs, sql.placeholder('companyId'), sql.placeholder('id'));

/** Zero if there is no `lastEntryId`, and null if the job has no such entry. */
const baselinePosition = sql`(case when ${sql.placeholder('lastEntryId')}::uuid is null then 0 else (
  select ${entries.position} from ${entries}
  where ${entries.jobId} = ${jobs.id} and ${entries.id} = ${sql.placeholder('lastEntryId')}) end)`;

export function jobQueries(db: Db): JobStore {
  const wholeJob = db
    .select(wholeJobSelection)
    .from(jobs)
    .innerJoin(customers, eq(customers.id, jobs.customerId))
    .innerJoin(estimates, eq(estimates.id, jobs.estimateId))
    .innerJoin(inventories, eq(inventories.jobId, jobs.id))
    .where(isRequestedJob)
    .prepare('whole_job');

  const jobDelta = db
    .select({ delta: selectDelta(baselinePosition) })
    .from(jobs)
    .innerJoin(customers, eq(customers.id, jobs.customerId))
    .innerJoin(estimates, eq(estimates.id, jobs.estimateId))
    .where(
      and(
        isRequestedJob,
        eq(jobs.version, sql.placeholder('knownVersion')),
        isNotNull(baselinePosition),
      ),
    )
    .prepare('job_delta');

  const updateJob = db
    .update(jobs)
    .set(createColumnPlaceholders(UPDATABLE_COLUMNS))
    .where(eq(jobs.id, sql.placeholder('id')))
    .prepare('update_job');

  const updateConflicts = db
    .update(jobs)
    .set(createColumnPlaceholders({ conflicts: jobs.conflicts }))
    .where(eq(jobs.id, sql.placeholder('id')))
    .prepare('update_conflicts');

  const insertEvent = db
    .insert(timeline)
    .values(createColumnPlaceholders({ jobId: timeline.jobId, event: timeline.event }))
    .prepare('insert_timeline_event');

  const findCrewHistory = db
    .select()
    .from(crewHistory)
    .where(
      and(
        eq(crewHistory.jobId, sql.placeholder('jobId')),
        eq(crewHistory.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('find_crew_history');

  return {
    find: (companyId, id) => first(wholeJob.execute({ companyId, id })),

    async findDelta(companyId, id, { knownVersion, lastEntryId = null }) {
      if (knownVersion === undefined) return undefined;
      return (await first(jobDelta.execute({ companyId, id, knownVersion, lastEntryId })))?.delta;
    },

    list: createJobListQuery(db),

    async add(job) {
      await db.insert(jobs).values(job);
    },

    async update(job) {
      await updateJob.execute(job);
    },

    async setConflicts(id, conflicts) {
      await updateConflicts.execute({ id, conflicts });
    },

    async setInventory(jobId, listed) {
      await db
        .insert(inventories)
        .values({ jobId, listed })
        .onConflictDoUpdate({ target: inventories.jobId, set: { listed: sql`excluded.listed` } });
    },

    async addToTimeline(jobId, event) {
      await insertEvent.execute({ jobId, event });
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
      return (await findCrewHistory.execute({ jobId, userId })).length > 0;
    },
  };
}
