import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { z } from 'zod';
import { SAFEGUARDS } from './safeguards';
import { startWorker } from './startWorker';

const USAGE =
  'Usage: npm run soak -- [count] [--postgres count] [--seed n] [--workers n] [--safeguards [--only pattern]]';
/** The in-memory store scans whole tables, so each batch gets a new one. */
const BATCH = 25;
const SHARE_ON_POSTGRES = 0.02;

function readOptions() {
  const text = { type: 'string' };
  const { values, positionals } = parseArgs({
    strict: false,
    options: {
      postgres: text,
      seed: text,
      workers: text,
      only: text,
      safeguards: { type: 'boolean' },
    },
  });
  const whole = z.coerce.number().int().min(0);
  return z
    .strictObject({
      count: whole.min(1).default(10_000),
      postgres: whole.optional(),
      seed: whole.default(randomInt(1_000_000)),
      workers: whole.min(1).default(availableParallelism()),
      safeguards: z.boolean().optional(),
      only: z.string().default(''),
    })
    .safeParse({ ...values, count: positionals[0] }).data;
}

const batchesOf = (store, count, seed) =>
  Array.from({ length: Math.ceil(count / BATCH) }, (_, index) => ({
    store,
    seed: seed + index,
    count: Math.min(BATCH, count - index * BATCH),
  }));

function report({ check, stack, history }, { store, seed, count }) {
  console.error(`\nBroken: ${check}\n${stack ?? ''}`);
  for (const step of history?.steps ?? []) console.error(JSON.stringify(step));
  const postgres = store === 'postgres' ? count : 0;
  console.error(`Again: npm run soak -- ${count} --seed ${seed} --postgres ${postgres}`);
  process.exitCode = 1;
}

async function soak({ count, seed, workers, postgres = Math.ceil(count * SHARE_ON_POSTGRES) }) {
  const onPostgres = batchesOf('postgres', Math.min(count, postgres), seed);
  const batches = [
    ...onPostgres,
    ...batchesOf('memory', count - postgres, seed + onPostgres.length),
  ];
  const totals = { histories: 0, 'on PostgreSQL': 0, 'server kills': 0 };

  async function keepPlaying() {
    const worker = await startWorker();
    for (let batch; !process.exitCode && (batch = batches.shift());) {
      const { played, ends, kills, failure } = await worker.play(batch);
      if (failure) report(failure, batch);
      totals.histories += played;
      totals['on PostgreSQL'] += batch.store === 'postgres' ? played : 0;
      totals['server kills'] += kills;
      for (const [end, jobs] of Object.entries(ends)) {
        totals[`jobs: ${end}`] = (totals[`jobs: ${end}`] ?? 0) + jobs;
      }
      console.log(`${totals.histories} of ${count}, ${Math.round(process.uptime())} s`);
    }
    await worker.stop();
  }

  console.log(`Seed ${seed}`);
  await Promise.all(Array.from({ length: Math.min(workers, batches.length) }, keepPlaying));
  console.table(totals);
}

/** Plays up to `count` histories without each safeguard, until a check notices. */
async function trySafeguards({ count, seed, workers, only }) {
  async function tryWithout(safeguard) {
    const worker = await startWorker(safeguard);
    let historyCount = 0;
    let failure = null;
    for (const batch of batchesOf('memory', count, seed)) {
      const outcome = await worker.play({ ...batch, shrinks: false });
      historyCount += outcome.played;
      failure = outcome.failure;
      // A crash is a fault of the trial, and does not show that a check works.
      if (failure?.check === 'nothing crashes') report(failure, batch);
      if (failure) break;
    }
    await worker.stop();
    if (!failure) process.exitCode = 1;
    console.log(`| ${safeguard.name} | ${failure?.check ?? 'NOT NOTICED'} | ${historyCount} |`);
  }

  console.log(`Seed ${seed}\n| Switched off | Check that fails | Histories |`);
  const inTurn = pLimit(workers);
  const selected = SAFEGUARDS.filter(({ name }) => new RegExp(only, 'i').test(name));
  await Promise.all(selected.map((safeguard) => inTurn(tryWithout, safeguard)));
}

const options = readOptions();
if (options) {
  void (options.safeguards ? trySafeguards(options) : soak(options));
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
