import { z } from 'zod';
import type { Customer } from '../../domain/customers/customer';
import { foldName } from '../../domain/search';
import { idSchema, noteSchema, type Page, type PageQuery } from '../../domain/values';
import { found } from '../errors';
import { pagedBy } from '../http/paging';
import { searched } from '../search/searched';
import type { View } from '../writes/work';
import type { CustomerKey } from './store';

const byName = pagedBy<Customer, CustomerKey>(z.tuple([noteSchema, idSchema]), (customer) => [
  foldName(customer.name),
  customer.id,
]);

export const listCustomers = (
  { stores, user }: View,
  { q, cursor }: PageQuery,
  size?: number,
): Promise<Page<Customer>> =>
  byName(
    cursor,
    searched({ stores, user }, q, async (search, slice) =>
      search?.jobNumber === undefined
        ? stores.customers.list(user.companyId, search?.customer, slice)
        : [],
    ),
    size,
  );

export const readCustomer = async ({ stores, user }: View, id: string): Promise<Customer> =>
  found(await stores.customers.find(user.companyId, id), 'customer');
