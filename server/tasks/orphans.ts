import type { Pool, PoolClient } from 'pg';

// Left alone, the queue keeps a killed process's tasks locked for four hours. So each process holds
// a lock in its workers' name, which PostgreSQL frees the moment that the process is gone.

export const acquireWorkerLock = (client: PoolClient, workerPoolId: string) =>
  client.query('select pg_advisory_lock(hashtextextended($1, 0))', [workerPoolId]);

export const freeOrphans = (pool: Pool) =>
  pool.query(`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_at < now() - interval '2 seconds'
      and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`);
