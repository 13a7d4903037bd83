import type { Pool, PoolClient } from 'pg';
import type { ChangeStore } from '../changes/store';
import type { Database, Transaction } from '../stores';
import { createOrm } from './drizzle';
import { storesOn } from './storesOn';

const ADVISORY_LOCK = {
  name: 'advisory_lock',
  text: 'select pg_advisory_xact_lock(hashtextextended($1, 0))',
};

// Cached per connection, so that each statement is built only once.
const storesByClient = new WeakMap<PoolClient, Transaction>();

function getStores(client: PoolClient): Transaction {
  const stores = storesByClient.get(client) ?? {
    ...storesOn(createOrm(client)),
    async lock(name: string) {
      await client.query({ ...ADVISORY_LOCK, values: [name] });
    },
  };
  storesByClient.set(client, stores);
  return stores;
}

/**
 * `pool` must be in pipeline mode. `changes.publish` locks the company's counter until the commit,
 * so it is deferred and sent together with COMMIT. Otherwise every write in a company would hold
 * that lock for a round trip, and a busy process would serialize them all behind its event loop.
 */
export const createTransactionRunner =
  (pool: Pool): Database['transaction'] =>
  async (work) => {
    const client = await pool.connect();
    const stores = getStores(client);
    const deferredCalls: Parameters<ChangeStore['publish']>[] = [];
    const publish: ChangeStore['publish'] = async (...args) => void deferredCalls.push(args);
    try {
      // BEGIN fails only with its connection, and then so does every statement behind it.
      const [, result] = await Promise.all([
        client.query('begin'),
        work({ ...stores, changes: { ...stores.changes, publish } }),
      ]);
      const publications = deferredCalls.map((args) => stores.changes.publish(...args));
      await Promise.all([...publications, client.query('commit')]);
      return result;
    } catch (error) {
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  };
