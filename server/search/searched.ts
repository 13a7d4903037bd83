import { nearSpellings } from '../../domain/customers/spelling';
import { searchTerms, type CustomerTerms, type SearchTerms } from '../../domain/search';
import type { Slice } from '../http/paging';
import type { View } from '../writes/work';

const MOST_WORDS_CORRECTED = 5;

/**
 * Answers `q` from a list, one meaning at a time so that each has an index of its own: first the
 * job with that number, then whatever matches the customer as typed, and failing that, but for a typo.
 */
export const searched =
  <Key, Row extends { id: string }>(
    view: View,
    q: string | undefined,
    list: (search: SearchTerms | undefined, slice: Slice<Key>) => Promise<Row[]>,
  ) =>
  async (slice: Slice<Key>): Promise<Row[]> => {
    const terms = searchTerms(q);
    if (!terms) return list(undefined, slice);
    const { jobNumber, customer } = terms;

    async function byCustomer(typed: CustomerTerms) {
      // One more, in case the numbered job is among them.
      const wider = { ...slice, limit: slice.limit + 1 };
      const rows = await list({ customer: typed }, wider);
      const meant = rows.length === 0 && (await corrected(view, typed));
      return meant ? list({ customer: meant }, wider) : rows;
    }

    const [numbered = [], others = []] = await Promise.all([
      jobNumber ? list({ jobNumber }, { after: undefined, limit: 1 }) : undefined,
      customer && byCustomer(customer),
    ]);
    return [...(slice.after ? [] : numbered), ...others.filter(({ id }) => id !== numbered[0]?.id)];
  };

/** The search with the names that each word nearly spells. Nothing if it is somebody's as it is. */
async function corrected(view: View, typed: CustomerTerms) {
  if (typed.emailStart || typed.words.length > MOST_WORDS_CORRECTED) return undefined;
  const [hasExactMatch, words] = await Promise.all([
    view.stores.customers.hasMatch(view.user.companyId, typed),
    Promise.all(typed.words.map((spellings) => addKnownSpellings(view, spellings))),
  ]);
  const hasCorrection = words.flat().length > typed.words.length;
  return hasCorrection && !hasExactMatch ? { words } : undefined;
}

async function addKnownSpellings({ stores, user }: View, spellings: string[]): Promise<string[]> {
  const candidates = spellings.flatMap(nearSpellings);
  if (candidates.length === 0) return spellings;
  const wholeWords = await stores.customers.findWords(user.companyId, candidates);
  if (wholeWords.length > 0) return [...spellings, ...wholeWords];
  // Far more names merely start alike, so those count only for a word that is half typed.
  return [...spellings, ...(await stores.customers.findWordPrefixes(user.companyId, candidates))];
}
