import { endSession, listSessions } from '../services/sessions';
import { valueRead } from '../sync/reads/values';
import { useOnlineCall } from './useOnlineCall';
import { useCachedRead } from './useRead';

export const useDeviceSessions = (userId: string) =>
  useCachedRead(valueRead(`sessions ${userId}`, ['user'], (api) => listSessions(api, userId)));

export const useEndSession = () => useOnlineCall(endSession, 'user');
