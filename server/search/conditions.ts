import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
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
function selectIsCommon(db: Db, companyId: string, terms: CustomerTerms): SQL {
  const sample = db
    .select({ isMatch: sql`${customerMatches(terms)}`.as('is_match') })
    .from(customers)
    .where(eq(customers.companyId, companyId))
    .orderBy(customers.id)
    .limit(SAMPLE_SIZE);
  return sql`(select count(*) >= ${MIN_COMMON_MATCH_COUNT} from ${sample} as sample where is_match)`;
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

  const found = selectMatchingIds()
    .limit(MAX_LISTED_IDS + 1)
    .as('found');
  const areFew = sql<boolean>`count(*) <= ${MAX_LISTED_IDS}`;
  const [matches] = await db
    .select({
      areFew,
      ids: sql<string | null>`case when ${areFew} then array_agg(${found.id})::text end`,
      // PostgreSQL evaluates a subquery only if its result is needed.
      isCommon: sql<boolean>`not ${areFew} and ${selectIsCommon(db, companyId, terms)}`,
    })
    .from(found);

  // A few customers: look up their rows.
  if (matches?.areFew) {
    return matches.ids === null ? null : sql`${customerId} = any(${matches.ids}::uuid[])`;
  }
  // Otherwise scan the list in sort order. `coalesce` keeps the planner from turning IN into a join.
  return matches?.isCommon
    ? sql`(select ${customerMatches(terms)} from ${customers} where ${customers.id} = ${customerId})`
    : sql`coalesce(${customerId} in ${selectMatchingIds()}, false)`;
}
