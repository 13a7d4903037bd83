import { foldName, matchesSearch, nameWords, typedName } from '../../../domain/search';
import type { CustomerKey, CustomerRow, CustomerStore } from '../../../server/customers/store';
import { ownedBy, sliceOf } from './select';
import type { Tables } from './tables';

export function customerStore({ customers, jobs }: Tables): CustomerStore {
  const all = (companyId: string) => customers.where((row) => row.companyId === companyId);
  const joined = (row: CustomerRow) => ({
    ...row,
    jobCount: jobs.where((job) => job.customerId === row.id).length,
  });
  const listWords = (companyId: string) => all(companyId).flatMap(({ name }) => nameWords(name));

  return {
    async find(companyId, id) {
      const row = ownedBy(companyId, customers.get(id));
      return row && joined(row);
    },
    async list(companyId, customer, { after, limit }) {
      const rows = all(companyId).filter((row) => !customer || matchesSearch({ customer }, row));
      const lead = customer ? typedName(customer) : '';
      const ranked = ([name, id]: CustomerKey) => [Number(!name.startsWith(lead)), name, id];
      const slice = { after: after && ranked(after), limit };
      return sliceOf(rows, (row) => ranked([foldName(row.name), row.id]), 1, slice).map(joined);
    },
    hasMatch: async (companyId, customer) =>
      all(companyId).some((row) => matchesSearch({ customer }, row)),
    async findWords(companyId, spellings) {
      const words = listWords(companyId);
      return spellings.filter((spelling) => words.includes(spelling));
    },
    async findWordPrefixes(companyId, spellings) {
      const words = listWords(companyId);
      return spellings.filter((spelling) => words.some((word) => word.startsWith(spelling)));
    },
    contacts: async (companyId) => all(companyId),
    add: async (customer) => customers.insert(customer.id, customer),
    addMany: async (added) => added.forEach((customer) => customers.put(customer.id, customer)),
    retune: async () => undefined,
    update: async (customer) => customers.put(customer.id, customer),
  };
}
