import { sql } from 'drizzle-orm';
import type { Db } from '../db/drizzle';
import type { TaskStore } from './store';

export const taskQueries = (db: Db): TaskStore => ({
  async add(name, recordId) {
    const payload = JSON.stringify({ recordId, failures: 0 });
    const key = `${name} ${recordId}`;
    await db.execute(
      sql`select graphile_worker.add_job(${name}, ${payload}::json, job_key := ${key})`,
    );
  },
});
