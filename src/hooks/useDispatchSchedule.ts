import { useMemo } from 'react';
import { shiftDate } from '../../domain/calendar';
import { REACH_DAYS } from '../../domain/schedule/conflicts';
import { Schedule } from '../../domain/schedule/Schedule';
import type { RecordResult } from './results';
import { useTeam, useTrucks } from './useCompany';
import { useSchedule } from './useSchedule';
import { useTimeOff } from './useTimeOff';
import { useTimeZone } from './useTimeZone';

/** All that it takes to judge the trips of these days, the neighbouring days' included. */
export function useDispatchSchedule(from: string, to = from): RecordResult<Schedule> {
  const jobs = useSchedule(shiftDate(from, -REACH_DAYS), shiftDate(to, REACH_DAYS));
  const trucks = useTrucks();
  const team = useTeam();
  const timeOff = useTimeOff();
  const timeZone = useTimeZone();

  const needed = [jobs, trucks, team, timeOff];
  const loading = needed.some((read) => read.loading);
  const failure = needed.find((read) => read.failure)?.failure ?? null;
  const data = useMemo(() => {
    if (loading || failure || !trucks.data || !team.data || !timeOff.data) return undefined;
    const roster = { trucks: trucks.data, team: team.data, timeOff: timeOff.data, timeZone };
    return new Schedule(jobs.items, roster);
  }, [loading, failure, jobs.items, trucks.data, team.data, timeOff.data, timeZone]);

  const refresh = async () => void (await Promise.all(needed.map((read) => read.refresh())));
  return { data, loading, failure, refresh };
}
