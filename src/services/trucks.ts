import type { Truck } from '../../domain/accounts/truck';
import { getPage, type Api } from './api';

export const listTrucks = async (api: Api) => (await getPage<Truck>(api, '/trucks')).items;
