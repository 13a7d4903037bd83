import { useCallback, useMemo } from 'react';
import type { TimelineEvent } from '../../domain/jobs/timeline';
import { useDraft, useDraftValue } from './useDraft';
import { useUser } from './useSession';
import { useSelection } from './useWorkspace';

/** How much of each job's timeline the user has seen, the most recently opened job last. */
type Seen = [jobId: string, events: number][];

const SEEN = 'seenJobs';
const JOBS_REMEMBERED = 200;
const OFFICE_EVENTS = ['edited', 'assigned', 'items_edited', 'noted', 'cancelled', 'reviewed'];

const putOnCrew = (event: TimelineEvent, userId: string): boolean =>
  'changes' in event &&
  event.changes.some(
    ({ field, from, to }) =>
      ['crewIds', 'deliveryCrewIds'].includes(field) &&
      to?.includes(userId) &&
      !from?.includes(userId),
  );

/** What the office did to a crew member's job since they were put on it, or last marked it seen. */
export function useJobNews(jobId: string): { news: TimelineEvent[]; markSeen(): void } {
  const { id: userId } = useUser();
  const timeline = useSelection(({ views }) => views.savedJob(jobId)?.timeline ?? []);
  const { read, save } = useDraft<Seen>(SEEN);
  const seen = useDraftValue<Seen>(SEEN)?.find(([id]) => id === jobId)?.[1] ?? 0;

  const news = useMemo(() => {
    const joined = timeline.findLastIndex((event) => putOnCrew(event, userId)) + 1;
    return timeline
      .slice(Math.max(seen, joined))
      .filter((event) => event.userId !== userId && OFFICE_EVENTS.includes(event.type));
  }, [timeline, seen, userId]);

  const markSeen = useCallback(() => {
    if (timeline.length <= seen) return;
    const others = (read() ?? []).filter(([id]) => id !== jobId).slice(-JOBS_REMEMBERED);
    void save([...others, [jobId, timeline.length]]);
  }, [read, save, jobId, timeline.length, seen]);

  return { news, markSeen };
}
