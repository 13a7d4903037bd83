import type { ChangeStore } from '../../../server/changes/store';
import type { ReceiptStore } from '../../../server/writes/store';
import type { Tables } from './tables';

export const receiptStore = ({ receipts }: Tables): ReceiptStore => ({
  find: async (userId, key) => receipts.get(`${userId} ${key}`),
  add: async (receipt) => receipts.put(`${receipt.userId} ${receipt.key}`, receipt),
});

export const changeStore = (
  { changes, counters, jobs, crewHistory }: Tables,
  notify: (companyId: string) => void,
): ChangeStore => ({
  async publish(companyId, records) {
    const counter = (counters.get(companyId) ?? 0) + 1;
    counters.put(companyId, counter);
    for (const { kind, id } of records)
      changes.put(`${kind} ${id}`, { companyId, kind, id, counter });
    notify(companyId);
  },
  counter: async (companyId) => counters.get(companyId) ?? 0,
  since: async (companyId, counter, limit) =>
    changes
      .where((row) => row.companyId === companyId && row.counter > counter)
      .sort((a, b) => b.counter - a.counter)
      .slice(0, limit)
      .map((row) => ({
        ...row,
        crewIds: jobs.get(row.id)?.crewIds ?? [],
        deliveryCrewIds: jobs.get(row.id)?.deliveryCrewIds ?? [],
        everCrewIds: crewHistory.get(row.id) ?? [],
      })),
});
