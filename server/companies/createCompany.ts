import { randomUUID } from 'node:crypto';
import {
  FIRST_JOB_NUMBER,
  STARTING_RATES,
  type Company,
  type NewCompany,
} from '../../domain/accounts/company';
import type { Account } from '../../domain/accounts/user';
import { assertSignupOpen } from '../auth/signUp';
import { invalidState } from '../errors';
import type { Parts } from '../parts';

export const startingCompany = (details: NewCompany): Company => ({
  id: randomUUID(),
  ...details,
  ...STARTING_RATES,
  nextJobNumber: FIRST_JOB_NUMBER,
  legalName: '',
  address: '',
  phone: '',
  usdotNumber: '',
  stateNumber: '',
  paymentForms: '',
  terms: '',
  valuationStatement: '',
  logo: null,
});

export const createCompany = (
  parts: Parts,
  founder: Account,
  details: NewCompany,
): Promise<Company> =>
  parts.database.transaction(async (stores) => {
    await stores.lock('companies');
    await stores.lock(founder.email);
    if ((await stores.users.findLogin(founder.email))?.account.companyId) {
      throw invalidState('alreadyInCompany');
    }
    await assertSignupOpen(parts, stores);

    const company = startingCompany(details);
    await stores.companies.add(company);
    await stores.users.update(founder.id, { companyId: company.id, role: 'admin' });
    return company;
  });
