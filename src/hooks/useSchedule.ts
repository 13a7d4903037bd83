import type { ScheduleQuery } from '../../domain/schedule/query';
import { hasTripBetween } from '../../domain/schedule/trips';
import { getSchedule } from '../services/schedule';
import { jobListing } from '../sync/reads/listings';
import type { Listing } from '../sync/reads/listRead';
import { useList, type ListOptions } from './useList';

function scheduleListing({ from, to }: ScheduleQuery & { q?: string }): Listing<'job'> {
  // The extra key keeps it apart, in the cache, from the Jobs list of the same days.
  const query = { from, to, q: undefined, schedule: true };
  return {
    ...jobListing(query),
    getPage: (api) => getSchedule(api, { from, to }),
    admits: (job) => hasTripBetween(job, from, to),
  };
}

/** Every job with a pickup or a delivery in the range, for the office. */
export const useSchedule = (from: string, to: string, options?: ListOptions) =>
  useList(scheduleListing, { from, to, q: undefined }, options);
