import { useMemo, useSyncExternalStore } from 'react';
import { clockAtMinute, wallClock, type WallClock } from '../../domain/zones';
import { useTimeZone } from './useTimeZone';

function everyHalfMinute(listener: () => void): () => void {
  const timer = setInterval(listener, 30_000);
  return () => clearInterval(timer);
}

/** Today's date on the company's wall calendar. It turns over at midnight. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useSyncExternalStore(everyHalfMinute, () => wallClock(Date.now(), timeZone).date);
}

/** The company's date and time. It turns over every minute. */
export function useWallClock(): WallClock {
  const timeZone = useTimeZone();
  const minute = useSyncExternalStore(everyHalfMinute, () => Math.floor(Date.now() / 60_000));
  return useMemo(() => clockAtMinute(minute, timeZone), [minute, timeZone]);
}
