import type { Estimate, EstimateQuery, EstimateStatus } from '../../domain/estimates/estimate';
import type { SearchTerms } from '../../domain/search';
import type { Slice } from '../http/paging';

export type EstimateRow = Omit<Estimate, 'customerName' | 'jobId' | 'jobNumber'>;
export type EstimateKey = [createdAt: string, id: string];

export interface EstimateFilter extends Omit<EstimateQuery, 'q' | 'cursor'> {
  search?: SearchTerms;
}

export interface EstimateStore {
  find(companyId: string, id: string): Promise<Estimate | undefined>;
  /** The newest first. */
  list(companyId: string, filter: EstimateFilter, slice: Slice<EstimateKey>): Promise<Estimate[]>;
  idsOfCustomer(customerId: string): Promise<{ estimateId: string; jobId: string | null }[]>;
  /** How many have one of the statuses, and what they come to. */
  tally(
    companyId: string,
    statuses: EstimateStatus[],
    answeredSince?: { date: string; timeZone: string },
  ): Promise<{ count: number; total: number }>;
  /** False if the id is taken. */
  add(estimate: EstimateRow): Promise<boolean>;
  update(estimate: EstimateRow): Promise<void>;
}
