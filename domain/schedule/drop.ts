import { MINUTES_PER_DAY } from '../calendar';
import { scheduleProblems, withFields } from '../jobs/edit';
import type { Schedule } from './Schedule';
import { fieldsFor, tripOf, type Assignment, type Trip } from './trips';
import { busyMinutes, startMinute, STEP_MINUTES, windowFrom } from './workingDay';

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

/** Letting go here would leave the card where it was. */
export function isHome(trip: Trip, target: DropTarget): boolean {
  if (target.kind === 'unassigned') return trip.truckId === null;
  if (target.date !== trip.date) return false;
  return (
    target.kind === 'day' || (target.truckId === trip.truckId && target.start === startMinute(trip))
  );
}

/** What a drop would do: the edit, the trip as it would then be, and what speaks against it. */
export function outcomeOf(schedule: Schedule, lifted: Trip, target: DropTarget) {
  const fields = fieldsFor(lifted.phase, dropped(schedule, lifted, target));
  const trip = tripOf(withFields(lifted.job, fields), lifted.phase);
  // The truck has no crew that day, so one is still to be chosen.
  const needsCrew = target.kind === 'truck' && trip.crewIds.length === 0;
  const warnings = schedule
    .warningsOf(trip)
    .filter(({ kind }) => !needsCrew || kind !== 'shortCrew');
  return {
    fields,
    trip,
    needsCrew,
    warnings,
    problem: Object.values(scheduleProblems(trip.job))[0],
  };
}

/**
 * When a trip that is held over a minute of the day would start. One that was `grabbedAt` a minute
 * moves as far as the hand has. Any other keeps its promised window while it is held over it.
 */
export function droppedStart(trip: Trip, minute: number, grabbedAt: number | null): number {
  const was = startMinute(trip);
  if (
    grabbedAt === null &&
    trip.windowStart &&
    minute >= was - STEP_MINUTES &&
    minute < was + busyMinutes(trip)
  ) {
    return was;
  }
  const inSteps = (minutes: number) => Math.round(minutes / STEP_MINUTES) * STEP_MINUTES;
  const start = grabbedAt === null ? inSteps(minute) : was + inSteps(minute - grabbedAt);
  return start === was ? was : Math.min(Math.max(start, 0), MINUTES_PER_DAY - STEP_MINUTES);
}
