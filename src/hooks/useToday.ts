import { useSyncExternalStore } from 'react';
import { wallClock } from '../../domain/zones';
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
