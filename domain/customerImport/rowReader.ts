import { withoutTextMark } from '../csvText';
import type { CustomerFields } from '../customers/customer';
import { phoneKey } from '../customers/phone';
import { digitsOf } from '../search';
import { emailSchema } from '../values';
import {
  emailsIn,
  isPlaceholder,
  isPlaceholderName,
  isRoundedNumber,
  oneLine,
  phonesIn,
  unwrapped,
} from './cells';
import { isCountryCodeHeader, isSecondaryHeader, labelsNextColumn, roleOfHeader } from './headers';
import type { Cells, Column } from './layout';
import { OWN_ID_HEADER, type ColumnRole } from './report';

/** A customer as a row has it, not yet checked. */
export interface Reading extends CustomerFields {
  /** What stood where a phone number should, if none could be read. */
  unreadPhone: string;
}

const NAME_PART_ROLES = ['firstName', 'middleName', 'lastName', 'nameSuffix'] as const;
const NATIONAL_DIGITS = 10;
const DOMESTIC_COUNTRY_CODE = '1';

/** Prepends the codes that a file stores in separate columns, unless `number` includes them. */
function prependDialingCodes(number: string, areaCode: string, countryCode: string): string {
  if (number.startsWith('+')) return number;
  const digits = digitsOf(number);
  const national = digits.length < NATIONAL_DIGITS ? `${areaCode} ${number}`.trim() : number;
  if (countryCode === '' || countryCode === DOMESTIC_COUNTRY_CODE) return national;
  const hasCountryCode = digits.length > NATIONAL_DIGITS && digits.startsWith(countryCode);
  return hasCountryCode ? `+${number}` : `+${countryCode} ${national}`;
}

/** Omits a part that `firstPart` ends with: a "Name" beside a "Surname" may be the whole name. */
const joinNameParts = ([firstPart = '', ...otherParts]: string[]): string =>
  [firstPart, ...otherParts.filter((part) => !firstPart.endsWith(` ${part}`))].join(' ');

/** Makes the function that reads each row under these columns. */
export function rowReader(columns: readonly Column[]): (cells: Cells) => Reading {
  const having = (...roles: ColumnRole[]) =>
    roles.flatMap((wanted) => columns.flatMap(({ role }, at) => (role === wanted ? [at] : [])));
  const headerAt = (at: number) => columns[at]?.header ?? '';
  const sortPrimaryFirst = (indexes: number[]) => [
    ...indexes.filter((index) => !isSecondaryHeader(headerAt(index))),
    ...indexes.filter((index) => isSecondaryHeader(headerAt(index))),
  ];
  const [names, companies] = [having('name'), having('company')];
  const emails = sortPrimaryFirst(having('email'));
  const areaCodeIndex = having('areaCode').find((index) => !isCountryCodeHeader(headerAt(index)));
  const countryCodeIndex = having('areaCode').find((index) => isCountryCodeHeader(headerAt(index)));
  // Repeated pairs of first and last name, such as billing and shipping, are separate people.
  const personCount = Math.min(having('firstName').length, having('lastName').length);
  const namePartGroups =
    personCount > 1
      ? Array.from({ length: personCount }, (_, personIndex) =>
          NAME_PART_ROLES.flatMap((role) => having(role)[personIndex] ?? []),
        )
      : [having(...NAME_PART_ROLES)];
  const phones = sortPrimaryFirst(having('phone')).map((at) => ({
    at,
    isLabelled: labelsNextColumn(headerAt(at - 1)),
    hasExtension: columns[at + 1]?.role === 'extension',
  }));
  // A column that the user sends to the notes, such as an address, keeps its name there.
  const notes = having('notes').map((at) => ({
    at,
    prefix: headerAt(at) && roleOfHeader(headerAt(at)) !== 'notes' ? `${headerAt(at)}: ` : '',
  }));

  function nameIn(cells: Cells): string {
    const given = (from: number[]) =>
      from.map((at) => oneLine(cells[at] ?? '')).filter((text) => text && !isPlaceholderName(text));
    const joinedName = namePartGroups.map(given).map(joinNameParts).find(Boolean);
    return given(names)[0] || joinedName || (given(companies)[0] ?? '');
  }

  function phonesOf(cells: Cells) {
    const readCell = (index?: number) => (index === undefined ? '' : oneLine(cells[index] ?? ''));
    const areaCode = readCell(areaCodeIndex);
    const countryCode = digitsOf(readCell(countryCodeIndex));
    return phones.flatMap(({ at, isLabelled, hasExtension }) => {
      const kind = (isLabelled && oneLine(cells[at - 1] ?? '').replace('* ', '')) || headerAt(at);
      const extension = hasExtension && digitsOf(cells[at + 1] ?? '');
      return phonesIn(cells[at] ?? '').map(({ number, label }) => ({
        label: /^(?:or|and)?$/i.test(label) ? kind : label,
        number:
          prependDialingCodes(number, areaCode, countryCode) + (extension ? ` x${extension}` : ''),
      }));
    });
  }

  function tidied(cells: Cells): Reading {
    const numbers = phonesOf(cells);
    const phone = numbers.find(({ label }) => !/fax|^f$/i.test(label))?.number ?? '';
    const addresses = [...new Set(emails.flatMap((at) => emailsIn(cells[at] ?? '')))];
    const email =
      (addresses.length > 1 &&
        addresses.find((address) => emailSchema.safeParse(address).success)) ||
      addresses[0];
    const lines = [
      ...notes.flatMap(({ at, prefix }) => {
        const note = unwrapped(cells[at] ?? '')
          .normalize()
          .replace(/\r\n?/g, '\n');
        return note ? [prefix + note] : [];
      }),
      ...numbers
        .filter(({ number }) => number !== phone && phoneKey(number) !== phoneKey(phone))
        .map(({ label, number }) => (label ? `${label}: ${number}` : number)),
      ...addresses.filter((address) => address !== email),
    ];
    const unread = phone ? [] : phones.map(({ at }) => oneLine(cells[at] ?? ''));
    return {
      name: nameIn(cells),
      phone,
      email: email ?? null,
      notes: lines.join('\n'),
      unreadPhone: unread.find((text) => text && !isPlaceholder(text)) ?? '',
    };
  }

  function verbatim(cells: Cells): Reading {
    const [name = '', phone = '', email, note = ''] = cells.map(withoutTextMark);
    // Unless a spreadsheet has been at the number since.
    if (isRoundedNumber(phone)) return tidied(cells);
    return { name, phone, email: email || null, notes: note, unreadPhone: '' };
  }

  const isOwnExport =
    columns.some(({ header }) => header === OWN_ID_HEADER) &&
    /^name,phone,email,notes(,skip)+$/.test(columns.map(({ role }) => role).join());
  return isOwnExport ? verbatim : tidied;
}
