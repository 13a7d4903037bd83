import { sql } from 'drizzle-orm';
import type { Db } from '../db/drizzle';
import { entries } from '../db/schema/field';
import type { EntryStore } from './store';

export const entryQueries = (db: Db): EntryStore => ({
  async append(jobId, filed) {
    await db.execute(sql`
      insert into ${entries} (job_id, id, entry)
      select ${jobId}, (entry ->> 'id')::uuid, entry
      from json_array_elements(${JSON.stringify(filed)}) with ordinality as batch (entry, place)
      order by place
      on conflict (job_id, id) do update set entry = excluded.entry, position = excluded.position`);
  },
});
