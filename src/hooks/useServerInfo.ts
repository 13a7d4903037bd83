import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceProvider';
import { useSessionContext } from '../context/SessionProvider';
import type { Api } from '../services/api';
import { getServerInfo, listTimeZones } from '../services/auth';
import { ifPossible } from '../sync/failure';

/** For what needs no session, and so has no cache. Undefined until the server has answered. */
function usePublicRead<Value>(get: (api: Api) => Promise<Value>): Value | undefined {
  const { api } = useSessionContext();
  const { onWake } = useDevice();
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const read = () => void ifPossible(get(api).then(setValue));
    read();
    return onWake(read);
  }, [api, get, onWake]);
  return value;
}

export const useServerInfo = () => usePublicRead(getServerInfo);
export const useTimeZones = () => usePublicRead(listTimeZones);
