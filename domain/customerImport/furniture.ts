import { LIMITS } from '../limits';
import { oneLine } from './cells';
import { filledCells, type Cells, type Column } from './layout';
import type { Reading } from './rowReader';

const COUNTED = '(?:customers?|clients?|contacts?|records?|rows?|entries|results?|count)';
const TOTAL_WORDS = [
  `(?:grand |sub-? ?|report )?(?:totals?|sum)(?: for .*|(?: number)?(?: of)? ${COUNTED})?`,
  `(?:record |row )?count|number of ${COUNTED}`,
  `\\d[\\d,]* ${COUNTED}(?: \\w+){0,2}`,
  'end of (?:report|list|file)',
];
// The whole cell, since Total Wine is a customer.
const TOTAL = new RegExp(`^(?:${TOTAL_WORDS.join('|')})[\\s\\d:=,.()$-]*(?:${COUNTED}\\)?)?$`, 'i');
const FOOTER =
  /^#|^page \d|\d:\d\d|\b20\d\d\b|^(?:generated|exported|printed|confidential|source:|note:)/i;

/** What a report prints among and under its rows: totals, its header again, rules and a footer. */
export function isFurniture(
  cells: Cells,
  { name, phone }: Reading,
  columns: readonly Column[],
): boolean {
  const filled = filledCells(cells);
  const first = (filled[0] ?? '').trim().slice(0, LIMITS.nameLength);
  // A spreadsheet's total also adds up the phones that it holds as numbers.
  if (phone) return /^\d+$/.test(phone) && TOTAL.test(name.slice(0, LIMITS.nameLength) || first);
  return (
    TOTAL.test(first) ||
    (filled.length === 1 && FOOTER.test(first)) ||
    !filled.some((cell) => /[\p{L}\d]/u.test(cell)) ||
    cells.every((cell, at) => oneLine(cell) === (columns[at]?.header ?? ''))
  );
}
