import type { Siblings } from './DeviceStorage';

/** Named locks within one running copy of the app. */
export function createLocalLocks(): Siblings['exclusively'] {
  const lastTurns = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = Promise.allSettled([lastTurns.get(name)]).then(() => work());
    lastTurns.set(name, turn);
    return turn;
  };
}
