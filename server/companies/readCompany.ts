import type { Company } from '../../domain/accounts/company';
import { found } from '../errors';
import type { View } from '../writes/work';

export const readCompany = async ({ stores, user }: View): Promise<Company> =>
  found(await stores.companies.find(user.companyId), 'company');
