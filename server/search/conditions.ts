import { and, count, eq, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import { mustStartWord, type CustomerTerms } from '../../domain/search';
import { contains, given, startsWith, type Db } from '../db/drizzle';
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

const MAX_LISTED_IDS = 400;
const SAMPLE_SIZE = 200;
/** From 5% of customers on, checking a list's rows one by one is faster than finding all matches. */
const MIN_COMMON_MATCH_COUNT = 0.05 * SAMPLE_SIZE;

/** Estimates from the customers with the lowest ids, which are random. */
async function isCommonSearch(db: Db, companyId: string, terms: CustomerTerms): Promise<boolean> {
  const sample = db
    .select({ isMatch: sql`${customerMatches(terms)}`.as('is_match') })
    .from(customers)
    .where(eq(customers.companyId, companyId))
    .orderBy(customers.id)
    .limit(SAMPLE_SIZE)
    .as('sample');
  const [row] = await db
    .select({ matchCount: count() })
    .from(sample)
    .where(sql`${sample.isMatch}`);
  return row !== undefined && row.matchCount >= MIN_COMMON_MATCH_COUNT;
}

/**
 * Returns a condition that `customerId` names a matching customer, or null if there is none.
 * PostgreSQL cannot estimate how common a name is, so the form of the condition chooses the plan.
 */
export async function buildCustomerCondition(
  db: Db,
  companyId: string,
  customerId: Column,
  terms: CustomerTerms,
): Promise<SQL | null> {
  const selectMatchingIds = () =>
    db
      .select({ id: customers.id })
      .from(customers)
      .where(and(eq(customers.companyId, companyId), customerMatches(terms)));

  // A few customers: look up their rows.
  const found = selectMatchingIds()
    .limit(MAX_LISTED_IDS + 1)
    .as('found');
  const [few] = await db
    .select({ ids: sql<string | null>`array_agg(${found.id})::text` })
    .from(found)
    .having(lte(count(), MAX_LISTED_IDS));
  if (few) return few.ids === null ? null : sql`${customerId} = any(${few.ids}::uuid[])`;

  // Otherwise scan the list in sort order. `coalesce` keeps the planner from turning IN into a join.
  return (await isCommonSearch(db, companyId, terms))
    ? sql`(select ${customerMatches(terms)} from ${customers} where ${customers.id} = ${customerId})`
    : sql`coalesce(${customerId} in ${selectMatchingIds()}, false)`;
}
