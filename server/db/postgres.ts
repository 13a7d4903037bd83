import { getTableName } from 'drizzle-orm';
import { Pool, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { CHANGE_CHANNEL } from '../changes/queries';
import type { Parts } from '../parts';
import { rememberSessions } from '../sessions/rememberSessions';
import type { Database } from '../stores';
import { graphileRunner } from '../tasks/graphileRunner';
import { limitersBy } from '../throttle/limiters';
import { connectionTo, unreachable } from './connection';
import { createOrm } from './drizzle';
import { listenTo } from './listenTo';
import { migrateDatabase } from './migrate';
import { rateLimits } from './schema/accounts';
import { storesOn } from './storesOn';
import { createTransactionRunner } from './transactions';

/** Connects and migrates. The task queue lives in the same database, so it comes along. */
export async function openPostgres(
  url: string,
  log: Logger,
): Promise<Pick<Parts, 'database' | 'tasks'>> {
  // The pool replaces a broken connection by itself; unheard, the error would end the process.
  const lost = (err: Error) => log.warn({ err }, 'A database connection was lost');
  const openPool = (config?: PoolConfig) =>
    new Pool({ ...connectionTo(url), ...config })
      .on('error', lost)
      .on('connect', (client) => client.on('error', lost));
  const pool = openPool({ pipeline: true });

  await pool.query('select 1').catch((error: unknown) => {
    throw unreachable(url, error);
  });
  await migrateDatabase(pool, log);
  const notices = await listenTo(url, CHANGE_CHANNEL, log);

  const database: Database = {
    stores: storesOn(createOrm(pool)),
    transaction: createTransactionRunner(pool),
    onChange: notices.subscribe,
    limiter: limitersBy(
      ({ points, duration }) =>
        new RateLimiterPostgres({
          points,
          duration,
          storeClient: pool,
          storeType: 'pool',
          tableName: getTableName(rateLimits),
          tableCreated: true,
        }),
    ),
    async ping() {
      await pool.query('select 1');
    },
    async close() {
      await Promise.all([notices.close(), pool.end()]);
    },
  };
  return { database: rememberSessions(database), tasks: graphileRunner(openPool, log) };
}
