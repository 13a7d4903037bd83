import Papa from 'papaparse';
import { keptAsText } from '../../domain/csvText';

type Cell = string | number | null | undefined;

/** Each header, and how to get its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;

const safe = (cell: Cell) => (typeof cell === 'string' ? keptAsText(cell) : cell);

// Semicolons and tabs are quoted too, since some spreadsheets would start a new cell there.
const linesOf = (rows: Cell[][]) =>
  `${Papa.unparse(rows, { quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell) })}\r\n`;

export async function* csvOf<Row>(
  columns: CsvColumns<NoInfer<Row>>,
  batches: AsyncIterable<Row[]> | Iterable<Row[]>,
): AsyncGenerator<Buffer> {
  // Excel takes a file for UTF-8 only by this mark.
  yield Buffer.from(Papa.BYTE_ORDER_MARK + linesOf([Object.keys(columns)]));
  const cellsOf = (row: Row) => Object.values(columns).map((cell) => safe(cell(row)));
  for await (const rows of batches) {
    if (rows.length > 0) yield Buffer.from(linesOf(rows.map(cellsOf)));
  }
}
