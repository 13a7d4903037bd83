import { useMemo } from 'react';
import { shiftDate } from '../../domain/calendar';
import { agendaOf, type Agenda } from '../../domain/jobs/agenda';
import type { JobSummary } from '../../domain/jobs/job';
import { tripsFor } from '../../domain/schedule/trips';
import { DAYS_BACK } from '../sync/field/OfflineJobs';
import type { ListResult } from './results';
import { useJobs } from './useJobs';
import { useUser } from './useSession';
import { useTimeZone } from './useTimeZone';
import { useToday } from './useToday';

export interface MyTrips extends Agenda {
  list: ListResult<JobSummary>;
}

export function useMyTrips(): MyTrips {
  const { id } = useUser();
  const today = useToday();
  const timeZone = useTimeZone();
  const list = useJobs({ mine: true, from: shiftDate(today, -DAYS_BACK) }, { everyPage: true });
  return useMemo(
    () => ({ list, ...agendaOf(tripsFor(id, list.items), today, timeZone) }),
    [id, list, today, timeZone],
  );
}
