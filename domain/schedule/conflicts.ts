import { z } from 'zod';
import { PHASES } from '../field/entry';
import { isDone } from '../jobs/agenda';
import { clockAtMinute, minuteAt } from '../zones';
import { tripsOf, type Scheduled, type Trip } from './trips';

export const conflictSchema = z.object({
  kind: z.enum(['crew', 'truck']),
  /** The person or truck that is wanted in two places. */
  id: z.string(),
  /** Which of this job's trips wants them. */
  phase: z.enum(PHASES),
  jobId: z.string(),
  jobNumber: z.number(),
  /** When the other job takes and frees them. */
  from: z.string(),
  until: z.string(),
});
export type Conflict = z.infer<typeof conflictSchema>;

/** In minutes since 1970, so that it is true across midnight and when the clocks change. */
export interface Span {
  start: number;
  end: number;
}

export const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

type Timed = Pick<Trip, 'date' | 'windowStart' | 'windowEnd' | 'hours' | 'status'>;

/** From the window's start until it ends or the hours are up, whichever is later. */
export function busySpan(trip: Timed, timeZone: string): Span | null {
  const { date, windowStart, windowEnd, hours, status } = trip;
  if (!windowStart || !windowEnd || status === 'cancelled') return null;
  const start = minuteAt({ date, time: windowStart }, timeZone);
  const closes = minuteAt({ date, time: windowEnd }, timeZone);
  return { start, end: Math.max(closes, start + Math.round(hours * 60)) };
}

/** A 24-hour job that starts late on the eve of a short day ends on the day after that. */
export const REACH_DAYS = 2;

export interface Booking<Job extends Scheduled> extends Span {
  trip: Trip<Job>;
  /** Its span on the wall clock, kept once a conflict has needed it. */
  shown?: Pick<Conflict, 'from' | 'until'>;
}

/** When each person and truck is busy. Give it every trip within `REACH_DAYS` of those in question. */
export class Diary<Job extends Scheduled> {
  private readonly bookings = new Map<string, Booking<Job>[]>();

  constructor(
    trips: readonly Trip<Job>[],
    readonly timeZone: string,
  ) {
    for (const trip of trips) {
      const span = busySpan(trip, timeZone);
      if (!span) continue;
      for (const { id } of listResources(trip)) {
        this.bookings.set(id, [...this.bookingsOf(id), { ...span, trip }]);
      }
    }
  }

  /** Takes a person's id or a truck's. */
  bookingsOf(id: string): readonly Booking<Job>[] {
    return this.bookings.get(id) ?? [];
  }

  /** A finished trip releases its truck and crew, even before its estimated end. */
  getOpenBookings(id: string): Booking<Job>[] {
    return this.bookingsOf(id).filter(({ trip }) => !isDone(trip));
  }

  /** The trip may be a changed copy of one in the diary, which it then stands in for. */
  conflictsOf(trip: Trip<Scheduled>): Conflict[] {
    const span = busySpan(trip, this.timeZone);
    if (!span || isDone(trip)) return [];
    return listResources(trip).flatMap((resource) =>
      this.getOpenBookings(resource.id)
        .filter((other) => other.trip.key !== trip.key && overlap(span, other))
        .map((other) => ({
          ...resource,
          phase: trip.phase,
          jobId: other.trip.job.id,
          jobNumber: other.trip.job.number,
          ...(other.shown ??= {
            from: clockAtMinute(other.start, this.timeZone).time,
            until: clockAtMinute(other.end, this.timeZone).time,
          }),
        })),
    );
  }
}

/** The ids of the trucks and people on any of the job's trips. */
export const listResourceIds = (job: Scheduled): string[] =>
  tripsOf(job)
    .flatMap(listResources)
    .map(({ id }) => id);

const listResources = ({ crewIds, truckId }: Trip<Scheduled>): Pick<Conflict, 'kind' | 'id'>[] => [
  ...crewIds.map((id) => ({ kind: 'crew' as const, id })),
  ...(truckId === null ? [] : [{ kind: 'truck' as const, id: truckId }]),
];
