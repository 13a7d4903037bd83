import { auditEntrySchema } from '../../../domain/accounts/audit';
import type { AuditStore } from '../../../server/audit/store';
import { is, sliceOf } from './select';
import type { Tables } from './tables';

export const auditStore = ({ audit }: Tables): AuditStore => ({
  add: async (row) => audit.put(row.id, row),
  async list(companyId, topic, slice) {
    const rows = audit.where((row) => row.companyId === companyId && is(topic, row.topic));
    return sliceOf(rows, ({ id }) => [id], -1, slice).map((row) => auditEntrySchema.parse(row));
  },
});
