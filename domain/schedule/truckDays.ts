import type { Truck } from '../accounts/truck';
import { MINUTES_PER_DAY, shiftDate } from '../calendar';
import type { Span } from './conflicts';
import type { Schedule } from './Schedule';
import type { Trip } from './trips';
import { busyMinutes, startMinute } from './workingDay';

/** The part of a trip that falls on one day, in minutes from that day's midnight. */
export interface Stint extends Span {
  trip: Trip;
}

export interface TruckDay {
  truck: Truck;
  /** Those that set out on this day. */
  trips: Trip[];
  /** Those too that are still going from the night before. */
  stints: Stint[];
  peakLoad: number;
}

export function stintOf(trip: Trip, date: string): Stint {
  const start = startMinute(trip) - (trip.date === date ? 0 : MINUTES_PER_DAY);
  return {
    trip,
    start: Math.max(start, 0),
    end: Math.min(start + busyMinutes(trip), MINUTES_PER_DAY),
  };
}

/** Every truck in service, and a retired one on the days that it worked. */
export function truckDays(schedule: Schedule, date: string): TruckDay[] {
  const all = [...schedule.tripsOn(shiftDate(date, -1)), ...schedule.tripsOn(date)]
    .map((trip) => stintOf(trip, date))
    .filter(({ end }) => end > 0);
  return schedule.roster.trucks.flatMap((truck) => {
    const stints = all.filter(({ trip }) => trip.truckId === truck.id);
    const trips = stints.map(({ trip }) => trip).filter((trip) => trip.date === date);
    const peakLoad = Math.max(0, ...stints.map(({ trip }) => schedule.loadWith(trip)));
    return truck.active || stints.length > 0 ? [{ truck, trips, stints, peakLoad }] : [];
  });
}
