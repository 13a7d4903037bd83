import { useMemo } from 'react';
import { outcomeOf } from '../../../domain/schedule/drop';
import type { Schedule } from '../../../domain/schedule/Schedule';
import { useDragState } from './drag/useDrag';

/** What letting go of the lifted card would do right now. */
export function useDropOutcome(schedule: Schedule) {
  const { trip, target } = useDragState((state) => state);
  return useMemo(
    () => trip && target && outcomeOf(schedule, trip, target),
    [schedule, trip, target],
  );
}
