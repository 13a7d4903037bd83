import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useChangeSignal } from '../context/PausableUpdates';
import { useSessionContext } from '../context/SessionProvider';
import type { Read } from '../sync/reads/Reads';
import type { Workspace } from '../sync/Workspace';

export function useWorkspace(): Workspace {
  const { workspace } = useSessionContext();
  if (!workspace) throw new Error('Nobody is signed in to a company.');
  return workspace;
}

const never = () => () => undefined;

/** Like `useSelection`, for what is also shown while nobody is signed in. */
export function useOptionalSelection<Selection>(
  select: (workspace: Workspace | null) => Selection,
): Selection {
  const { workspace } = useSessionContext();
  const signal = useChangeSignal();
  const stable = useShallow(select);
  return useSyncExternalStore(signal?.subscribe ?? never, () => stable(workspace));
}

/** Renders again only when the selection changes, compared one level deep. */
export function useSelection<Selection>(select: (workspace: Workspace) => Selection): Selection {
  const workspace = useWorkspace();
  return useOptionalSelection(() => select(workspace));
}

/** Fetches a read and keeps it fresh while the component is mounted. */
export function useWatch(read: Read | null): void {
  const { reads } = useWorkspace();
  useEffect(() => (read ? reads.watch(read) : undefined), [reads, read]);
}
