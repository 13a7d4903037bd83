import type { DeviceSession } from '../../domain/accounts/session';
import { command, getPage, type Api } from './api';

export const listSessions = async (api: Api, userId: string) =>
  (await getPage<DeviceSession>(api, `/users/${userId}/sessions`)).items;

export const endSession = (api: Api, userId: string, id: string) =>
  command(api, 'DELETE', `/users/${userId}/sessions/${id}`);
