import { useMemo } from 'react';
import { useSessionContext } from '../context/SessionProvider';
import type { Workspace } from '../sync/Workspace';
import { useOptionalSelection } from './useWorkspace';

export interface SyncStatus {
  /** Whether the server answers, whatever the platform says of the network. */
  online: boolean;
  /** Unsent edits. All of one job's unsent field entries count as one. */
  pendingWrites: number;
  pendingUploads: number;
  /** How many of those the server refused. */
  refused: number;
}

function statusOf(workspace: Workspace | null): SyncStatus {
  const writes = workspace?.outbox.heads ?? [];
  const uploads = workspace?.uploads.all ?? [];
  return {
    online: workspace?.feed.online ?? true,
    pendingWrites: writes.length,
    pendingUploads: uploads.length,
    refused: [...writes, ...uploads].filter(({ refusal }) => refusal).length,
  };
}

/** Also works while nobody is signed in. */
export function useSyncStatus(): SyncStatus & { syncNow(): void } {
  const { workspace } = useSessionContext();
  const status = useOptionalSelection(statusOf);
  return useMemo(() => ({ ...status, syncNow: () => workspace?.wake() }), [status, workspace]);
}
