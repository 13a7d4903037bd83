import { and, eq, or } from 'drizzle-orm';
import { digitsOf, foldText, type SearchTerms } from '../../domain/search';
import { contains, first, given, keyset, ownRow, wroteRow, type Db } from '../db/drizzle';
import { jobs } from '../db/schema/jobs';
import { customers } from '../db/schema/sales';
import type { CustomerRow, CustomerStore } from './store';

export const customerMatches = ({ name, phoneDigits }: SearchTerms) =>
  or(
    contains(customers.foldedName, name),
    given(phoneDigits, (digits) => contains(customers.phoneDigits, digits)),
  );

const searchable = (customer: CustomerRow) => ({
  ...customer,
  foldedName: foldText(customer.name),
  phoneDigits: digitsOf(customer.phone),
});

export function customerQueries(db: Db): CustomerStore {
  const select = () =>
    db
      .select({
        id: customers.id,
        companyId: customers.companyId,
        name: customers.name,
        phone: customers.phone,
        email: customers.email,
        notes: customers.notes,
        jobCount: db.$count(jobs, eq(jobs.customerId, customers.id)),
        createdAt: customers.createdAt,
        version: customers.version,
      })
      .from(customers);

  return {
    find: (companyId, id) => first(select().where(ownRow(customers, companyId, id))),

    list: (companyId, search, { after, limit }) =>
      select()
        .where(
          and(
            eq(customers.companyId, companyId),
            given(search, customerMatches),
            keyset([customers.foldedName, customers.id], '>', after),
          ),
        )
        .orderBy(customers.foldedName, customers.id)
        .limit(limit),

    add: (customer) =>
      wroteRow(db.insert(customers).values(searchable(customer)).onConflictDoNothing()),

    async update(customer) {
      await db.update(customers).set(searchable(customer)).where(eq(customers.id, customer.id));
    },
  };
}
