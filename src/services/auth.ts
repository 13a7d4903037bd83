import { z } from 'zod';
import type {
  Joining,
  Login,
  PasswordChange,
  Registration,
  Reset,
  Verification,
} from '../../domain/accounts/credentials';
import { serverInfoSchema, type ServerInfo } from '../../domain/accounts/server';
import {
  accountSchema,
  signedInSchema,
  type Account,
  type ProfileChanges,
  type SignedIn,
} from '../../domain/accounts/user';
import { call, command, type Api } from './api';

const signingIn =
  <Proof>(url: string) =>
  (api: Api, data: Proof) =>
    call<SignedIn>(api, { method: 'POST', url, data }, signedInSchema);

export const login = signingIn<Login>('/auth/login');
export const verifyAddress = signingIn<Verification>('/auth/verify');
export const acceptInvite = signingIn<Joining>('/auth/accept-invite');

export const register = (api: Api, data: Registration) =>
  command(api, 'POST', '/auth/register', data);

export const askForReset = (api: Api, email: string) =>
  command(api, 'POST', '/auth/forgot', { email });

export const resetPassword = (api: Api, data: Reset) => command(api, 'POST', '/auth/reset', data);

export const changePassword = (api: Api, data: PasswordChange) =>
  command(api, 'POST', '/me/password', data);

export const logout = (api: Api) => command(api, 'POST', '/auth/logout');

export const getMe = (api: Api) => call<Account>(api, { url: '/me' }, accountSchema);

export const changeProfile = (api: Api, data: ProfileChanges) =>
  call<Account>(api, { method: 'PATCH', url: '/me', data }, accountSchema);

export const getServerInfo = (api: Api) =>
  call<ServerInfo>(api, { url: '/server' }, serverInfoSchema);

export const listTimeZones = (api: Api) =>
  call<string[]>(api, { url: '/time-zones' }, z.array(z.string()));
