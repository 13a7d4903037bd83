import { v7 as timeOrderedId } from 'uuid';
import { topicOf, type AuditEvent } from '../../domain/accounts/audit';
import type { View } from '../writes/work';

/** Puts what the user did in the company's log. */
export const audit = ({ stores, user, now }: View & { now: string }, event: AuditEvent) =>
  stores.audit.add({
    id: timeOrderedId(),
    companyId: user.companyId,
    at: now,
    userId: user.id,
    userName: user.name,
    topic: topicOf(event),
    event,
  });
