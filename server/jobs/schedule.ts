import { isDeepStrictEqual } from 'node:util';
import { shiftDate } from '../../domain/calendar';
import { isDone } from '../../domain/jobs/agenda';
import type { Job } from '../../domain/jobs/job';
import { Diary, listResourceIds, REACH_DAYS, type Conflict } from '../../domain/schedule/conflicts';
import { asAssignment, tripsOf, tripsOfAll } from '../../domain/schedule/trips';
import { readCompany } from '../companies/readCompany';
import type { Work } from '../writes/work';
import { holdJob } from './revise';
import type { Slot } from '../schedule/store';

/**
 * For a write that can move a job in the schedule. Such writes take turns, so that two dispatchers
 * who book one person at once cannot miss each other.
 */
export async function rescheduling(
  work: Work,
  id: string,
  change: (job: Job) => Promise<Job>,
): Promise<Job> {
  const [, before] = await Promise.all([work.hold('schedule'), holdJob(work, id)]);
  const after = await change(before);
  if (isDeepStrictEqual(listOpenAssignments(before), listOpenAssignments(after))) return after;
  return { ...after, conflicts: await recheck(work, before, after) };
}

const listOpenAssignments = (job: Job) =>
  tripsOf(job)
    .filter((trip) => !isDone(trip))
    .map((trip) => ({ phase: trip.phase, ...asAssignment(trip) }));

/** Stores the job's conflicts on both sides, and gives its own. */
async function recheck(work: Work, before: Job, after: Job): Promise<Conflict[]> {
  const [{ timeZone }, neighbours] = await Promise.all([
    readCompany(work),
    neighboursOf(work, before, after),
  ]);
  const trips = tripsOf(after);

  const moved = new Diary(trips, timeZone);
  const listNeighbourConflicts = (neighbour: Slot) => [
    ...neighbour.conflicts.filter(({ jobId }) => jobId !== after.id),
    ...tripsOf(neighbour).flatMap((trip) => moved.conflictsOf(trip)),
  ];

  const diary = new Diary(tripsOfAll([...neighbours, after]), timeZone);
  const conflicts = trips.flatMap((trip) => diary.conflictsOf(trip));
  await Promise.all([
    ...neighbours.map((neighbour) =>
      storeConflicts(work, neighbour, listNeighbourConflicts(neighbour)),
    ),
    storeConflicts(work, before, conflicts),
  ]);
  return conflicts;
}

async function neighboursOf(work: Work, before: Job, after: Job): Promise<Slot[]> {
  const dates = new Set([before, after].flatMap(tripsOf).map(({ date }) => date));
  const resourceIds = [before, after].flatMap(listResourceIds);
  const slots = new Map<string, Slot>();
  for (const date of dates) {
    const range = { from: shiftDate(date, -REACH_DAYS), to: shiftDate(date, REACH_DAYS) };
    for (const slot of await work.stores.schedule.findSlots(work.companyId, range, resourceIds)) {
      if (slot.id !== after.id) slots.set(slot.id, slot);
    }
  }
  return [...slots.values()];
}

async function storeConflicts(work: Work, slot: Slot, conflicts: Conflict[]): Promise<void> {
  if (isDeepStrictEqual(conflicts, slot.conflicts)) return;
  await work.stores.jobs.setConflicts(slot.id, conflicts);
  work.changed('job', slot.id);
}
