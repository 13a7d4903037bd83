import type { Customer } from '../../domain/customers/customer';
import type { SearchTerms } from '../../domain/search';
import type { Slice } from '../http/paging';

export type CustomerRow = Omit<Customer, 'jobCount'>;
export type CustomerKey = [foldedName: string, id: string];

export interface CustomerStore {
  find(companyId: string, id: string): Promise<Customer | undefined>;
  list(
    companyId: string,
    search: SearchTerms | undefined,
    slice: Slice<CustomerKey>,
  ): Promise<Customer[]>;
  /** False if the id is taken. */
  add(customer: CustomerRow): Promise<boolean>;
  update(customer: CustomerRow): Promise<void>;
}
