import { foldText, matchesCustomer } from '../../../domain/search';
import type { CustomerRow, CustomerStore } from '../../../server/customers/store';
import { ownedBy, sliceOf } from './select';
import type { Tables } from './tables';

export function customerStore({ customers, jobs }: Tables): CustomerStore {
  const joined = (row: CustomerRow) => ({
    ...row,
    jobCount: jobs.where((job) => job.customerId === row.id).length,
  });

  return {
    async find(companyId, id) {
      const row = ownedBy(companyId, customers.get(id));
      return row && joined(row);
    },
    async list(companyId, search, slice) {
      const rows = customers.where(
        (row) => row.companyId === companyId && (!search || matchesCustomer(search, row)),
      );
      return sliceOf(rows, (row) => [foldText(row.name), row.id], 1, slice).map(joined);
    },
    add: async (customer) => customers.insert(customer.id, customer),
    update: async (customer) => customers.put(customer.id, customer),
  };
}
