import { changeFeedSchema, LONG_POLL_MS, type ChangeFeed } from '../../domain/changes';
import { call, TIMEOUT_MS, type Api } from './api';

/** Without `since` the reply comes at once. With it, the server waits for something to report. */
export const getChanges = (api: Api, since: number | undefined, signal: AbortSignal) =>
  call<ChangeFeed>(
    api,
    {
      url: '/changes',
      params: { since, rows: true },
      timeout: TIMEOUT_MS + (since === undefined ? 0 : LONG_POLL_MS),
      signal,
    },
    changeFeedSchema,
  );
