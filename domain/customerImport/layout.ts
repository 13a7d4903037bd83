import { digitsOf } from '../search';
import { emailsIn, isPlaceholder, isRoundedNumber, oneLine, phonesIn } from './cells';
import { mayHoldContact, namesOnlyAPlace, plainHeader, roleOfHeader } from './headers';
import type { ColumnRole } from './report';

export type Cells = readonly string[];

export interface Column {
  header: string;
  sample: string;
  role: ColumnRole;
}

export interface Layout {
  /** The index of the first row under the header. */
  firstRow: number;
  columns: Column[];
}

/** How far down the header is looked for, and how many rows show what a column holds. */
export const ROWS_SAMPLED = 100;
const MOST_COLUMNS = 500;

const NAME_ROLES: readonly ColumnRole[] = ['name', 'firstName', 'lastName', 'company'];

export const filledCells = (cells: Cells): string[] => cells.filter((cell) => cell.trim() !== '');

// Stricter than what a phone column may hold, since an id, an amount or an address must not pass.
const isPhone = (cell: string) =>
  isRoundedNumber(cell.trim()) ||
  phonesIn(cell).some(
    ({ number }) =>
      number.length * 3 > cell.trim().length &&
      (/^\+|^\d{3}-\d{4}$/.test(number) || /^1?[2-9]\d{9}$/.test(digitsOf(number))),
  );
const isEmail = (cell: string) => emailsIn(cell).some((email) => /^\S+@\S+\.\S+$/.test(email));
const isName = (cell: string) =>
  /^[^\d@]*\p{L}[^\d@]*$/u.test(cell.slice(0, 200)) && !/^(?:yes|no|true|false|[yn])$/i.test(cell);
const holdsContact = (cells: Cells) => cells.some((cell) => isPhone(cell) || isEmail(cell));

const rolesNamedIn = (cells: Cells): ColumnRole[] =>
  holdsContact(cells)
    ? []
    : cells
        .filter((cell) => !isPlaceholder(cell.trim()))
        .map(roleOfHeader)
        .filter((role) => role !== 'skip');

/** How many of name, phone, e-mail and notes a row names. A title is one cell, and names none. */
export const headerScore = (cells: Cells): number =>
  filledCells(cells).length < 2
    ? 0
    : new Set(
        rolesNamedIn(cells.slice(0, MOST_COLUMNS)).map((role) =>
          NAME_ROLES.includes(role) ? 'name' : role,
        ),
      ).size;

function findHeader(rows: readonly Cells[]): { firstRow: number; headers: Cells } {
  const top = rows.slice(0, ROWS_SAMPLED).map((cells) => cells.slice(0, MOST_COLUMNS));
  const scores = top.map(headerScore);
  const best = Math.max(0, ...scores);
  const at = scores.indexOf(best);
  const firstContact = top.findIndex(
    (cells) => filledCells(cells).length > 1 && holdsContact(cells),
  );
  // One telling word among the customers is more likely a note than a header.
  if (best === 0 || (best === 1 && firstContact !== -1 && firstContact < at)) {
    return {
      firstRow: Math.max(
        0,
        top.findIndex((cells) => filledCells(cells).length > 1),
      ),
      headers: [],
    };
  }

  const [upper = [], lower = []] = top.slice(at);
  if (rolesNamedIn(lower).length < 2) {
    return { firstRow: at + 1, headers: upper };
  }
  // Two lines of header, such as Name over First and Last.
  const width = Math.max(upper.length, lower.length);
  const headers = Array.from({ length: width }, (_, i) => lower[i]?.trim() || (upper[i] ?? ''));
  return { firstRow: at + 2, headers };
}

const mostly = (values: Cells, test: (value: string) => boolean) =>
  values.filter(test).length * 2 > values.length;

/** Finds the header under any titles, and matches columns by their names and then by their values. */
export function findLayout(rows: readonly Cells[]): Layout {
  const { firstRow, headers } = findHeader(rows);
  const body = rows
    .slice(firstRow, firstRow + ROWS_SAMPLED)
    .filter((cells) => filledCells(cells).length > 1);
  const width = Math.min(
    MOST_COLUMNS,
    Math.max(headers.length, ...body.map(({ length }) => length)),
  );
  const columns = Array.from({ length: width }, (_, at) => {
    const header = oneLine(headers[at] ?? '');
    const values = filledCells(body.map((cells) => oneLine(cells[at] ?? '')));
    // Notes typed last, with commas and no quotes, spill past the header.
    const spills = at >= headers.length && roleOfHeader(headers.at(-1) ?? '') === 'notes';
    return { header, values, role: spills ? 'notes' : roleOfHeader(header) };
  });
  const having = (role: ColumnRole) => columns.filter((column) => column.role === role);

  for (const [role, fits] of [
    ['phone', isPhone],
    ['email', isEmail],
  ] as const) {
    const isOpen = having(role).length > 0 ? namesOnlyAPlace : mayHoldContact;
    for (const column of columns) {
      if (column.role !== 'notes' && isOpen(column.header) && mostly(column.values, fits))
        column.role = role;
    }
  }

  for (const column of having('name')) {
    const hasLastName = having('lastName').length > 0;
    const isBare = !/name|nom/.test(plainHeader(column.header));
    // "Customer" may hold an id, or a sort key such as "Lee, Ann", beside the name itself.
    if (isBare && (hasLastName || having('name').length > 1) && !mostly(column.values, isName))
      column.role = 'skip';
    else if (hasLastName && having('firstName').length === 0) column.role = 'firstName';
    else if (hasLastName && isBare) column.role = 'company';
  }

  if (headers.length === 0) {
    const at = columns.findIndex(({ role, values }) => role === 'skip' && mostly(values, isName));
    const [first, next] = at === -1 ? [] : columns.slice(at);
    const isOneWord = (value: string) => isName(value) && !value.includes(' ');
    const isSplit = first && next && [first, next].every(({ values }) => mostly(values, isOneWord));
    if (first) first.role = isSplit ? 'firstName' : 'name';
    if (isSplit) next.role = 'lastName';
  }

  return {
    firstRow,
    columns: columns.map(({ header, role, values }) => ({ header, role, sample: values[0] ?? '' })),
  };
}

/** Whether a name header and a phone header both repeat, so that a row may hold two customers. */
export function hasSideBySideLists(columns: readonly Column[]): boolean {
  const repeatedRoles = columns
    .filter(({ header, role, sample }, index) =>
      columns
        .slice(0, index)
        .some(
          (left) =>
            left.header === header && left.role === role && sample && left.sample !== sample,
        ),
    )
    .map(({ role }) => role);
  return repeatedRoles.includes('phone') && repeatedRoles.some((role) => NAME_ROLES.includes(role));
}

/** What a customer cannot do without, if no column holds it. */
export function missingColumn(columns: readonly Column[]) {
  if (!columns.some(({ role }) => role === 'phone')) return 'importNoPhoneColumn';
  return columns.some(({ role }) => NAME_ROLES.includes(role)) ? undefined : 'importNoNameColumn';
}
