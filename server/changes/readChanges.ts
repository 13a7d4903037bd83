import type { User } from '../../domain/accounts/user';
import type { ChangeFeed } from '../../domain/changes';
import { can, canReadJob } from '../../domain/permissions';
import type { View } from '../writes/work';
import type { Change } from './store';

export const MOST_CHANGES = 500;

export async function readChanges(
  { stores, user }: View,
  since: number | undefined,
): Promise<ChangeFeed> {
  const counter = await stores.changes.counter(user.companyId);
  if (since === undefined || since >= counter) {
    return { cursor: counter, changes: [], reset: since !== undefined && since > counter };
  }

  const all = await stores.changes.since(user.companyId, since, MOST_CHANGES + 1);
  if (all.length > MOST_CHANGES) return { cursor: counter, changes: [], reset: true };
  const changes = all.flatMap((change) => {
    const gone = !mayRead(user, change);
    return gone && !change.everCrewIds.includes(user.id)
      ? []
      : { kind: change.kind, id: change.id, gone };
  });
  return { cursor: all.at(-1)?.counter ?? counter, changes, reset: false };
}

function mayRead(user: User, change: Change): boolean {
  switch (change.kind) {
    case 'customer':
      return can(user, 'editCustomers');
    case 'estimate':
      return can(user, 'readEstimates');
    case 'job':
      return canReadJob(user, change);
    case 'mail':
      return can(user, 'readAllJobs');
    case 'company':
    case 'truck':
    case 'user':
      return true;
  }
}
