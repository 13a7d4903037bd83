import type { Truck, TruckChanges } from '../../domain/accounts/truck';
import type { Work } from '../writes/work';
import { readTruck } from './readTrucks';

export async function changeTruck(work: Work, id: string, changes: TruckChanges): Promise<Truck> {
  await work.hold(id);
  const truck = { ...(await readTruck(work, id)), ...changes };
  await work.stores.trucks.update(truck);
  work.changed('truck', id);
  return truck;
}
