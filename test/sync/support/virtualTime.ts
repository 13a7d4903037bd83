import { setImmediate } from 'node:timers/promises';

const STEP_MS = 250;

/**
 * Time that passes only when told to, so that an hour of backoff takes no time at all. `settle`
 * lets whatever a timer started run on before the next one fires.
 */
export function virtualTime(settle = setImmediate) {
  const timers = new Set();
  let now = Date.now();

  function earliest() {
    let first;
    for (const timer of timers) if (!first || timer.at < first.at) first = timer;
    return first;
  }

  const time = {
    now: () => now,

    /** Time stands still until a promise that `run` returns has settled. */
    after(ms, run) {
      const timer = { at: now + Math.ceil(ms), run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    async pass(ms) {
      const end = now + ms;
      await settle();
      for (let next = earliest(); next?.at <= end; next = earliest()) {
        timers.delete(next);
        now = next.at;
        await next.run();
        await settle();
      }
      now = end;
    },

    /** False if the condition still fails after `limitMs`. */
    async reaches(condition, limitMs = 10 * 60_000) {
      const end = now + limitMs;
      await settle();
      while (!condition() && now < end) await time.pass(STEP_MS);
      return Boolean(condition());
    },

    async until(condition) {
      if (!(await time.reaches(condition))) throw new Error(`It never came true: ${condition}`);
    },

    /** Lets time pass for as long as a promise needs. */
    async during(promise) {
      let settled = false;
      void Promise.allSettled([promise]).then(() => (settled = true));
      await time.until(() => settled);
      return promise;
    },
  };
  return time;
}
