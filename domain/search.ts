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

/** Text as a search compares it: no case, accents, apostrophes, unseen marks or extra spaces. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200f\u202a-\u202e'’]/g, '')
    .replace(/[ßæœøđłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

export const nameWords = (name: string): string[] =>
  foldText(name)
    .split(/[\s.,;:&/()"“”‐-―-]+/)
    .filter(Boolean);

/** A name as lists sort it and searches read it. */
export const foldName = (name: string): string => nameWords(name).join(' ');

/** A customer matches by name, by phone or by e-mail. */
export interface CustomerTerms {
  /** The name holds every word, in any order, in one of its spellings. The typed one is first. */
  words: string[][];
  phoneDigits?: string;
  emailStart?: string;
}

/** What a typed search may mean. A record matches if either part does. */
export interface SearchTerms {
  jobNumber?: number;
  customer?: CustomerTerms;
}

const NAMED_JOB = /^(?:job[\s#-]*|#\s*)(\d{1,9})(?:-\w{0,8})?$/;
const PHONE_LIKE = /^[\d\s().+/‐-―-]+$/;
const COUNTRY_CODE = /^(?:\+1|1(?=[\s(.-]|\d{10}$))/;
const HONORIFIC = /^(?:(?:mrs?|ms|sra|srta)\.?|[ds]r\.) /;
const SHORTEST_PART = 3;

export const looksLikePhone = (typed: string): boolean => PHONE_LIKE.test(typed);

export function searchTerms(q: string | undefined): SearchTerms | undefined {
  const typed = foldText(q ?? '');
  if (typed === '') return undefined;
  const namedJob = NAMED_JOB.exec(typed)?.[1];
  if (namedJob) return { jobNumber: Number(namedJob) };

  const digits = looksLikePhone(typed) ? digitsOf(typed.replace(COUNTRY_CODE, '')) : '';
  const words = nameWords(typed.replace(HONORIFIC, ''));
  return {
    jobNumber: /^[1-9]\d{0,8}$/.test(typed) ? Number(typed) : undefined,
    customer: {
      words: (words.length > 0 ? words : [typed]).map((word) => [word]),
      phoneDigits: digits.length >= SHORTEST_PART ? digits : undefined,
      emailStart: typed.includes('@') ? typed : undefined,
    },
  };
}

/** One or two letters are in most names, so they count only where a word starts with them. */
export const mustStartWord = (word: string): boolean =>
  word.length < SHORTEST_PART && /^\w+$/.test(word);

/** Names that start as the search does are listed first. */
export const typedName = ({ words }: CustomerTerms): string =>
  words.map(([typed]) => typed).join(' ');

export interface Searchable {
  name: string;
  phone?: string;
  email?: string | null;
  jobNumber?: number | null;
}

export function matchesSearch({ jobNumber, customer }: SearchTerms, record: Searchable): boolean {
  if (jobNumber !== undefined && jobNumber === record.jobNumber) return true;
  if (!customer) return false;
  const { words, phoneDigits, emailStart } = customer;
  const name = ` ${foldName(record.name)}`;
  const inName = (word: string) => name.includes(mustStartWord(word) ? ` ${word}` : word);
  return Boolean(
    words.every((spellings) => spellings.some(inName)) ||
    (phoneDigits && digitsOf(record.phone ?? '').includes(phoneDigits)) ||
    (emailStart && record.email?.startsWith(emailStart)),
  );
}
