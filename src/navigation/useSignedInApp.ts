import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceProvider';
import { useSession } from '../hooks/useSession';
import { loadSignedInApp } from './loadSignedInApp';
import type * as signedInApp from './signedInApp';

export type SignedInApp = typeof signedInApp;

/** Lets Sign In paint before the preload competes for the network and the main thread. */
const PRELOAD_DELAY_MS = 300;

/** Loads the screens behind Sign In. Throws if a session needs them and they fail to load. */
export function useSignedInApp(): SignedInApp | undefined {
  const { token } = useDevice();
  const { status } = useSession();
  const [app, setApp] = useState<SignedInApp>();
  const [error, setError] = useState<Error>();

  useEffect(() => {
    if (app) return;
    // A failed preload is retried when `status` changes.
    const preload = () => loadSignedInApp().then(setApp, () => undefined);

    if (status === 'signedOut' || status === 'expired') {
      const timer = setTimeout(preload, PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }
    if (status === 'starting') {
      // Runs in parallel with the session's start, which reports an unreadable token.
      token.read().then(
        (stored) => (stored ? preload() : undefined),
        () => undefined,
      );
    } else {
      loadSignedInApp().then(setApp, setError);
    }
    return undefined;
  }, [app, status, token]);

  if (error) throw error;
  return app;
}
