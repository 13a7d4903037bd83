import type { AuditEntry, AuditTopic } from '../../domain/accounts/audit';
import type { Slice } from '../http/paging';

export interface AuditRow extends AuditEntry {
  companyId: string;
  topic: AuditTopic;
}

/** Rows are only ever added. Their ids rise with time. */
export interface AuditStore {
  add(row: AuditRow): Promise<void>;
  /** The newest first. */
  list(
    companyId: string,
    topic: AuditTopic | undefined,
    slice: Slice<[id: string]>,
  ): Promise<AuditEntry[]>;
}
