// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

/** Text as it is compared in a search: no case, accents, apostrophes or extra spaces. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøđłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

export const nameWords = (name: string): string[] =>
  foldText(name)
    .split(/[\s.,;:&/()"“”‐-―-]+/)
    .filter(Boolean);

/** What a typed search may mean. A record matches if any part does. */
export interface SearchTerms {
  name: string;
  phoneDigits?: string;
  jobNumber?: number;
}

const PHONE_LIKE = /^[\d\s().+-]+$/;
const SHORTEST_PHONE_PART = 3;

export function searchTerms(typed: string | undefined): SearchTerms | undefined {
  const name = foldText(typed ?? '');
  if (name === '') return undefined;
  const digits = PHONE_LIKE.test(name) ? digitsOf(name) : '';
  const jobNumber = /^(?:#\s*|job-)?(\d{1,9})(?:-\w{8})?$/.exec(name)?.[1];
  return {
    name,
    phoneDigits: digits.length >= SHORTEST_PHONE_PART ? digits : undefined,
    jobNumber: jobNumber ? Number(jobNumber) : undefined,
  };
}

export const matchesCustomer = (terms: SearchTerms, customer: { name: string; phone: string }) =>
  foldText(customer.name).includes(terms.name) ||
  (terms.phoneDigits !== undefined && digitsOf(customer.phone).includes(terms.phoneDigits));

export const matchesJob = (
  terms: SearchTerms,
  job: { number: number; customerName: string; customerPhone: string },
) =>
  terms.jobNumber === job.number ||
  matchesCustomer(terms, { name: job.customerName, phone: job.customerPhone });
