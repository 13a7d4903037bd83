import { randomUUID } from 'node:crypto';
import type { ImportProgress, ImportReport } from '../../domain/customerImport/report';
import type { CustomerFields } from '../../domain/customers/customer';
import { MOST_CHANGES } from '../changes/readChanges';
import type { Work } from '../writes/work';
import type { Table } from './readTable';
import { sortRows } from './sortRows';

const BATCH = 1000;

/** All of a file's new customers or, should anything fail, none. */
export async function importCustomers(
  work: Work,
  table: Table,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  const { stores, companyId, now } = work;
  // Or one file sent twice at once would find no duplicates either time.
  await work.hold('customer import');
  const { duplicates, problems, ...sorted } = await sortRows(work, table);

  const total = sorted.customers.length;
  const customers: (CustomerFields & { id: string })[] = [];
  let pendingInsert = Promise.resolve();
  while (customers.length < total) {
    const batch = sorted.customers
      .slice(customers.length, customers.length + BATCH)
      .map((fields) => ({ id: randomUUID(), ...fields }));
    const insert = stores.customers.addMany(
      batch.map((customer) => ({ ...customer, companyId, createdAt: now, version: 1 })),
    );
    // Waits for the previous batch only, so that the next is prepared while this one is stored.
    await Promise.race([pendingInsert, insert]);
    pendingInsert = insert;
    customers.push(...batch);
    onProgress({ saved: customers.length, total });
  }
  await pendingInsert;
  if (total >= BATCH) await stores.customers.retune();
  // One more than the feed lists has every device read afresh, so naming the rest would add nothing.
  for (const { id } of customers.slice(0, MOST_CHANGES + 1)) work.changed('customer', id);
  return { customers, duplicates, problems };
}
