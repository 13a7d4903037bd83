import type { Truck } from '../../domain/accounts/truck';

export interface TruckStore {
  find(companyId: string, id: string): Promise<Truck | undefined>;
  list(companyId: string): Promise<Truck[]>;
  /** False if the id is taken. */
  add(truck: Truck): Promise<boolean>;
  update(truck: Truck): Promise<void>;
}
