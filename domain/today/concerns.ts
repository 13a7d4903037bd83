import { shiftDate } from '../calendar';
import { listOpenConflicts } from '../jobs/agenda';
import { can, ROLES, type Role } from '../permissions';
import { covers, type TimeOff } from '../schedule/timeOff';
import { isLate, isToCome, isUnassigned, type Trip } from '../schedule/trips';
import type { WallClock } from '../zones';
import { undeliveredSince } from './looseEnds';

/** A trip within this many days needs its truck and crew. */
export const DAYS_AHEAD = 3;

interface Concern {
  /** Whose job it is to put it right. */
  roles: readonly Role[];
  applies(trip: Trip, now: WallClock, timeOff: readonly TimeOff[]): boolean;
}

/** The most pressing first. */
const CONCERNS = {
  review: {
    roles: ROLES.filter((role) => can({ role }, 'settleReview')),
    applies: ({ job, phase }) => job.needsReview && phase === 'pickup',
  },
  late: {
    roles: ['admin', 'dispatch', 'service'],
    applies: (trip, now) => isLate(trip, now) && !isUndelivered(trip, now),
  },
  conflict: {
    roles: ROLES.filter((role) => can({ role }, 'assignJobs')),
    applies: (trip, now) => trip.date >= now.date && listOpenConflicts(trip).length > 0,
  },
  dayOff: {
    roles: ROLES.filter((role) => can({ role }, 'assignJobs')),
    applies: (trip, now, timeOff) =>
      trip.date >= now.date && isToCome(trip) && listAbsentCrew(trip, timeOff).length > 0,
  },
  unassigned: {
    roles: ROLES.filter((role) => can({ role }, 'assignJobs')),
    applies: (trip, now) =>
      isUnassigned(trip) && trip.date >= now.date && trip.date <= shiftDate(now.date, DAYS_AHEAD),
  },
  undelivered: { roles: ['admin', 'dispatch', 'service'], applies: isUndelivered },
} satisfies Record<string, Concern>;

export type ConcernKind = keyof typeof CONCERNS;

function isUndelivered({ job, date, phase, split }: Trip, now: WallClock): boolean {
  const delivers = phase === 'delivery' || !split;
  return delivers && job.status === 'picked_up' && date <= undeliveredSince(now.date);
}

/** The ids of the trip's crew members who have its date off. */
export function listAbsentCrew({ crewIds, date }: Trip, timeOff: readonly TimeOff[]): string[] {
  return crewIds.filter((id) => timeOff.some((days) => days.userId === id && covers(days, date)));
}

/** The trips that need someone in this role now, by what is wrong with them. */
export function concernsOf(
  role: Role,
  trips: readonly Trip[],
  now: WallClock,
  timeOff: readonly TimeOff[],
) {
  return (Object.entries(CONCERNS) as [ConcernKind, Concern][])
    .filter(([, { roles }]) => roles.includes(role))
    .map(([kind, { applies }]) => ({
      kind,
      trips: trips.filter((trip) => applies(trip, now, timeOff)),
    }))
    .filter((concern) => concern.trips.length > 0);
}
