import { randomUUID } from 'node:crypto';
import type { NewTruck, Truck } from '../../domain/accounts/truck';
import { idTaken } from '../errors';
import type { Work } from '../writes/work';

export async function addTruck(
  work: Work,
  { id = randomUUID(), ...fields }: NewTruck,
): Promise<Truck> {
  const { stores, companyId } = work;
  const truck = { id, companyId, ...fields, active: true };
  if (!(await stores.trucks.add(truck)))
    throw idTaken(await stores.trucks.find(companyId, id), 'truck');
  work.changed('truck', id);
  return truck;
}
