import { shiftDate } from '../calendar';
import type { Phase } from '../field/entry';
import { withFields } from '../jobs/edit';
import type { JobSummary } from '../jobs/job';
import { asAssignment, fieldsFor, isToCome, tripOf, type Assignment } from './trips';
import { startMinute, windowFrom, WORKING_DAY } from './workingDay';

/** A trip with no window can clash with nothing, so assigning one starts from a window. */
export function withSomeWindow(job: JobSummary, phase: Phase): JobSummary {
  const trip = tripOf(job, job.deliveryDate === null ? 'pickup' : phase);
  if (trip.windowStart || !isToCome(trip)) return job;
  return withFields(
    job,
    fieldsFor(trip.phase, { ...trip, ...windowFrom(WORKING_DAY.start, trip) }),
  );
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
