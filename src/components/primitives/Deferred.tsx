import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts `children` in an interruptible background render, so that the tap that opened them is
 * painted first. Later updates are not deferred.
 */
export function Deferred({ fallback, children }: PropsWithChildren<{ fallback?: ReactNode }>) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : fallback;
}
