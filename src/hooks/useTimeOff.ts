import { shiftDate } from '../../domain/calendar';
import { can } from '../../domain/permissions';
import { listTimeOff } from '../services/schedule';
import { valueRead } from '../sync/reads/values';
import { useCachedRead } from './useRead';
import { useUser } from './useSession';
import { useToday } from './useToday';

const DAYS_BACK = 14;

/** Everyone's recent and coming days off. The key has no date, so it is still cached tomorrow. */
export function useTimeOff() {
  const from = shiftDate(useToday(), -DAYS_BACK);
  const read = valueRead('timeOff', ['user'], (api) => listTimeOff(api, from));
  return useCachedRead(can(useUser(), 'assignJobs') ? read : null);
}
