import type { Truck, TruckChanges } from '../../domain/accounts/truck';
import { takeOffComingJobs } from '../schedule/takeOffComingJobs';
import type { Work } from '../writes/work';
import { readTruck } from './readTrucks';

export async function changeTruck(work: Work, id: string, changes: TruckChanges): Promise<Truck> {
  await work.hold(id);
  const truck = { ...(await readTruck(work, id)), ...changes };
  await work.stores.trucks.update(truck);
  if (!truck.active) await takeOffComingJobs(work, id);
  work.changed('truck', id);
  return truck;
}
