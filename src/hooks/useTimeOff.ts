import { shiftDate } from '../../domain/calendar';
import { listTimeOff } from '../services/schedule';
import { valueRead } from '../sync/reads/values';
import { useCachedRead } from './useRead';
import { useToday } from './useToday';

const DAYS_BACK = 14;

/** Everyone's recent and coming days off. The key has no date, so it is still cached tomorrow. */
export function useTimeOff() {
  const from = shiftDate(useToday(), -DAYS_BACK);
  return useCachedRead(valueRead('timeOff', ['user'], (api) => listTimeOff(api, from)));
}
