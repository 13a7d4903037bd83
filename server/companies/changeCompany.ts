import type { Company, CompanyChanges, Rates } from '../../domain/accounts/company';
import type { Work } from '../writes/work';
import { readCompany } from './readCompany';

export async function changeCompany(
  work: Work,
  changes: CompanyChanges | Partial<Rates>,
): Promise<Company> {
  await work.stores.companies.update(work.companyId, changes);
  work.changed('company', work.companyId);
  return readCompany(work);
}
