import type { Job } from '../../domain/jobs/job';
import type { TimelineEvent } from '../../domain/jobs/timeline';

const MILESTONES = [
  { type: 'arrived', phase: 'pickup', entryType: 'arrived' },
  { type: 'picked_up', phase: 'pickup', entryType: 'finished' },
  { type: 'delivery_arrived', phase: 'delivery', entryType: 'arrived' },
  { type: 'delivery_finished', phase: 'delivery', entryType: 'finished' },
] as const;

const STAMP_OF = { arrived: 'arrivedAt', finished: 'finishedAt' } as const;

/** What the crew newly reached, under the name and the time of the entry that did it. */
export const milestonesBetween = (before: Job, after: Job): TimelineEvent[] =>
  MILESTONES.flatMap(({ type, phase, entryType }) => {
    const stamp = STAMP_OF[entryType];
    const at = after[phase][stamp];
    if (at === null || before[phase][stamp] !== null) return [];
    const entry = after.entries.find(
      (each) => each.phase === phase && each.type === entryType && each.at === at,
    );
    return entry ? { type, userId: entry.userId, at } : [];
  });
