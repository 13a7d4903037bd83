import { sql } from 'drizzle-orm';
import type { Db } from '../db/drizzle';
import { prepareSql } from '../db/prepared';
import { entries } from '../db/schema/field';
import type { EntryStore } from './store';

export function entryQueries(db: Db): EntryStore {
  const appendEntries = prepareSql(
    db,
    'append_entries',
    sql`
      insert into ${entries} (job_id, id, entry)
      select ${sql.placeholder('jobId')}, (entry ->> 'id')::uuid, entry
      from json_array_elements(${sql.placeholder('batch')}) with ordinality as batch (entry, ordinal)
      order by ordinal
      on conflict (job_id, id) do update set entry = excluded.entry, position = excluded.position`,
  );

  return {
    async append(jobId, batch) {
      await appendEntries.execute({ jobId, batch: JSON.stringify(batch) });
    },
  };
}
