import type { Teammate } from '../../domain/accounts/user';
import { getPage, type Api } from './api';

export const listTeam = async (api: Api) => (await getPage<Teammate>(api, '/users')).items;
