import { sumExactly } from '../money';
import type { Schedule } from './Schedule';
import { isOver, isUnassigned } from './trips';
import { WORKING_DAY } from './workingDay';

const HOURS_A_DAY = (WORKING_DAY.end - WORKING_DAY.start) / 60;

/** A day's work, beside the hours that its trucks and the people at work can give. */
export function dayTotals(schedule: Schedule, date: string) {
  const trips = schedule.tripsOn(date);
  const off = schedule.movers.filter(({ id }) => schedule.isOff(id, date)).length;
  const clashes = trips
    .filter((trip) => !isOver(trip))
    .flatMap((trip) =>
      schedule.diary
        .conflictsOf(trip)
        .map(({ jobId }) => ({ trip, pair: [jobId, trip.job.id].sort().join() })),
    );
  return {
    trips,
    assigned: trips.filter((trip) => !isUnassigned(trip)).length,
    cuFt: sumExactly([...new Set(trips.map(({ job }) => job))].map((job) => job.totalCuFt)),
    /** Two jobs that share a whole crew are one conflict. */
    conflicts: new Set(clashes.map(({ pair }) => pair)).size,
    lastInConflict: clashes.at(-1)?.trip,
    off,
    hours: {
      trucks: {
        booked: sumExactly(trips.map(({ hours }) => hours)),
        capacity: schedule.fleet.length * HOURS_A_DAY,
      },
      crew: {
        booked: sumExactly(
          trips.map(({ hours, job, crewIds }) => hours * Math.max(job.crewSize, crewIds.length)),
        ),
        capacity: (schedule.movers.length - off) * HOURS_A_DAY,
      },
    },
  };
}
