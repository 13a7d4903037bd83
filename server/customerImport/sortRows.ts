import { setImmediate } from 'node:timers/promises';
import { hasSideBySideLists, missingColumn } from '../../domain/customerImport/layout';
import { RowSorter, skippedRow } from '../../domain/customerImport/RowSorter';
import { LIMITS } from '../../domain/limits';
import type { View } from '../writes/work';
import { Obstacle } from './Obstacle';
import type { Table } from './readTable';

const ROWS_A_TURN = 100;

/** Lets other requests through every few rows. */
async function inTurns<Row>(rows: readonly Row[], take: (row: Row, at: number) => void) {
  for (const [at, row] of rows.entries()) {
    take(row, at);
    if (at % ROWS_A_TURN === 0) await setImmediate();
  }
}

export async function sortRows(
  { stores, user }: View,
  { columns, rows, firstRow, passedOver }: Table,
) {
  const missing = missingColumn(columns);
  if (missing) throw new Obstacle(missing);
  if (hasSideBySideLists(columns)) throw new Obstacle('importSideBySide');

  const sorter = new RowSorter(columns);
  await inTurns(await stores.customers.contacts(user.companyId), (known) => sorter.know(known));
  await inTurns(rows.slice(firstRow), (cells, at) => sorter.take(cells, firstRow + at + 1));

  const { customers, duplicates, problems, ignored } = sorter;
  if (customers.length + duplicates.length + problems.length > LIMITS.importRows) {
    throw new Obstacle('importTooManyRows', { max: LIMITS.importRows });
  }
  const unread = passedOver.map((name) =>
    skippedRow(1, { code: 'importOtherSheet', values: { name } }, { name, phone: '', email: null }),
  );
  return { customers, duplicates, problems: [...problems, ...unread], ignored };
}
