import type { NewTruck, Truck, TruckChanges } from '../../domain/accounts/truck';
import { call, echoOf, getPage, type Api } from './api';

export const listTrucks = async (api: Api) => (await getPage<Truck>(api, '/trucks')).items;

/** The id doubles as the key, so that trying again after a lost reply adds no second truck. */
export const addTruck = (api: Api, id: string, fields: NewTruck) =>
  call<Truck>(
    api,
    { method: 'POST', url: '/trucks', data: { ...fields, id }, headers: { 'Idempotency-Key': id } },
    echoOf(id),
  );

export const changeTruck = (api: Api, id: string, data: TruckChanges) =>
  call<Truck>(api, { method: 'PATCH', url: `/trucks/${id}`, data }, echoOf(id));
