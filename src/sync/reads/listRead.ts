import type { Searchable } from '../../../domain/search';
import type { Page } from '../../../domain/values';
import type { Api } from '../../services/api';
import type { Rows, Subject } from '../records';
import type { StoredList } from './ReadCache';
import type { Read, Sources } from './Reads';

/** One filtered list: how to fetch it, and how to tell on the device what belongs in it. */
export interface Listing<S extends Subject> {
  subject: S;
  query: { q?: string };
  getPage(api: Api, cursor: string | undefined): Promise<Page<Rows[S]>>;
  /** Every filter but the search. */
  admits(row: Rows[S], userId: string): boolean;
  /** What a search with no signal looks through. Unlike the server, it forgives no typo. */
  searchable(row: Rows[S]): Searchable;
  compare(a: Rows[S], b: Rows[S]): number;
}

export type ListRead<S extends Subject> = Listing<S> & Read;

export function listRead<S extends Subject>(listing: Listing<S>, everyPage = false): ListRead<S> {
  const { subject, query } = listing;
  const key = `${subject}${everyPage ? '/all' : ''}?${JSON.stringify(query, Object.keys(query).sort())}`;
  let pagesShown = everyPage ? Infinity : 1;

  async function extend({ api, cache }: Sources, pages: number, start?: StoredList) {
    const asked = cache.tick();
    const ids = new Set(start?.ids);
    let nextCursor = start?.nextCursor ?? null;
    let fetched = 0;
    do {
      const page = await listing.getPage(api, nextCursor ?? undefined);
      for (const row of page.items) {
        cache.learn(subject, row, asked);
        ids.add(row.id);
      }
      ({ nextCursor } = page);
    } while (nextCursor && ++fetched < pages);
    // A list is as old as its first page.
    const begun = (start && cache.slot('list', key)?.asked) ?? asked;
    cache.put('list', key, { ids: [...ids], nextCursor }, begun);
  }

  return {
    ...listing,
    key,
    staleAfter: ({ kind, row }) => kind === subject && !row,
    fetch: (sources) => extend(sources, pagesShown),
    async fetchMore(sources) {
      const stored = sources.cache.get('list', key);
      if (!stored?.nextCursor) return;
      await extend(sources, 1, stored);
      pagesShown += 1;
    },
  };
}
