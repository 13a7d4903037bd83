import type { Teammate } from '../accounts/user';
import { MINUTES_PER_DAY, shiftDate } from '../calendar';
import type { Phase } from '../field/entry';
import { withFields } from '../jobs/edit';
import type { JobSummary } from '../jobs/job';
import type { WallClock } from '../zones';
import type { Schedule } from './Schedule';
import { asAssignment, fieldsFor, isToCome, tripOf, type Assignment, type Trip } from './trips';
import { getEarliestStart, startMinute, STEP_MINUTES, windowFrom } from './workingDay';

/** A trip with no window can clash with nothing, so assigning one starts from a window. */
export function withSomeWindow(job: JobSummary, phase: Phase, now: WallClock): JobSummary {
  const trip = tripOf(job, job.deliveryDate === null ? 'pickup' : phase);
  if (trip.windowStart || !isToCome(trip)) return job;
  const start = Math.min(getEarliestStart(trip.date, now), MINUTES_PER_DAY - STEP_MINUTES);
  return withFields(job, fieldsFor(trip.phase, { ...trip, ...windowFrom(start, trip) }));
}

/** Sort keys by user id: the trip's crew, then free crew, free admins, and unavailable people. */
export function rankCrewCandidates(schedule: Schedule, trip: Trip): Map<string, number> {
  function getRank({ id, role }: Teammate): number {
    if (trip.crewIds.includes(id)) return 0;
    if (schedule.warningAbout(id, { ...trip, truckId: null, crewIds: [id] })) return 3;
    return role === 'admin' ? 2 : 1;
  }
  return new Map(schedule.movers.map((person) => [person.id, getRank(person)]));
}

/** Where a delivery starts out once it is split off: the next day, with the same truck and crew. */
export function separateDelivery(job: JobSummary, today: string): Assignment {
  const next = shiftDate(job.date, 1);
  return {
    ...asAssignment(job),
    ...windowFrom(startMinute(job), job),
    date: next > today ? next : today,
  };
}
