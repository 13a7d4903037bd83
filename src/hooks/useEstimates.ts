import { estimateListing, type EstimateFilter } from '../sync/reads/listings';
import { useList, type ListOptions } from './useList';
import { useRecord } from './useRead';

export const useEstimates = (filter: EstimateFilter = {}, options?: ListOptions) =>
  useList(estimateListing, filter, options);

export const useEstimate = (id: string | null | undefined) => useRecord('estimate', id);
