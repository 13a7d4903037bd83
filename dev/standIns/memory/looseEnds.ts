import { jobAllows } from '../../../domain/jobs/states';
import { MOST_OF_A_KIND, unansweredSchema } from '../../../domain/today/looseEnds';
import type { LooseEndStore } from '../../../server/today/store';
import { summariesWhere } from './schedule';
import type { Tables } from './tables';

export const looseEndStore = (tables: Tables): LooseEndStore => ({
  jobs: async (companyId, { today, dueBy }) =>
    summariesWhere(tables, companyId, (row) => {
      const lastDay = row.deliveryDate ?? row.date;
      return (
        row.needsReview ||
        (row.conflicts.length > 0 && lastDay >= today) ||
        (jobAllows(row.status, 'reschedule') && row.date < today) ||
        (row.status === 'picked_up' && lastDay <= dueBy)
      );
    }),
  estimates: async (companyId, sentBefore, repId) =>
    tables.estimates
      .where((row) => row.companyId === companyId && row.status === 'sent')
      .filter(
        (row) => String(row.sentAt) <= sentBefore && row.createdBy === (repId ?? row.createdBy),
      )
      .sort((a, b) => String(b.sentAt).localeCompare(String(a.sentAt)))
      .slice(0, MOST_OF_A_KIND)
      .map((row) =>
        unansweredSchema.parse({ ...row, customerName: tables.customers.at(row.customerId).name }),
      ),
});
