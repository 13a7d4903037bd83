import type { Customer } from '../../domain/customers/customer';
import type { Contact } from '../../domain/customers/duplicates';
import type { CustomerTerms } from '../../domain/search';
import type { Slice } from '../http/paging';

export type CustomerRow = Omit<Customer, 'jobCount'>;
export type CustomerKey = [foldedName: string, id: string];

export interface CustomerStore {
  find(companyId: string, id: string): Promise<Customer | undefined>;
  /** By name, after those that start as the search does. */
  list(
    companyId: string,
    search: CustomerTerms | undefined,
    slice: Slice<CustomerKey>,
  ): Promise<Customer[]>;
  hasMatch(companyId: string, search: CustomerTerms): Promise<boolean>;
  /** Returns the `spellings` that are a word of some customer's name. */
  findWords(companyId: string, spellings: string[]): Promise<string[]>;
  /** Returns the `spellings` that such a word starts with. */
  findWordPrefixes(companyId: string, spellings: string[]): Promise<string[]>;
  contacts(companyId: string): Promise<Contact[]>;
  /** False if the id is taken. */
  add(customer: CustomerRow): Promise<boolean>;
  addMany(customers: CustomerRow[]): Promise<void>;
  /** Keeps search quick after many were added at once. */
  retune(): Promise<void>;
  update(customer: CustomerRow): Promise<void>;
}
