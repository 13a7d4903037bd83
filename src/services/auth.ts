import { z } from 'zod';
import {
  accountSchema,
  signedInSchema,
  type Account,
  type SignedIn,
} from '../../domain/accounts/user';
import { call, type Api } from './api';

export interface Credentials {
  email: string;
  password: string;
}

export const login = (api: Api, data: Credentials) =>
  call<SignedIn>(api, { method: 'POST', url: '/auth/login', data }, signedInSchema);

export const logout = (api: Api) =>
  call<unknown>(api, { method: 'POST', url: '/auth/logout' }, z.unknown());

export const getMe = (api: Api) => call<Account>(api, { url: '/me' }, accountSchema);
