import type { Truck } from '../../domain/accounts/truck';
import { found } from '../errors';
import type { View } from '../writes/work';

// "Truck 2" comes before "Truck 10".
const names = new Intl.Collator('en', { numeric: true });

export const listTrucks = async ({ stores, user }: View): Promise<Truck[]> =>
  (await stores.trucks.list(user.companyId)).sort((a, b) => names.compare(a.name, b.name));

export const readTruck = async ({ stores, user }: View, id: string): Promise<Truck> =>
  found(await stores.trucks.find(user.companyId, id), 'truck');
