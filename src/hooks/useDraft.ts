import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSessionContext } from '../context/SessionProvider';
import type { Drafts } from '../store/drafts';

export function useDrafts(): Drafts {
  const { drafts } = useSessionContext();
  if (!drafts) throw new Error('Nobody is signed in to a company.');
  return drafts;
}

/** Plain JSON that outlives a kill. Saving causes no render, so it can follow every keystroke. */
export function useDraft<Value>(key: string) {
  const drafts = useDrafts();
  return useMemo(
    () => ({
      read: () => drafts.store.getState()[key] as Value | undefined,
      /** Resolves to whether it reached the disk. */
      save: (value: Value) => drafts.save(key, value),
      clear: () => drafts.save(key, undefined),
    }),
    [drafts, key],
  );
}

/** Follows a draft as it changes. */
export function useDraftValue<Value>(key: string): Value | undefined {
  return useStore(useDrafts().store, useDraft<Value>(key).read);
}
