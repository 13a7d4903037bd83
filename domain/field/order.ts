import type { Stamp } from './entry';

/** The order received, except that each device's entries take their places in its own sequence. */
export function inFoldOrder<Stamped extends Stamp>(received: readonly Stamped[]): Stamped[] {
  const byDevice = new Map<string, Stamped[]>();
  for (const entry of received) {
    const own = byDevice.get(entry.deviceId);
    if (own) own.push(entry);
    else byDevice.set(entry.deviceId, [entry]);
  }
  for (const own of byDevice.values()) own.sort((a, b) => a.seq - b.seq).reverse();
  return received.map((place) => byDevice.get(place.deviceId)?.pop() ?? place);
}

/** The log with the entries that it does not hold yet added last. Repeats are ignored. */
export function appendNew<Stamped extends Stamp>(
  log: readonly Stamped[],
  arriving: readonly Stamped[],
): Stamped[] {
  const known = new Set(log.map((entry) => entry.id));
  return [...log, ...arriving.filter(({ id }) => !known.has(id) && known.add(id))];
}
