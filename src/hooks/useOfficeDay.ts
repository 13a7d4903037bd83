import { useEffect, useMemo, useRef } from 'react';
import { shiftDate } from '../../domain/calendar';
import { tripsOfAll } from '../../domain/schedule/trips';
import { concernsOf, DAYS_AHEAD } from '../../domain/today/concerns';
import { getLooseEnds } from '../services/today';
import { valueRead } from '../sync/reads/values';
import { useCachedRead } from './useRead';
import { useSchedule } from './useSchedule';
import { useUser } from './useSession';
import { useTimeOff } from './useTimeOff';
import { useWallClock } from './useToday';

const looseEndsRead = valueRead('looseEnds', ['job', 'estimate'], getLooseEnds);

/** The day's trips, and whatever needs this person now. */
export function useOfficeDay() {
  const { role } = useUser();
  const now = useWallClock();
  const schedule = useSchedule(shiftDate(now.date, -1), shiftDate(now.date, DAYS_AHEAD));
  const { data: looseEnds, refresh } = useCachedRead(looseEndsRead);
  const timeOff = useTimeOff().data ?? [];

  // Things fall overdue as time passes, with no change to announce it.
  const hour = now.time.slice(0, 2);
  const readAt = useRef(hour);
  useEffect(() => {
    if (readAt.current !== hour) void refresh();
    readAt.current = hour;
  }, [hour, refresh]);

  const trips = useMemo(() => {
    // The schedule's copy of a job wins, since it shows unsent edits too.
    const jobs = new Map(
      [...(looseEnds?.jobs ?? []), ...schedule.items].map((job) => [job.id, job]),
    );
    return tripsOfAll([...jobs.values()]);
  }, [looseEnds, schedule.items]);

  return {
    now,
    schedule,
    trips: trips.filter(({ date }) => date === now.date),
    timeOff,
    concerns: concernsOf(role, trips, now, timeOff),
    unanswered: looseEnds?.estimates ?? [],
    /** Until then it cannot be said that nothing is wrong. */
    isComplete: looseEnds !== undefined,
  };
}

export type OfficeDay = ReturnType<typeof useOfficeDay>;
