import { hash } from 'node:crypto';
import pLimit from 'p-limit';
import { RateLimiterRes } from 'rate-limiter-flexible';
import { TooManyTries } from '../errors';
import type { Database } from '../stores';
import { LIMITS_ON, type Limit } from './limits';

type Act = keyof typeof LIMITS_ON;
type Traits = Partial<Record<Limit['by'][number], string>>;
type Actor<Of extends Act> = Traits & Record<(typeof LIMITS_ON)[Of][number]['by'][number], string>;

const countersOf = (database: Database, act: Act, actor: Traits) =>
  LIMITS_ON[act].map((limit: Limit) => ({
    by: limit.by,
    limiter: database.limiter(limit),
    key: hash('sha256', JSON.stringify([act, limit.by, limit.by.map((trait) => actor[trait])])),
  }));

/** Counts one try, or refuses it. Gives a function that takes the try back. Never in a transaction. */
export async function throttle<Of extends Act>(database: Database, act: Of, actor: Actor<Of>) {
  const counters = countersOf(database, act, actor);
  for (const { limiter, key } of counters) {
    await limiter.consume(key).catch((reason: unknown) => {
      throw reason instanceof RateLimiterRes ? new TooManyTries(reason.msBeforeNext) : reason;
    });
  }
  return () => Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
}

// A guess counts until it proves right, so a burst of right ones must not all be counted at once.
const fewAtATime = pLimit(4);

/** Lets `check` judge a secret. Only a check that fails counts against the limits. */
export const limitGuesses = <Result>(
  database: Database,
  act: 'passwordGuess' | 'codeGuess',
  guesser: { email: string; network: string },
  check: () => Promise<Result>,
): Promise<Result> =>
  fewAtATime(async () => {
    const takeBack = await throttle(database, act, guesser);
    const result = await check();
    await takeBack();
    return result;
  });

/** For someone who has proved the address theirs: the network's own count stands. */
export async function forgivePasswordGuesses(database: Database, owner: Actor<'passwordGuess'>) {
  const own = countersOf(database, 'passwordGuess', owner).filter(({ by }) => by.includes('email'));
  await Promise.all(own.map(({ limiter, key }) => limiter.delete(key)));
}
