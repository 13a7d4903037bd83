import { z } from 'zod';
import type { Estimate, EstimateQuery } from '../../domain/estimates/estimate';
import { idSchema, timestampSchema, type Page } from '../../domain/values';
import { found } from '../errors';
import { pagedBy } from '../http/paging';
import { searched } from '../search/searched';
import type { View } from '../writes/work';
import type { EstimateKey } from './store';

const byAge = pagedBy<Estimate, EstimateKey>(z.tuple([timestampSchema, idSchema]), (estimate) => [
  estimate.createdAt,
  estimate.id,
]);

export const listEstimates = (
  { stores, user }: View,
  { q, cursor, ...filter }: EstimateQuery,
  size?: number,
): Promise<Page<Estimate>> =>
  byAge(
    cursor,
    searched({ stores, user }, q, (search, slice) =>
      stores.estimates.list(user.companyId, { ...filter, search }, slice),
    ),
    size,
  );

export const readEstimate = async ({ stores, user }: View, id: string): Promise<Estimate> =>
  found(await stores.estimates.find(user.companyId, id), 'estimate');
