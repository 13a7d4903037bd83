import type { ChangedRow } from '../../domain/changes';
import type { Stores } from '../stores';
import type { News } from './readChanges';
import type { Change } from './store';

/** Past this, as after an import, a device does better to read its lists again. */
const MOST_ROWS = 100;

const keyOf = ({ id, counter }: Change) => `${id} ${counter}`;

/** Makes a function that adds their list rows to the changes after `since`, reading each only once. */
export function rowReader({ customers, estimates, jobs }: Stores, companyId: string) {
  let known = new Map<string, ChangedRow | undefined>();

  async function read(changes: Change[]): Promise<Map<string, ChangedRow>> {
    const idsOf = (kind: Change['kind']) =>
      changes.flatMap((change) => (change.kind === kind ? change.id : []));
    const ids = idsOf('job');
    const rows = await Promise.all([
      ids.length > 0 ? jobs.list(companyId, { ids }, { after: undefined, limit: MOST_ROWS }) : [],
      ...idsOf('customer').map((id) => customers.find(companyId, id)),
      ...idsOf('estimate').map((id) => estimates.find(companyId, id)),
    ]);
    return new Map(rows.flat().flatMap((row) => (row ? [[row.id, row]] : [])));
  }

  return async (news: News, since: number): Promise<News> => {
    const wanted = news.changes.filter(({ counter }) => counter > since).slice(0, MOST_ROWS);
    const fresh = await read(wanted.filter((change) => !known.has(keyOf(change))));
    const rowOf = (change: Change) => known.get(keyOf(change)) ?? fresh.get(change.id);
    known = new Map(wanted.map((change) => [keyOf(change), rowOf(change)]));
    return { ...news, changes: news.changes.map((change) => ({ ...change, row: rowOf(change) })) };
  };
}
