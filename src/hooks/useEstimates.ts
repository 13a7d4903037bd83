import { getPipeline } from '../services/estimates';
import { estimateListing, type EstimateFilter } from '../sync/reads/listings';
import { valueRead } from '../sync/reads/values';
import { useList, type ListOptions } from './useList';
import { useCachedRead, useRecord } from './useRead';

export const useEstimates = (filter: EstimateFilter = {}, options?: ListOptions) =>
  useList(estimateListing, filter, options);

export const useEstimate = (id: string | null | undefined) => useRecord('estimate', id);

const pipelineRead = valueRead('pipeline', ['estimate'], getPipeline);
export const usePipeline = () => useCachedRead(pipelineRead);
