import type { User } from '../../domain/accounts/user';
import type { ChangedRow, ChangeFeed } from '../../domain/changes';
import { can, canReadJob } from '../../domain/permissions';
import type { Stores } from '../stores';
import type { Change } from './store';

export const MOST_CHANGES = 500;

/** What changed in a company, whoever may read it. */
export interface News {
  cursor: number;
  /** The newest first. */
  changes: (Change & { row?: ChangedRow })[];
  /** Changes up to this counter were too many to list. */
  cutOffAt?: number;
}

export const noNews = (cursor: number): News => ({ cursor, changes: [] });

export async function readNews(stores: Stores, companyId: string, since = Infinity): Promise<News> {
  const counter = await stores.changes.counter(companyId);
  if (since >= counter) return noNews(counter);
  const changes = await stores.changes.since(companyId, since, MOST_CHANGES + 1);
  const cutOffAt = changes[MOST_CHANGES]?.counter;
  return { cursor: changes[0]?.counter ?? counter, changes, cutOffAt };
}

/** For someone who has heard all up to `since`. A cursor from the future is not this server's. */
function newsAfter(since: number, { cursor, changes, cutOffAt = 0 }: News): News {
  if (since > cursor || since < cutOffAt) return { ...noNews(cursor), cutOffAt: cursor };
  return { cursor, changes: changes.filter(({ counter }) => counter > since) };
}

/** Memoizes `newsAfter`, since many waiters share a cursor. */
export function createNewsSlicer(news: News): (since: number) => News {
  const slices = new Map<number, News>();
  return (since) => {
    const slice = slices.get(since) ?? newsAfter(since, news);
    slices.set(since, slice);
    return slice;
  };
}

export const feedFor = (user: User, { cursor, changes, cutOffAt }: News): ChangeFeed => ({
  cursor,
  changes: changes.flatMap((change): ChangeFeed['changes'] => {
    const { kind, id, row } = change;
    if (mayRead(user, change)) return [{ kind, id, gone: false, row }];
    return wasOnCrew(user, change) ? [{ kind, id, gone: true }] : [];
  }),
  reset: cutOffAt !== undefined,
});

/** Whether `feedFor` would report anything, without building the feed. */
export const hasVisibleChanges = (user: User, { changes, cutOffAt }: News): boolean =>
  cutOffAt !== undefined ||
  changes.some((change) => mayRead(user, change) || wasOnCrew(user, change));

const wasOnCrew = (user: User, change: Change) => change.everCrewIds.includes(user.id);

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
