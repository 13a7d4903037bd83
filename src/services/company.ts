import { companySchema, type Company } from '../../domain/accounts/company';
import { call, type Api } from './api';

export const getCompany = (api: Api) =>
  call<Company>(api, { url: '/company' }, companySchema.pick({ id: true, timeZone: true }));
