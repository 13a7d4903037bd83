import type { ImportOptions, ImportPreview } from '../../domain/customerImport/report';
import type { View } from '../writes/work';
import { Obstacle } from './Obstacle';
import { readTable } from './readTable';
import { sortRows } from './sortRows';

const CUSTOMERS_SHOWN = 5;

/** As much as can be told of a file, so that the user can mend whatever stands in its way. */
export async function previewImport(
  view: View,
  path: string,
  options: ImportOptions,
): Promise<ImportPreview> {
  let preview: ImportPreview = {
    columns: [],
    sheets: [],
    sheet: '',
    customers: [],
    customerCount: 0,
    duplicates: [],
    problems: [],
    ignored: [],
    obstacle: null,
  };
  try {
    const table = await readTable(path, options);
    preview = { ...preview, columns: table.columns, sheets: table.sheets, sheet: table.name };
    const { customers, ...skipped } = await sortRows(view, table);
    return {
      ...preview,
      ...skipped,
      customers: customers.slice(0, CUSTOMERS_SHOWN),
      customerCount: customers.length,
    };
  } catch (error) {
    if (error instanceof Obstacle) return { ...preview, obstacle: error.problem };
    throw error;
  }
}
