import type { Job } from '../../domain/jobs/job';
import type { TimelineEvent } from '../../domain/jobs/timeline';

const MILESTONES = [
  { type: 'arrived', stamp: 'arrivedAt', entryType: 'arrived' },
  { type: 'picked_up', stamp: 'pickedUpAt', entryType: 'finished' },
] as const;

/** What the crew newly reached, under the name and the time of the entry that did it. */
export const milestonesBetween = (before: Job, after: Job): TimelineEvent[] =>
  MILESTONES.flatMap(({ type, stamp, entryType }) => {
    if (before[stamp] !== null) return [];
    const entry = after.entries.find((each) => each.type === entryType && each.at === after[stamp]);
    return entry ? { type, userId: entry.userId, at: entry.at } : [];
  });
