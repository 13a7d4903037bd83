import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { digitsOf, foldName, typedName } from '../../domain/search';
import { first, keyset, ownRow, startsWith, wroteRow, type Db } from '../db/drizzle';
import { prepareSql } from '../db/prepared';
import { jobs } from '../db/schema/jobs';
import { customers, customerWords } from '../db/schema/sales';
import { customerMatches } from '../search/conditions';
import type { CustomerRow, CustomerStore } from './store';

const searchable = (customer: CustomerRow) => ({
  ...customer,
  foldedName: foldName(customer.name),
  phoneDigits: digitsOf(customer.phone),
});

const BY_NAME = [customers.foldedName, customers.id];

export function customerQueries(db: Db): CustomerStore {
  const contact = { name: customers.name, phone: customers.phone, email: customers.email };
  const select = () =>
    db
      .select({
        id: customers.id,
        companyId: customers.companyId,
        ...contact,
        notes: customers.notes,
        jobCount: db.$count(jobs, eq(jobs.customerId, customers.id)),
        createdAt: customers.createdAt,
        version: customers.version,
      })
      .from(customers);

  const wordsAmong = prepareSql<{ spelling: string }>(
    db,
    'words_among',
    sql`
      select word as spelling from ${customerWords}
      where company_id = ${sql.placeholder('companyId')} and word = any(${sql.placeholder('spellings')})`,
  );
  const prefixesAmong = prepareSql<{ spelling: string }>(
    db,
    'prefixes_among',
    sql`
      select spelling from unnest(${sql.placeholder('spellings')}::text[]) as spelling, lateral (
        select word from ${customerWords}
        where company_id = ${sql.placeholder('companyId')} and word >= spelling order by word limit 1) as next
      where starts_with(word, spelling)`,
  );

  async function learnWords(rows: { companyId: string; foldedName: string }[]) {
    const names = rows.map(({ companyId, foldedName }) => ({ companyId, foldedName }));
    // In order, so that two writers of the same words cannot wait for each other.
    await db.execute(sql`
      insert into ${customerWords} (company_id, word)
      select distinct "companyId", unnest(string_to_array("foldedName", ' '))
      from json_to_recordset(${JSON.stringify(names)}) as names ("companyId" uuid, "foldedName" text)
      order by 1, 2
      on conflict do nothing`);
  }

  return {
    find: (companyId, id) => first(select().where(ownRow(customers, companyId, id))),

    async list(companyId, search, { after, limit }) {
      const own = eq(customers.companyId, companyId);
      const byName = (condition?: SQL) =>
        select()
          .where(and(own, condition, keyset(BY_NAME, '>', after)))
          .orderBy(...BY_NAME)
          .limit(limit);
      if (!search) return byName();

      const leads = startsWith(customers.foldedName, typedName(search));
      const pastLeaders = after !== undefined && !after[0].startsWith(typedName(search));
      // A letter or a common first name fills the page from the index, with nothing to sort.
      const leaders = pastLeaders ? [] : await byName(leads);
      if (leaders.length === limit) return leaders;

      // Matching names bunch up in the alphabet, so walking it to find them can take long. Sorting
      // by an expression has them found first. Phone numbers are spread evenly, and may be walked to.
      const order = search.phoneDigits ? BY_NAME : [leads, ...BY_NAME];
      const others = await select()
        .where(
          and(
            own,
            customerMatches(search),
            not(leads),
            keyset(BY_NAME, '>', pastLeaders ? after : undefined),
          ),
        )
        .orderBy(...order)
        .limit(limit - leaders.length);
      return [...leaders, ...others];
    },

    async hasMatch(companyId, search) {
      // With LIMIT 1, PostgreSQL would expect an early match and scan the whole table for it.
      const condition = and(eq(customers.companyId, companyId), customerMatches(search));
      return (await db.$count(customers, condition)) > 0;
    },

    async findWords(companyId, spellings) {
      const { rows } = await wordsAmong.execute({ companyId, spellings });
      return rows.map((row) => row.spelling);
    },

    async findWordPrefixes(companyId, spellings) {
      const { rows } = await prefixesAmong.execute({ companyId, spellings });
      return rows.map((row) => row.spelling);
    },

    contacts: (companyId) =>
      db.select(contact).from(customers).where(eq(customers.companyId, companyId)),

    async add(customer) {
      const row = searchable(customer);
      await learnWords([row]);
      return wroteRow(db.insert(customers).values(row).onConflictDoNothing());
    },

    async addMany(added) {
      const rows = added.map(searchable);
      const wordsInsert = learnWords(rows);
      const customersInsert = db.execute(sql`
        insert into ${customers}
          (id, company_id, name, phone, email, notes, created_at, version, folded_name, phone_digits)
        select * from json_to_recordset(${JSON.stringify(rows)}) as added (
          id uuid, "companyId" uuid, name text, phone text, email text, notes text,
          "createdAt" timestamptz, version integer, "foldedName" text, "phoneDigits" text)`);
      await Promise.all([wordsInsert, customersInsert]);
    },

    async retune() {
      await db.execute(sql`
        analyze (skip_locked)
          ${customers} (id, company_id, email, folded_name, phone_digits), ${customerWords}`);
    },

    async update(customer) {
      const row = searchable(customer);
      await learnWords([row]);
      await db.update(customers).set(row).where(eq(customers.id, customer.id));
    },
  };
}
