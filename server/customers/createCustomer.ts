import { randomUUID } from 'node:crypto';
import type { Customer, NewCustomer } from '../../domain/customers/customer';
import { idTaken } from '../errors';
import type { Work } from '../writes/work';

export async function createCustomer(
  work: Work,
  { id = randomUUID(), ...fields }: NewCustomer,
): Promise<Customer> {
  const { stores, companyId, now } = work;
  const customer = { id, companyId, ...fields, createdAt: now, version: 1 };
  if (!(await stores.customers.add(customer))) {
    throw idTaken(await stores.customers.find(companyId, id), 'customer');
  }
  work.changed('customer', id);
  return { ...customer, jobCount: 0 };
}
