import { and, desc, eq } from 'drizzle-orm';
import { given, keyset, type Db } from '../db/drizzle';
import { auditLog } from '../db/schema/audit';
import type { AuditStore } from './store';

const { id, at, userId, userName, event } = auditLog;

export const auditQueries = (db: Db): AuditStore => ({
  async add(row) {
    await db.insert(auditLog).values(row);
  },

  list: (companyId, topic, { after, limit }) =>
    db
      .select({ id, at, userId, userName, event })
      .from(auditLog)
      .where(
        and(
          eq(auditLog.companyId, companyId),
          given(topic, (wanted) => eq(auditLog.topic, wanted)),
          keyset([id], '<', after),
        ),
      )
      .orderBy(desc(id))
      .limit(limit),
});
