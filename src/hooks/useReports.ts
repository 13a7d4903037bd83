import type { Period } from '../../domain/reports/report';
import { getReports } from '../services/reports';
import { valueRead } from '../sync/reads/values';
import { useCachedRead } from './useRead';

/** Read when they come into view, and not again at each change: every scan would add up a year. */
export const useReports = (period: Period) =>
  useCachedRead(
    valueRead(`reports/${period.from}/${period.to}`, [], (api) => getReports(api, period)),
  );
