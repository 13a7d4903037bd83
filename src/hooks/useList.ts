import { useMemo, useState } from 'react';
import { LIMITS } from '../../domain/limits';
import { listRead, type Listing } from '../sync/reads/listRead';
import type { Rows, Subject } from '../sync/records';
import type { ListResult } from './results';
import { useKeyed } from './useKeyed';
import { useValueAfterPaint } from './useValueAfterPaint';
import { useSelection, useWatch, useWorkspace } from './useWorkspace';

export interface ListOptions {
  everyPage?: boolean;
  /** False fetches nothing and gives no rows, as for a role that may not read the list. */
  enabled?: boolean;
}

const NO_ROWS: never[] = [];

export function useList<S extends Subject, Filter extends { q?: string }>(
  listingOf: (filter: Filter) => Listing<S>,
  filter: Filter,
  { everyPage = false, enabled: isEnabled = true }: ListOptions = {},
): ListResult<Rows[S]> {
  const { reads, views } = useWorkspace();
  const q = filter.q?.trim().slice(0, LIMITS.nameLength) || undefined;
  const latestRead = useKeyed(listRead(listingOf({ ...filter, q }), everyPage));
  const latest = useMemo(() => ({ read: latestRead, enabled: isEnabled }), [latestRead, isEnabled]);
  // A keystroke in a search field is painted before the rows are filtered for it.
  const painted = useValueAfterPaint(latest);
  const isSearchPending = painted.read.query.q !== q;
  const { read, enabled } = isSearchPending ? painted : latest;
  useWatch(enabled ? read : null);

  const view = useMemo(() => views.list(read), [views, read]);
  const { rows, awaited, provisional, failure, hasMore, loadingMore } = useSelection(
    ({ cache, feed }) => {
      const stored = cache.get('list', read.key);
      const failed = reads.failureOf(read.key);
      const offline = failed !== null || !feed.online;
      const found = enabled ? view(offline) : NO_ROWS;
      const blank = enabled && !stored && found.length === 0;
      return {
        rows: found,
        awaited: blank && !failed,
        provisional: isSearchPending || (enabled && !stored && !offline),
        failure: blank ? failed : null,
        hasMore: enabled && !offline && Boolean(stored?.nextCursor),
        loadingMore: reads.isFetchingMore(read.key),
      };
    },
  );

  // The last rows stay in view while a search that the device cannot answer is on its way.
  const [lastRows, setLastRows] = useState(rows);
  const items = awaited && read.query.q ? lastRows : rows;
  if (items !== lastRows) setLastRows(items);

  const actions = useMemo(
    () => ({
      refresh: () => reads.run(read.key),
      loadMore() {
        if (hasMore && !reads.isFetchingMore(read.key)) void reads.run(read.key, 'fetchMore');
      },
    }),
    [reads, read, hasMore],
  );
  const loading = awaited && items.length === 0;
  return useMemo(
    () => ({ items, provisional, loading, failure, hasMore, loadingMore, ...actions }),
    [items, provisional, loading, failure, hasMore, loadingMore, actions],
  );
}
