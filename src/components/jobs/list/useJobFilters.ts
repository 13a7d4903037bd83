import { useState } from 'react';
import {
  presetRange,
  type CustomRange,
  type RangePreset,
} from '../../../../domain/jobs/dateRanges';
import { jobAllows, type JobStatus } from '../../../../domain/jobs/states';
import { useToday } from '../../../hooks/useToday';

/** What the Jobs list is narrowed by, and the query that it comes to. */
export function useJobFilters() {
  const today = useToday();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<JobStatus>();
  const [chosenDates, setDates] = useState<RangePreset | CustomRange>();

  // Dates that nobody chose must not hide the job that a caller is asking about.
  const looksBack = search.trim() !== '' || (status && !jobAllows(status, 'reschedule'));
  const dates = chosenDates ?? (looksBack ? 'all' : 'upcoming');
  const range = typeof dates === 'string' ? presetRange(dates, today) : dates;

  return {
    search,
    setSearch,
    status,
    setStatus,
    dates,
    setDates,
    query: { q: search, status, ...range },
    showEveryDateAndStatus() {
      setStatus(undefined);
      setDates('all');
    },
  };
}

export type JobFilters = ReturnType<typeof useJobFilters>;
