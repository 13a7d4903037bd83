import type { JobFields } from '../jobs/edit';
import type { Schedule } from './Schedule';
import { fieldsFor, type Assignment, type Trip } from './trips';
import { startMinute, windowFrom } from './workingDay';

/** Where a card can be let go. `start` is in minutes from midnight. */
export type DropTarget =
  | { kind: 'truck'; truckId: string; date: string; start: number }
  | { kind: 'day'; date: string }
  | { kind: 'unassigned' };

type Crew = Pick<Assignment, 'crewIds' | 'leadId'>;

export const NOBODY: Crew & Pick<Assignment, 'truckId'> = {
  truckId: null,
  crewIds: [],
  leadId: null,
};

/** Who is on this trip's truck that day: the crew of its other trip that is nearest in time. */
export function crewOfTruck(schedule: Schedule, trip: Trip): Crew | null {
  const distance = (other: Trip) => Math.abs(startMinute(other) - startMinute(trip));
  const [nearest] = schedule
    .tripsOn(trip.date)
    .filter(({ key, truckId }) => key !== trip.key && truckId !== null && truckId === trip.truckId)
    .map((other) => ({
      ...other,
      crewIds: other.crewIds.filter((id) => schedule.movers.some((person) => person.id === id)),
    }))
    .filter(({ crewIds }) => crewIds.length > 0)
    .sort((a, b) => distance(a) - distance(b));
  if (!nearest) return null;
  return { crewIds: nearest.crewIds, leadId: schedule.leadAmong(nearest.crewIds, nearest.leadId) };
}

function dropped(schedule: Schedule, trip: Trip, target: DropTarget): Assignment {
  if (target.kind === 'unassigned') return { ...trip, ...NOBODY };
  if (target.kind === 'day') return { ...trip, date: target.date };
  const { truckId, date, start } = target;
  const placed = { ...trip, truckId, date, ...windowFrom(start, trip) };
  const keepsCrew = truckId === trip.truckId && trip.crewIds.length > 0;
  return keepsCrew ? placed : { ...placed, ...(crewOfTruck(schedule, placed) ?? NOBODY), truckId };
}

/** The edit that a drop asks for. On a truck that has no crew that day, it leaves the trip none. */
export const dropFields = (
  schedule: Schedule,
  trip: Trip,
  target: DropTarget,
): Partial<JobFields> => fieldsFor(trip.phase, dropped(schedule, trip, target));

/** Letting go here would leave the card where it was. */
export function isHome(trip: Trip, target: DropTarget): boolean {
  if (target.kind === 'unassigned') return trip.truckId === null;
  if (target.date !== trip.date) return false;
  return (
    target.kind === 'day' || (target.truckId === trip.truckId && target.start === startMinute(trip))
  );
}
