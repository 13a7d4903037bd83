import type { Clock } from '../environment';

const AT_ONCE = 4;
const THEN_EVERY_MS = 3_000;

/** Runs `work` at once for the first few calls, and then only now and again while calls keep coming. */
export function paced(clock: Clock, work: () => void): () => void {
  let spent = 0;
  let isOwed = false;

  function earnOne(): void {
    if (--spent > 0) clock.after(THEN_EVERY_MS, earnOne);
    if (isOwed) call();
  }

  function call(): void {
    isOwed = spent === AT_ONCE;
    if (isOwed) return;
    if (spent++ === 0) clock.after(THEN_EVERY_MS, earnOne);
    work();
  }

  return call;
}
