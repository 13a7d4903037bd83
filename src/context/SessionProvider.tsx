import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createSession, type Session, type SessionState } from '../store/session';
import { systemClock } from '../sync/environment';
import { useDevice } from './DeviceProvider';

const SessionContext = createContext<(SessionState & Session['actions']) | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [session] = useState(() =>
    createSession({ device, clock: systemClock }, { address: () => device.server.current() }),
  );
  const [unreadable, setUnreadable] = useState<Error>();
  useEffect(() => {
    session.start().catch(setUnreadable);
    return () => void session.stop();
  }, [session]);

  const state = useStore(session.store);
  const value = useMemo(() => ({ ...state, ...session.actions }), [state, session]);
  // Without its storage the app can keep no promise, so the error boundary takes over.
  if (unreadable) throw unreadable;
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSessionContext() {
  const session = use(SessionContext);
  if (!session) throw new Error('This needs a SessionProvider above it.');
  return session;
}
