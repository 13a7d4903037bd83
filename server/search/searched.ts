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
async function corrected({ stores, user }: View, typed: CustomerTerms) {
  if (typed.emailStart || typed.words.length > MOST_WORDS_CORRECTED) return undefined;
  const words = await Promise.all(
    typed.words.map(async (spellings) => {
      const near = spellings.flatMap(nearSpellings);
      const known = near.length > 0 ? await stores.customers.knownWords(user.companyId, near) : [];
      // Far more names merely start alike, so those count only for a word that is half typed.
      const likeliest = known.some(({ whole }) => whole)
        ? known.filter(({ whole }) => whole)
        : known;
      return [...spellings, ...likeliest.map(({ spelling }) => spelling)];
    }),
  );
  if (words.flat().length === typed.words.length) return undefined;
  const [someone] = await stores.customers.list(user.companyId, typed, {
    after: undefined,
    limit: 1,
  });
  return someone ? undefined : { words };
}
