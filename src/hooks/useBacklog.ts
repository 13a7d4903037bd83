import { backlogOf, type Backlog, type SendQueue } from '../sync/outbox/backlog';
import { useSelection, useWorkspace } from './useWorkspace';

/** Renders again at every change, upload progress included. */
export function useBacklog(queue: SendQueue): Backlog {
  const { feed } = useWorkspace();
  useSelection(({ signal }) => signal.count);
  return backlogOf(queue, feed.online);
}
