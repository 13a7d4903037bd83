import { z } from 'zod';
import { daysBetween, MINUTES_PER_DAY, toMinutes, toTime } from '../calendar';
import type { JobStatus } from './states';

export const conflictSchema = z.object({
  kind: z.enum(['crew', 'truck']),
  /** The person or truck that is wanted in two places. */
  id: z.string(),
  jobId: z.string(),
  jobNumber: z.number(),
  /** When the other job takes and frees them. */
  from: z.string(),
  until: z.string(),
});
export type Conflict = z.infer<typeof conflictSchema>;

export interface Slot {
  id: string;
  number: number;
  status: JobStatus;
  date: string;
  windowStart: string | null;
  windowEnd: string | null;
  hours: number;
  truckId: string | null;
  crewIds: readonly string[];
}

/** Minutes from the job's midnight: until the window ends or the hours are up, whichever is later. */
export function busySpan(slot: Slot): { start: number; end: number } | null {
  if (!slot.windowStart || !slot.windowEnd || slot.status === 'cancelled') return null;
  const start = toMinutes(slot.windowStart);
  return { start, end: Math.max(toMinutes(slot.windowEnd), start + Math.round(slot.hours * 60)) };
}

/** `others` must hold the day before and the day after too, since a job can run past midnight. */
export function conflictsOf(slot: Slot, others: readonly Slot[]): Conflict[] {
  const own = busySpan(slot);
  if (!own) return [];
  return others.flatMap((other): Conflict[] => {
    const crewIds = slot.crewIds.filter((id) => other.crewIds.includes(id));
    const truckIds = slot.truckId !== null && slot.truckId === other.truckId ? [slot.truckId] : [];
    const span = other.id !== slot.id && crewIds.length + truckIds.length > 0 && busySpan(other);
    if (!span) return [];

    const shift =
      other.date === slot.date ? 0 : daysBetween(slot.date, other.date) * MINUTES_PER_DAY;
    if (span.start + shift >= own.end || own.start >= span.end + shift) return [];

    const clash = {
      jobId: other.id,
      jobNumber: other.number,
      from: toTime(span.start),
      until: toTime(span.end),
    };
    return [
      ...crewIds.map((id) => ({ kind: 'crew' as const, id, ...clash })),
      ...truckIds.map((id) => ({ kind: 'truck' as const, id, ...clash })),
    ];
  });
}
