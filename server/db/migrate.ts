import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { migrateTaskQueue } from '../tasks/graphileRunner';

/** Under a lock, so that processes which start together take turns. */
export async function migrateDatabase(pool: Pool, log: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('ladewell migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: 'server/db/migrations' });
    await migrateTaskQueue(pool, log);
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}
