import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Limit } from './limits';

export type Limiters = (limit: Limit) => RateLimiterAbstract;

/** Makes each limit's limiter on first use, and keeps it. */
export function limitersBy(make: Limiters): Limiters {
  const made = new Map<Limit, RateLimiterAbstract>();
  return (limit) => {
    const limiter = made.get(limit) ?? make(limit);
    made.set(limit, limiter);
    return limiter;
  };
}
