import { isDeepStrictEqual } from 'node:util';
import { daysBetween, shiftDate } from '../../domain/calendar';
import { conflictsOf, type Conflict } from '../../domain/jobs/conflicts';
import type { Job } from '../../domain/jobs/job';
import type { Work } from '../writes/work';
import { holdJob } from './revise';

/**
 * For a write that can move a job in the schedule. Such writes take turns, so that two dispatchers
 * who book one person at once cannot miss each other.
 */
export async function rescheduling(
  work: Work,
  id: string,
  change: (job: Job) => Promise<Job>,
): Promise<Job> {
  await work.hold('schedule');
  const before = await holdJob(work, id);
  const after = await change(before);
  if (before.date !== after.date) await recheckAround(work, before.date);
  const conflicts = await recheckAround(work, after.date);
  return { ...after, conflicts: conflicts.get(id) ?? [] };
}

async function recheckAround(work: Work, date: string): Promise<Map<string, Conflict[]>> {
  // The days next to this one can be affected, and their own neighbours are needed to judge them.
  const slots = await work.stores.jobs.slotsBetween(
    work.companyId,
    shiftDate(date, -2),
    shiftDate(date, 2),
  );
  slots.sort((a, b) => a.number - b.number);

  const checked = new Map<string, Conflict[]>();
  for (const slot of slots.filter((each) => Math.abs(daysBetween(date, each.date)) <= 1)) {
    const conflicts = conflictsOf(slot, slots);
    checked.set(slot.id, conflicts);
    if (isDeepStrictEqual(conflicts, slot.conflicts)) continue;
    await work.stores.jobs.setConflicts(slot.id, conflicts);
    work.changed('job', slot.id);
  }
  return checked;
}
