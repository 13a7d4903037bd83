import type { CompanyStore } from '../../../server/companies/store';
import type { TruckStore } from '../../../server/trucks/store';
import { ownedBy } from './select';
import type { Tables } from './tables';

export const companyStore = ({ companies }: Tables): CompanyStore => ({
  exists: async () => companies.where(() => true).length > 0,
  find: async (id) => companies.get(id),
  add: async (company) => companies.put(company.id, company),
  update: async (id, changes) => companies.patch(id, changes),
  async takeJobNumber(id) {
    const { nextJobNumber } = companies.at(id);
    companies.patch(id, { nextJobNumber: nextJobNumber + 1 });
    return nextJobNumber;
  },
});

export const truckStore = ({ trucks }: Tables): TruckStore => ({
  find: async (companyId, id) => ownedBy(companyId, trucks.get(id)),
  list: async (companyId) => trucks.where((row) => row.companyId === companyId),
  add: async (truck) => trucks.insert(truck.id, truck),
  update: async (truck) => trucks.put(truck.id, truck),
});
