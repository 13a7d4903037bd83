import type { Truck } from '../../accounts/truck';
import type { WallClock } from '../../zones';
import { busySpan, type Span } from '../conflicts';
import type { Schedule } from '../Schedule';
import { isLate, isUnassigned, tripOf, type Assignment, type Trip } from '../trips';
import {
  busyMinutes,
  getEarliestStart,
  roundUpToStep,
  startMinute,
  STEP_MINUTES,
  windowFrom,
  WORKING_DAY,
} from '../workingDay';

export type Slot = Pick<Assignment, 'windowStart' | 'windowEnd'> & Span;

/** An unassigned trip, with the times and the trucks that would do for it. */
export interface Demand {
  trip: Trip;
  /** The earliest first. A promised window is the only one. */
  slots: Slot[];
  /** The smallest first. A truck that it already has is the only one. */
  trucks: Truck[];
}

export function demandsOn(schedule: Schedule, date: string, now: WallClock): Demand[] {
  const bySize = [...schedule.fleet].sort((a, b) => a.capacityCuFt - b.capacityCuFt);
  return schedule
    .tripsOn(date)
    .filter(isUnassigned)
    .map((trip) => ({
      trip,
      slots: windowsFor(trip, now).flatMap(({ windowStart, windowEnd }) => {
        const span = busySpan({ ...trip, windowStart, windowEnd }, schedule.roster.timeZone);
        return span ? [{ windowStart, windowEnd, ...span }] : [];
      }),
      trucks: bySize.filter(({ id, capacityCuFt }) =>
        trip.truckId ? id === trip.truckId : capacityCuFt >= trip.job.totalCuFt,
      ),
    }));
}

function windowsFor(trip: Trip, now: WallClock): Pick<Slot, 'windowStart' | 'windowEnd'>[] {
  if (isLate(trip, now)) return [];
  if (trip.windowStart) return [trip];

  let first = getEarliestStart(trip.date, now);
  // A job longer than the working day starts with it.
  let last = Math.max(WORKING_DAY.start, WORKING_DAY.end - busyMinutes(trip));
  const { job, phase } = trip;
  if (job.deliveryDate === job.date) {
    const [pickup, delivery] = [tripOf(job, 'pickup'), tripOf(job, 'delivery')];
    if (phase === 'delivery') first = Math.max(first, startMinute(pickup) + busyMinutes(pickup));
    else
      last = delivery.windowStart ? startMinute(delivery) - busyMinutes(pickup) : WORKING_DAY.start;
  }

  const windows = [];
  for (let start = roundUpToStep(first); start <= last; start += STEP_MINUTES) {
    windows.push(windowFrom(start, trip));
  }
  return windows;
}
