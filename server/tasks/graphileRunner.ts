import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import { acquireWorkerLock, freeOrphans } from './orphans';
import type { TaskHandlers, TaskRunner } from './TaskRunner';

const LONGEST_WAIT_S = 5 * 60;
const ROUND_MS = 3_000;

const payloadSchema = z.object({ recordId: z.string(), failures: z.number() });

const troubleOnly = (log: Logger) =>
  new WorkerLogger(() => (level, _message, meta) => {
    if (level === 'error') log.error({ err: meta?.error }, 'The task queue met an error');
  });

export const migrateTaskQueue = (pgPool: Pool, log: Logger): Promise<void> =>
  runMigrations({ pgPool, logger: troubleOnly(log) });

// The queue's own retries wait for hours and then give up. Ours stay frequent and never end.
const untilDone =
  (name: string, handle: (recordId: string) => Promise<void>, log: Logger): Task =>
  async (payload, { addJob, job }) => {
    const { recordId, failures } = payloadSchema.parse(payload);
    try {
      await handle(recordId);
    } catch (err) {
      log.warn({ err, task: name, recordId }, 'A task failed and will be tried again');
      const runAt = new Date(Date.now() + Math.min(2 ** failures, LONGEST_WAIT_S) * 1_000);
      await addJob(
        name,
        { recordId, failures: failures + 1 },
        { runAt, jobKey: job.key ?? undefined },
      );
    }
  };

function startWorkers(pgPool: Pool, { queued, hourly }: TaskHandlers, log: Logger) {
  const retried = Object.entries(queued).map(
    ([name, handle]) => [name, untilDone(name, handle, log)] as const,
  );
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client, workerPool }) => {
    // Runs after the queue's own LISTEN. It only fails on a broken connection, which is reopened.
    client.once('drain', () => void Promise.allSettled([acquireWorkerLock(client, workerPool.id)]));
  });
  return run({
    pgPool,
    events,
    logger: troubleOnly(log),
    concurrency: 3,
    noHandleSignals: true,
    // Without batching, a database error while a task's result is stored is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: { ...Object.fromEntries(retried), ...hourly },
    parsedCronItems: parseCronItems(
      Object.keys(hourly).map((task) => ({
        task,
        match: '17 * * * *',
        options: { maxAttempts: 3, backfillPeriod: 0 },
      })),
    ),
  });
}

/** The queue's workers give up when they lose the database, so they are started again until stopped. */
export function graphileRunner(openPool: () => Pool, log: Logger): TaskRunner {
  const stopping = new AbortController();
  const { signal } = stopping;
  const nextRound = () => pause(ROUND_MS, true, { signal }).catch(() => false);
  const warn = (err: unknown) => log.warn({ err }, 'The task queue lost the database');
  let running: Promise<void> | undefined;

  async function work(pool: Pool, handlers: TaskHandlers): Promise<void> {
    const workers = await startWorkers(pool, handlers, log);
    while (await Promise.race([workers.promise, nextRound()])) await freeOrphans(pool).catch(warn);
    if (signal.aborted) await workers.stop();
  }

  async function keepWorking(handlers: TaskHandlers): Promise<void> {
    do {
      const pool = openPool();
      await work(pool, handlers).catch(warn);
      await pool.end();
    } while (await nextRound());
  }

  return {
    async start(handlers) {
      running = keepWorking(handlers);
    },
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
