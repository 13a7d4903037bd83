import { z } from 'zod';
import type { Customer } from '../../domain/customers/customer';
import { foldText, searchTerms } from '../../domain/search';
import { idSchema, noteSchema, type Page, type PageQuery } from '../../domain/values';
import { found } from '../errors';
import { pagedBy } from '../http/paging';
import type { View } from '../writes/work';
import type { CustomerKey } from './store';

const byName = pagedBy<Customer, CustomerKey>(z.tuple([noteSchema, idSchema]), (customer) => [
  foldText(customer.name),
  customer.id,
]);

export const listCustomers = (
  { stores, user }: View,
  { q, cursor }: PageQuery,
): Promise<Page<Customer>> =>
  byName(cursor, (slice) => stores.customers.list(user.companyId, searchTerms(q), slice));

export const readCustomer = async ({ stores, user }: View, id: string): Promise<Customer> =>
  found(await stores.customers.find(user.companyId, id), 'customer');
