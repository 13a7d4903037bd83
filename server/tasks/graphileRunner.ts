import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type Task,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { TaskRunner } from './TaskRunner';

const LONGEST_WAIT_S = 5 * 60;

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

export function graphileRunner(pgPool: Pool, log: Logger): TaskRunner {
  let runner: Runner | undefined;
  return {
    async start({ queued, hourly }) {
      const retried = Object.entries(queued).map(
        ([name, handle]) => [name, untilDone(name, handle, log)] as const,
      );
      runner = await run({
        pgPool,
        logger: troubleOnly(log),
        concurrency: 3,
        noHandleSignals: true,
        taskList: { ...Object.fromEntries(retried), ...hourly },
        parsedCronItems: parseCronItems(
          Object.keys(hourly).map((task) => ({
            task,
            match: '17 * * * *',
            options: { maxAttempts: 3, backfillPeriod: 0 },
          })),
        ),
      });
    },
    async stop() {
      await runner?.stop();
    },
  };
}
