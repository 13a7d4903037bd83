import { getTableName, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { CHANGE_CHANNEL } from '../changes/queries';
import type { Parts } from '../parts';
import { rememberSessions } from '../sessions/rememberSessions';
import type { Database, Transaction } from '../stores';
import { graphileRunner } from '../tasks/graphileRunner';
import { limitersBy } from '../throttle/limiters';
import { connectionTo, unreachable } from './connection';
import type { Db } from './drizzle';
import { listenTo } from './listenTo';
import { migrateDatabase } from './migrate';
import { rateLimits } from './schema/accounts';
import { storesOn } from './storesOn';

/** Connects and migrates. The task queue lives in the same database, so it comes along. */
export async function openPostgres(
  url: string,
  log: Logger,
): Promise<Pick<Parts, 'database' | 'tasks'>> {
  // The pool replaces a broken connection by itself; unheard, the error would end the process.
  const lost = (err: Error) => log.warn({ err }, 'A database connection was lost');
  const openPool = () =>
    new Pool(connectionTo(url))
      .on('error', lost)
      .on('connect', (client) => client.on('error', lost));
  const pool = openPool();

  await pool.query('select 1').catch((error: unknown) => {
    throw unreachable(url, error);
  });
  await migrateDatabase(pool, log);
  const notices = await listenTo(url, CHANGE_CHANNEL, log);

  const database: Database = {
    stores: storesOn(orm(pool)),
    transaction: transactionsOn(pool),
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

const orm = (client: Pool | PoolClient): Db => drizzle({ client, casing: 'snake_case' });

function transactionsOn(pool: Pool): Database['transaction'] {
  // Stores are kept for each connection, so that their statements are prepared only once.
  const kept = new WeakMap<PoolClient, { db: Db; stores: Transaction }>();
  const bind = (client: PoolClient) => {
    const db = orm(client);
    const lock = async (name: string) => {
      await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
    };
    const bound = { db, stores: { ...storesOn(db), lock } };
    kept.set(client, bound);
    return bound;
  };

  return async (work) => {
    const client = await pool.connect();
    try {
      const { db, stores } = kept.get(client) ?? bind(client);
      return await db.transaction(() => work(stores));
    } finally {
      client.release();
    }
  };
}
