import { and, count, eq, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import { mustStartWord, type CustomerTerms, type SearchTerms } from '../../domain/search';
import { contains, given, startsWith, type Db } from '../db/drizzle';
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

const MOST_LISTED_BY_ID = 2000;

/**
 * The condition for a list that joins customers and jobs. PostgreSQL cannot tell a rare name from a
 * common one, and may walk the whole list for it, so the customers are found first. If there are
 * many, a walk does fill the page soon.
 */
export async function searchMatches(
  db: Db,
  companyId: string,
  customerId: Column,
  { jobNumber, customer }: SearchTerms = {},
): Promise<SQL | undefined> {
  if (!customer) {
    return given(jobNumber, (number) =>
      and(eq(jobs.companyId, companyId), eq(jobs.number, number)),
    );
  }
  const found = db
    .select({ id: customers.id })
    .from(customers)
    .where(and(eq(customers.companyId, companyId), customerMatches(customer)))
    .limit(MOST_LISTED_BY_ID + 1)
    .as('found');
  const [few] = await db
    .select({ ids: sql<string>`coalesce(array_agg(${found.id})::text, '{}')` })
    .from(found)
    .having(lte(count(), MOST_LISTED_BY_ID));
  if (few) return sql`${customerId} = any(${few.ids}::uuid[])`;
  // PostgreSQL takes a condition that it cannot see into to hold for half the rows, and so walks.
  return sql`coalesce(${customerMatches(customer)}, false)`;
}
