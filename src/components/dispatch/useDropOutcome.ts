import { outcomeOf, type DropTarget } from '../../../domain/schedule/drop';
import type { Schedule } from '../../../domain/schedule/Schedule';
import type { Trip } from '../../../domain/schedule/trips';
import { Memo } from '../../sync/memo';
import { useDragState } from './drag/useDrag';

const outcomes = new Memo<ReturnType<typeof outcomeOf>>();

/** Memoized, since the lifted card, the preview and a column header all need it in one frame. */
export const getDropOutcome = (schedule: Schedule, trip: Trip, target: DropTarget) =>
  outcomes.get('latest', [schedule, trip, target], () => outcomeOf(schedule, trip, target));

/** What letting go of the lifted card would do right now. */
export const useDropOutcome = (schedule: Schedule) =>
  useDragState(({ trip, target }) => trip && target && getDropOutcome(schedule, trip, target));
