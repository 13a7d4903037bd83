import type { RecordKind } from '../../../domain/changes';
import type { Api } from '../../services/api';
import { getCompany } from '../../services/company';
import { getCubeSheet } from '../../services/cubeSheet';
import { listTeam } from '../../services/team';
import { listTrucks } from '../../services/trucks';
import type { ReadCache } from './ReadCache';
import type { Read } from './Reads';

export interface ValueRead<Value> extends Read {
  from(cache: ReadCache): Value | undefined;
}

/** Any reply that is cached as it comes. It is fetched again when a record of `kinds` changes. */
export function valueRead<Value>(
  key: string,
  kinds: readonly RecordKind[],
  get: (api: Api) => Promise<Value>,
): ValueRead<Value> {
  return {
    key,
    staleAfter: ({ kind }) => kinds.includes(kind),
    async fetch({ api, cache }) {
      const asked = cache.tick();
      cache.put('value', key, await get(api), asked);
    },
    from: (cache) => cache.get('value', key) as Value | undefined,
  };
}

export const companyRead = valueRead('company', ['company'], getCompany);
export const cubeSheetRead = valueRead('cubeSheet', ['company'], getCubeSheet);
export const teamRead = valueRead('team', ['user'], listTeam);
export const trucksRead = valueRead('trucks', ['truck'], listTrucks);
