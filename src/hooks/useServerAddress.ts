import { useState } from 'react';
import { useDevice } from '../context/DeviceProvider';
import { getServerInfo } from '../services/auth';

/** The server that a phone talks to. Null in a browser, which has no choice. */
export function useServerAddress() {
  const { current, change } = useDevice().server;
  const [address, setAddress] = useState(current);
  if (!change) return null;

  return {
    address,
    /** Keeps the address only once a Ladewell server has answered there. */
    async connect(next: string): Promise<void> {
      await getServerInfo({ address: () => next });
      change(next);
      setAddress(next);
    },
  };
}
