import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { Signal } from '../sync/Signal';
import { useSessionContext } from './SessionProvider';

const SignalContext = createContext<Signal | null>(null);

/** While `paused`, workspace changes do not re-render `children`, which catch up on resume. */
export function PausableUpdates({ paused, children }: PropsWithChildren<{ paused: boolean }>) {
  const source = useChangeSignal();
  const [signal] = useState(() => new Signal());
  useEffect(() => {
    if (paused) return;
    signal.raise();
    return source?.subscribe(signal.raise);
  }, [paused, signal, source]);
  return <SignalContext value={signal}>{children}</SignalContext>;
}

/** The workspace's change signal, as relayed by the nearest `PausableUpdates`. */
export function useChangeSignal(): Signal | undefined {
  const { workspace } = useSessionContext();
  return use(SignalContext) ?? workspace?.signal;
}
