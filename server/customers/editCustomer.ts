import type { Customer, CustomerEdit } from '../../domain/customers/customer';
import { assertVersion } from '../errors';
import type { Work } from '../writes/work';
import { readCustomer } from './readCustomers';

export async function editCustomer(
  work: Work,
  id: string,
  { version, ...changes }: CustomerEdit,
): Promise<Customer> {
  await work.hold(id);
  const current = await readCustomer(work, id);
  assertVersion(current, version);

  const customer = { ...current, ...changes, version: version + 1 };
  await work.stores.customers.update(customer);
  work.changed('customer', id);
  // Estimates and jobs show the customer's name and number.
  for (const { estimateId, jobId } of await work.stores.estimates.idsOfCustomer(id)) {
    work.changed('estimate', estimateId);
    if (jobId) work.changed('job', jobId);
  }
  return customer;
}
