import { useCallback } from 'react';
import type { RecordKind } from '../../domain/changes';
import { useSessionContext } from '../context/SessionProvider';
import type { Api } from '../services/api';

/**
 * Binds a service function for a call that is never queued. It resolves after the lists and values
 * that depend on `changes` have been read again, and rejects with what `failureOf` takes.
 */
export function useOnlineCall<Args extends unknown[], Result>(
  service: (api: Api, ...args: Args) => Promise<Result>,
  changes?: RecordKind,
): (...args: Args) => Promise<Result> {
  const { api, workspace } = useSessionContext();
  return useCallback(
    async (...args) => {
      const result = await service(api, ...args);
      if (changes) await workspace?.reads.refresh([{ kind: changes, id: '', gone: false }]);
      return result;
    },
    [api, workspace, service, changes],
  );
}
