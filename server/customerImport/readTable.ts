import { readFile } from 'node:fs/promises';
import {
  findLayout,
  missingColumn,
  ROWS_SAMPLED,
  type Cells,
  type Layout,
} from '../../domain/customerImport/layout';
import type { ImportOptions } from '../../domain/customerImport/report';
import { LIMITS } from '../../domain/limits';
import { Obstacle } from './Obstacle';
import { readDelimited } from './readDelimited';
import { readWorkbook, type Sheet } from './readWorkbook';

export interface Table extends Sheet, Layout {
  sheets: string[];
  /** Sheets that also hold customers, and that the user has not been asked about. */
  passedOver: string[];
}

const XLSX = 'PK\x03\x04';
/** An old or password-protected workbook, a PDF, a PNG, a JPEG, a vCard, XML and HTML. */
const OTHER_FORMATS = [
  '\xd0\xcf\x11\xe0',
  '%PDF',
  '\x89PNG',
  '\xff\xd8\xff',
  'BEGIN:VCARD',
  '<?xml',
  '<html',
];
const SIGNATURE_BYTES = 16;

async function readSheets(path: string, { encoding }: ImportOptions): Promise<Sheet[]> {
  const bytes = await readFile(path);
  const start = bytes.toString('latin1', 0, SIGNATURE_BYTES);
  if (start.startsWith(XLSX)) return readWorkbook(bytes);
  if (OTHER_FORMATS.some((mark) => start.startsWith(mark))) throw new Obstacle('importUnreadable');
  return [{ name: '', rows: await readDelimited(path, encoding) }];
}

const isFilled = (cells: Cells) => cells.some((cell) => cell.trim() !== '');

/** The sheet that was asked for, or else the first with customers, and what its columns hold. */
export async function readTable(path: string, options: ImportOptions): Promise<Table> {
  const sheets = (await readSheets(path, options))
    .filter(({ rows }) => rows.some(isFilled))
    .map((sheet) => ({ ...sheet, ...findLayout(sheet.rows) }));
  const usable = sheets.filter(({ columns }) => !missingColumn(columns));
  // A cover sheet may well hold the company's own name and phone, but has no header over them.
  const headed = usable.filter(({ columns }) => columns.some(({ header }) => header));
  const table = options.sheet
    ? sheets.find(({ name }) => name.trim() === options.sheet)
    : (headed.find(({ name }) => /customer|client/i.test(name)) ??
      headed[0] ??
      usable[0] ??
      sheets[0]);
  if (!table) throw new Obstacle('importEmpty');
  // Refused before any row is read. The exact count, which leaves out totals, comes after.
  if (table.rows.filter(isFilled).length > LIMITS.importRows + ROWS_SAMPLED) {
    throw new Obstacle('importTooManyRows', { max: LIMITS.importRows });
  }

  return {
    ...table,
    columns: table.columns.map((column, at) => ({
      ...column,
      role: options.columns?.[at] ?? column.role,
    })),
    sheets: sheets.map(({ name }) => name),
    passedOver: options.sheet
      ? []
      : headed.filter((sheet) => sheet !== table).map(({ name }) => name),
  };
}
