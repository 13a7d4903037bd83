import type { Customer, CustomerChanges, CustomerFields } from '../../domain/customers/customer';
import { call, echoOf, getPage, type Api } from './api';
import { create, patch, type Target } from './write';

export const listCustomers = (api: Api, query: { q?: string; cursor?: string }) =>
  getPage<Customer>(api, '/customers', query);

export const getCustomer = (api: Api, id: string) =>
  call<Customer>(api, { url: `/customers/${encodeURIComponent(id)}` }, echoOf(id));

export const createCustomer = (api: Api, target: Target, fields: CustomerFields) =>
  create<Customer>(api, target, '/customers', fields);

export const editCustomer = (api: Api, target: Target, changes: CustomerChanges) =>
  patch<Customer>(api, target, `/customers/${target.id}`, changes);
