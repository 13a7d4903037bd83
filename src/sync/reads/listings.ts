import { compareText } from '../../../domain/compareText';
import type { EstimateQuery } from '../../../domain/estimates/estimate';
import type { JobQuery } from '../../../domain/jobs/job';
import { isOnEitherCrew } from '../../../domain/permissions';
import { hasTripBetween } from '../../../domain/schedule/trips';
import { foldName } from '../../../domain/search';
import { listCustomers } from '../../services/customers';
import { listEstimates } from '../../services/estimates';
import { listJobs } from '../../services/jobs';
import type { Listing } from './listRead';

export type CustomerFilter = { q?: string };
export type EstimateFilter = Omit<EstimateQuery, 'cursor'>;
export type JobFilter = Omit<JobQuery, 'cursor'>;

const fits = <Value>(wanted: Value | undefined, value: Value) => (wanted ?? value) === value;

export const customerListing = (query: CustomerFilter): Listing<'customer'> => ({
  subject: 'customer',
  query,
  getPage: (api, cursor) => listCustomers(api, { ...query, cursor }),
  admits: () => true,
  searchable: (customer) => customer,
  compare: (a, b) => compareText(foldName(a.name), foldName(b.name)),
});

export const estimateListing = (query: EstimateFilter): Listing<'estimate'> => ({
  subject: 'estimate',
  query,
  getPage: (api, cursor) => listEstimates(api, { ...query, cursor }),
  admits: ({ status, customerId }) =>
    fits(query.status, status) && fits(query.customerId, customerId),
  searchable: ({ customerName, jobNumber }) => ({ name: customerName, jobNumber }),
  compare: (a, b) => compareText(b.createdAt, a.createdAt),
});

export const jobListing = (query: JobFilter): Listing<'job'> => ({
  subject: 'job',
  query,
  getPage: (api, cursor) => listJobs(api, { ...query, cursor }),
  admits: (job, userId) =>
    fits(query.status, job.status) &&
    fits(query.customerId, job.customerId) &&
    hasTripBetween(query.mine ? job : { ...job, deliveryDate: null }, query.from, query.to) &&
    (!query.mine || isOnEitherCrew(userId, job)),
  searchable: (job) => ({
    name: job.customerName,
    phone: job.customerPhone,
    jobNumber: job.number,
  }),
  compare: (a, b) => (compareText(a.date, b.date) || a.number - b.number) * (query.from ? 1 : -1),
});
