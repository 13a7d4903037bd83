import type { Workspace } from '../sync/Workspace';
import { useOptionalSelection } from './useWorkspace';

export interface SyncStatus {
  /** Whether the server answers, whatever the platform says of the network. */
  online: boolean;
  /** Unsent edits. All of one job's unsent field entries count as one. */
  pendingWrites: number;
  pendingUploads: number;
  /** What goes nowhere without a person: refused, unreadable, or left by someone who has gone. */
  refused: number;
}

function statusOf(workspace: Workspace | null): SyncStatus {
  const writes = workspace?.outbox.heads ?? [];
  const uploads = workspace?.uploads.all ?? [];
  const stranded = workspace
    ? workspace.outbox.shelf.unreadable.size + workspace.leftWork.all.length
    : 0;
  return {
    online: workspace?.feed.online ?? true,
    pendingWrites: writes.length,
    pendingUploads: uploads.length,
    refused: [...writes, ...uploads].filter(({ refusal }) => refusal).length + stranded,
  };
}

/** Also works while nobody is signed in. */
export const useSyncStatus = (): SyncStatus => useOptionalSelection(statusOf);
