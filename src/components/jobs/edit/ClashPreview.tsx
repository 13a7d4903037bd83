import { useMemo } from 'react';
import { shiftDate } from '../../../../domain/calendar';
import type { JobSummary } from '../../../../domain/jobs/job';
import { Diary, REACH_DAYS } from '../../../../domain/schedule/conflicts';
import { tripOf, tripsOfAll } from '../../../../domain/schedule/trips';
import { useSchedule } from '../../../hooks/useSchedule';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { ClashNotice } from '../ClashNotice';

/** The conflicts that a job would have as edited, shown before it is saved. */
export function ClashPreview({ job }: { job: JobSummary }) {
  const timeZone = useTimeZone();
  const nearby = useSchedule(shiftDate(job.date, -REACH_DAYS), shiftDate(job.date, REACH_DAYS), {
    enabled: job.truckId !== null || job.crewIds.length > 0,
  });
  const diary = useMemo(() => new Diary(tripsOfAll(nearby.items), timeZone), [nearby, timeZone]);
  return <ClashNotice conflicts={diary.conflictsOf(tripOf(job, 'pickup'))} />;
}
