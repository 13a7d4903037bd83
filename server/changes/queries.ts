import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { first, type Db } from '../db/drizzle';
import { prepareSql } from '../db/prepared';
import { crewHistory, jobs } from '../db/schema/jobs';
import { changeCounters, changes } from '../db/schema/sync';
import type { ChangeStore } from './store';

export const CHANGE_CHANNEL = 'ladewell_changes';

export function changeQueries(db: Db): ChangeStore {
  const company = sql.placeholder('companyId');

  const counterOf = db
    .select()
    .from(changeCounters)
    .where(eq(changeCounters.companyId, company))
    .prepare('change_counter');

  const changesSince = db
    .select({
      kind: changes.kind,
      id: changes.id,
      counter: changes.counter,
      crewIds: sql<string[]>`coalesce(${jobs.crewIds}, '{}')`,
      deliveryCrewIds: sql<string[]>`coalesce(${jobs.deliveryCrewIds}, '{}')`,
      everCrewIds: sql<string[]>`array(
        select ${crewHistory.userId} from ${crewHistory} where ${crewHistory.jobId} = ${jobs.id})`,
    })
    .from(changes)
    .leftJoin(jobs, and(eq(changes.kind, 'job'), eq(jobs.id, changes.id)))
    .where(and(eq(changes.companyId, company), gt(changes.counter, sql.placeholder('counter'))))
    .orderBy(desc(changes.counter))
    .limit(sql.placeholder('limit'))
    .prepare('changes_since');

  const publishChanges = prepareSql(
    db,
    'publish_changes',
    sql`
      with raised as (
        insert into ${changeCounters} values (${company}, 1)
        on conflict (company_id) do update set counter = change_counters.counter + 1
        returning company_id, counter, pg_notify(${CHANGE_CHANNEL}, company_id::text)
      )
      insert into ${changes} (company_id, kind, id, counter)
      select company_id, kind, id, counter
      from raised, json_to_recordset(${sql.placeholder('records')}) as records (kind text, id uuid)
      on conflict (kind, id) do update set counter = excluded.counter`,
  );

  return {
    async publish(companyId, records) {
      await publishChanges.execute({ companyId, records: JSON.stringify(records) });
    },

    counter: async (companyId) => (await first(counterOf.execute({ companyId })))?.counter ?? 0,

    since: (companyId, counter, limit) => changesSince.execute({ companyId, counter, limit }),
  };
}
