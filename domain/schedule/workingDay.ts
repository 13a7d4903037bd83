import { MINUTES_PER_DAY, toMinutes, toTime } from '../calendar';
import type { WallClock } from '../zones';
import type { Trip } from './trips';

/** In minutes from midnight: the hours that a plan fills and that capacity is counted in. */
export const WORKING_DAY = { start: 8 * 60, end: 18 * 60 };

/** Windows that are proposed or dropped start on the half hour. */
export const STEP_MINUTES = 30;

export const roundUpToStep = (minute: number): number =>
  Math.ceil(minute / STEP_MINUTES) * STEP_MINUTES;

/** The first minute of `date` at which a new window may start. */
export const getEarliestStart = (date: string, now: WallClock): number =>
  Math.max(WORKING_DAY.start, date === now.date ? roundUpToStep(toMinutes(now.time)) : 0);

const USUAL_WINDOW_MINUTES = 120;

type Windowed = Pick<Trip, 'windowStart' | 'windowEnd' | 'hours'>;

const windowLength = ({ windowStart, windowEnd, hours }: Windowed) =>
  windowStart && windowEnd && windowEnd > windowStart
    ? toMinutes(windowEnd) - toMinutes(windowStart)
    : Math.min(USUAL_WINDOW_MINUTES, Math.round(hours * 60));

/** The trip's window, as long as it was, from another minute of the day. */
export const windowFrom = (start: number, trip: Windowed) => ({
  windowStart: toTime(start),
  windowEnd: toTime(Math.min(start + windowLength(trip), MINUTES_PER_DAY - 1)),
});

/** A trip with no window is taken to start the working day. */
export const startMinute = ({ windowStart }: Windowed): number =>
  windowStart ? toMinutes(windowStart) : WORKING_DAY.start;

export const busyMinutes = (trip: Windowed): number =>
  Math.max(windowLength(trip), Math.round(trip.hours * 60));
