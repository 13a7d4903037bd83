import { customerFieldsSchema, type CustomerFields } from '../customers/customer';
import type { Contact } from '../customers/duplicates';
import { isFullPhone, phoneKey } from '../customers/phone';
import { LIMITS } from '../limits';
import { problem, problemInEnglish, readProblem, type Problem } from '../problems';
import { nameWords } from '../search';
import { isRoundedNumber, oneLine } from './cells';
import { isFurniture } from './furniture';
import { filledCells, type Cells, type Column } from './layout';
import { OWN_ID_HEADER, type SkippedRow } from './report';
import { rowReader, type Reading } from './rowReader';

/** Two of name, phone and e-mail make one person. A household shares a phone, and strangers a name. */
function identitiesOf({ name, phone, email }: Contact): string[] {
  const [who, number] = [nameWords(name).sort().join(' '), phoneKey(phone)];
  return [`${who}\n${number}`, ...(email ? [`${who}\n${email}`, `${number}\n${email}`] : [])];
}

const clipped = (text: string) => text.slice(0, LIMITS.nameLength);

function checked({ unreadPhone, ...fields }: Reading): CustomerFields | Problem {
  if (fields.name.trim() === '') return { code: 'importNoName', values: {} };
  if (unreadPhone) {
    const code = isRoundedNumber(unreadPhone) ? 'importRoundedPhone' : 'importBadPhone';
    return { code, values: { value: clipped(unreadPhone) } };
  }
  if (fields.phone.trim() === '') return { code: 'importNoPhone', values: {} };

  const { data, error } = customerFieldsSchema.safeParse(fields);
  if (data) return data;
  const [issue] = error.issues;
  if (readProblem(issue?.message ?? '')?.code === 'badCharacters')
    return { code: 'badCharacters', values: {} };
  switch (issue?.path[0]) {
    case 'phone':
      return { code: 'importBadPhone', values: { value: clipped(fields.phone) } };
    case 'email':
      return { code: 'importBadEmail', values: { value: clipped(fields.email ?? '') } };
    case 'name':
      return { code: 'importLongName', values: { max: LIMITS.nameLength } };
    default:
      return { code: 'importLongNotes', values: { max: LIMITS.noteLength } };
  }
}

/** Takes a file's rows in order, and puts each that is not blank on exactly one of four lists. */
export class RowSorter {
  readonly customers: CustomerFields[] = [];
  readonly duplicates: SkippedRow[] = [];
  readonly problems: SkippedRow[] = [];
  readonly ignored: SkippedRow[] = [];

  /** The row where each person first stood, or null for a customer from before. */
  private readonly seen = new Map<string, number | null>();
  private readonly read: (cells: Cells) => Reading;
  private readonly idAt: number;

  constructor(private readonly columns: readonly Column[]) {
    this.read = rowReader(columns);
    this.idAt = columns.findIndex(({ header }) => header === OWN_ID_HEADER);
  }

  know(customer: Contact): void {
    for (const identity of identitiesOf(customer)) this.seen.set(identity, null);
  }

  take(cells: Cells, row: number): void {
    const filled = filledCells(cells);
    if (filled.length === 0) return;
    const reading = this.read(cells);
    const skip = (list: SkippedRow[], why: Problem, name = reading.name) =>
      void list.push(skippedRow(row, why, { name, phone: reading.phone, email: reading.email }));

    // Each row of an export was a customer, whatever it looks like and however like another it is.
    const ownId = cells[this.idAt]?.trim();
    if (!(ownId && isFullPhone(reading.phone)) && isFurniture(cells, reading, this.columns)) {
      return skip(
        this.ignored,
        { code: 'importNotACustomer', values: {} },
        oneLine(filled.join(' ')),
      );
    }

    const customer = checked(reading);
    if ('code' in customer) return skip(this.problems, customer);

    const identities = identitiesOf(customer);
    const earlier = [...identities, ownId ?? '']
      .map((key) => this.seen.get(key))
      .find((at) => at !== undefined);
    if (earlier === null) return skip(this.duplicates, { code: 'importKnown', values: {} });
    if (earlier) return skip(this.duplicates, { code: 'importRepeated', values: { row: earlier } });
    for (const key of ownId ? [ownId] : identities) this.seen.set(key, row);
    this.customers.push(customer);
  }
}

export const skippedRow = (
  row: number,
  why: Problem,
  { name, phone, email }: Contact,
): SkippedRow => ({
  row,
  name: clipped(name),
  phone: clipped(phone),
  email: email && clipped(email),
  reason: problemInEnglish(problem(why.code, why.values)),
  problem: why,
});
