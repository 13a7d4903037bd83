import { sumExactly } from '../../../domain/money';
import { matchesSearch } from '../../../domain/search';
import { wallClock } from '../../../domain/zones';
import type { EstimateRow, EstimateStore } from '../../../server/estimates/store';
import { is, ownedBy, sliceOf } from './select';
import type { Tables } from './tables';

export function estimateStore({ customers, estimates, jobs }: Tables): EstimateStore {
  function joined(row: EstimateRow) {
    const [job] = jobs.where(({ estimateId }) => estimateId === row.id);
    const customerName = customers.at(row.customerId).name;
    return { ...row, customerName, jobId: job?.id ?? null, jobNumber: job?.number ?? null };
  }

  return {
    async find(companyId, id) {
      const row = ownedBy(companyId, estimates.get(id));
      return row && joined(row);
    },
    async list(companyId, { status, customerId, search }, slice) {
      const rows = estimates.where(
        (row) =>
          row.companyId === companyId &&
          is(status, row.status) &&
          is(customerId, row.customerId) &&
          (!search ||
            matchesSearch(search, {
              ...customers.at(row.customerId),
              jobNumber: joined(row).jobNumber,
            })),
      );
      return sliceOf(rows, (row) => [row.createdAt, row.id], -1, slice).map(joined);
    },
    idsOfCustomer: async (customerId) =>
      estimates
        .where((row) => row.customerId === customerId)
        .map((row) => ({ estimateId: row.id, jobId: joined(row).jobId })),
    async tally(companyId, statuses, since) {
      const rows = estimates
        .where((row) => row.companyId === companyId && statuses.includes(row.status))
        .filter(
          (row) => !since || wallClock(row.answeredAt ?? 0, since.timeZone).date >= since.date,
        );
      return { count: rows.length, total: sumExactly(rows.map((row) => row.total)) };
    },
    add: async (estimate) => estimates.insert(estimate.id, estimate),
    update: async (estimate) => estimates.put(estimate.id, estimate),
  };
}
