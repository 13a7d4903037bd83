import {
  companySchema,
  ratesSchema,
  type Company,
  type CompanyChanges,
  type NewCompany,
  type Rates,
} from '../../domain/accounts/company';
import { call, type Api } from './api';

const companyMark = companySchema.pick({ id: true, timeZone: true });

export const getCompany = (api: Api) => call<Company>(api, { url: '/company' }, companyMark);

export const createCompany = (api: Api, data: NewCompany) =>
  call<Company>(api, { method: 'POST', url: '/companies', data }, companyMark);

export const changeCompany = (api: Api, data: CompanyChanges) =>
  call<Company>(api, { method: 'PATCH', url: '/company', data }, companyMark);

export const changeRates = (api: Api, data: Partial<Rates>) =>
  call<Rates>(api, { method: 'PATCH', url: '/rates', data }, ratesSchema);
