import type { Trip } from '../schedule/trips';
import { wallClock } from '../zones';
import { jobAllows } from './states';

export interface Agenda {
  today: Trip[];
  upcoming: Trip[];
}

/** Its crew has nothing left to do. A pickup with a separate delivery ends once it is loaded. */
export const isDone = ({ status, split }: Pick<Trip, 'status' | 'split'>): boolean =>
  !jobAllows(status, split ? 'assign' : 'planDelivery');

/** The job's stored conflicts for this trip. A trip finished offline has none, even before it syncs. */
export const listOpenConflicts = (trip: Trip) =>
  isDone(trip) ? [] : trip.job.conflicts.filter(({ phase }) => phase === trip.phase);

/** A crew member's trips. Today also holds what is left open from earlier days. */
export function agendaOf(trips: readonly Trip[], today: string, timeZone: string): Agenda {
  function isUnderWay({ status, split, job }: Trip): boolean {
    if (split || !job.pickedUpAt) return status === 'in_progress';
    return Boolean(job.deliveryArrivedAt) || wallClock(job.pickedUpAt, timeZone).date === today;
  }
  function urgency(trip: Trip): number {
    if (isDone(trip)) return 3;
    if (isUnderWay(trip)) return 0;
    return trip.date === today ? 1 : 2;
  }
  const isLeftOpen = (trip: Trip) => trip.date < today && (!isDone(trip) || trip.job.needsReview);
  return {
    today: trips
      .filter((trip) => trip.date === today || isLeftOpen(trip))
      .sort((a, b) => urgency(a) - urgency(b)),
    upcoming: trips.filter(({ date }) => date > today),
  };
}
