import { useCallback, useMemo } from 'react';
import type { Read } from '../sync/reads/Reads';
import { recordRead } from '../sync/reads/recordRead';
import type { ValueRead } from '../sync/reads/values';
import type { Subject, Whole } from '../sync/records';
import type { Workspace } from '../sync/Workspace';
import type { RecordResult } from './results';
import { useKeyed } from './useKeyed';
import { useSelection, useWatch, useWorkspace } from './useWorkspace';

export function useRead<Data>(
  wanted: Read | null,
  select: (workspace: Workspace) => Data | undefined,
): RecordResult<Data> {
  const { reads } = useWorkspace();
  const read = useKeyed(wanted);
  useWatch(read);
  const state = useSelection((workspace) => {
    const data = select(workspace);
    const missing = read !== null && data === undefined;
    const failure = missing ? reads.failureOf(read.key) : null;
    return { data, failure, loading: missing && !failure };
  });
  const refresh = useCallback(
    async () => void (read && (await reads.run(read.key))),
    [reads, read],
  );
  return useMemo(() => ({ ...state, refresh }), [state, refresh]);
}

/** Any reply, drawn from the cache and kept fresh. Null reads nothing. */
export const useCachedRead = <Value>(read: ValueRead<Value> | null): RecordResult<Value> =>
  useRead(read, ({ cache }) => read?.from(cache));

export const useRecord = <S extends Subject>(
  subject: S,
  id: string | null | undefined,
): RecordResult<Whole<S>> =>
  useRead(id ? recordRead(subject, id) : null, ({ views }) =>
    id ? views.record[subject](id) : undefined,
  );
