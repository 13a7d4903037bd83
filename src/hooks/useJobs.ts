import { jobListing, type JobFilter } from '../sync/reads/listings';
import { useList, type ListOptions } from './useList';
import { useRecord } from './useRead';

export const useJobs = (filter: JobFilter = {}, options?: ListOptions) =>
  useList(jobListing, filter, options);

export const useJob = (id: string | null | undefined) => useRecord('job', id);
