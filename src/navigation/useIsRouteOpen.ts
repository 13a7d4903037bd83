import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useProvided } from '../context/useProvided';
import type { RootParams, TabRoute } from './routes';

/** For components outside the navigators, where `useNavigationState` is unavailable. */
export function useIsRouteOpen(name: keyof RootParams | TabRoute): boolean {
  const root = useProvided(NavigationContainerRefContext, 'NavigationContainer');
  const subscribe = useCallback(
    (listener: () => void) => root.addListener('state', listener),
    [root],
  );
  return useSyncExternalStore(subscribe, () => root.getCurrentRoute()?.name === name);
}
