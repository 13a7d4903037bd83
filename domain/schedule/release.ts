import type { JobFields } from '../jobs/edit';
import { fieldsFor, isToCome, tripsOfAll, type Scheduled, type Trip } from './trips';

/** The trips not yet begun that count on a truck or a person. */
export const comingTripsOf = <Job extends Scheduled>(
  id: string,
  jobs: readonly Job[],
): Trip<Job>[] =>
  tripsOfAll(jobs).filter(
    (trip) => isToCome(trip) && (trip.truckId === id || trip.crewIds.includes(id)),
  );

/** The edit that takes a truck or a person off a job's coming trips. */
export const released = (id: string, job: Scheduled): Partial<JobFields> =>
  comingTripsOf(id, [job]).reduce(
    (fields, trip) => ({
      ...fields,
      ...fieldsFor(trip.phase, {
        ...trip,
        truckId: trip.truckId === id ? null : trip.truckId,
        crewIds: trip.crewIds.filter((other) => other !== id),
      }),
    }),
    {},
  );
