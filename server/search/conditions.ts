import { and, eq, or } from 'drizzle-orm';
import { mustStartWord, type CustomerTerms, type SearchTerms } from '../../domain/search';
import { contains, given, startsWith } from '../db/drizzle';
import { jobs } from '../db/schema/jobs';
import { customers } from '../db/schema/sales';

const inName = (word: string) =>
  mustStartWord(word)
    ? or(startsWith(customers.foldedName, word), contains(customers.foldedName, ` ${word}`))
    : contains(customers.foldedName, word);

export const customerMatches = ({ words, phoneDigits, emailStart }: CustomerTerms) =>
  or(
    and(...words.map((spellings) => or(...spellings.map(inName)))),
    given(phoneDigits, (digits) => contains(customers.phoneDigits, digits)),
    given(emailStart, (start) => startsWith(customers.email, start)),
  );

/** For a query that joins customers and jobs. */
export const searchMatches = (companyId: string, { jobNumber, customer }: SearchTerms = {}) =>
  or(
    given(jobNumber, (number) => and(eq(jobs.companyId, companyId), eq(jobs.number, number))),
    given(customer, customerMatches),
  );
