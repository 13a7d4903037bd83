import { customerListing, type CustomerFilter } from '../sync/reads/listings';
import { useList, type ListOptions } from './useList';
import { useRecord } from './useRead';

export const useCustomers = (filter: CustomerFilter = {}, options?: ListOptions) =>
  useList(customerListing, filter, options);

export const useCustomer = (id: string | null | undefined) => useRecord('customer', id);
