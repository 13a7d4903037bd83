import { withoutTextMark } from '../csvText';
import { americanNumbersIn, isFullPhone } from '../customers/phone';
import { digitsOf } from '../search';

// The joiners U+200C and U+200D are left in, since names in some scripts need them.
const UNSEEN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const PLACEHOLDER =
  /^(?:[-–—?.*]+|#?n\/a|n\.a\.?|none|null|nil|nan|undefined|unknown|tbd|\\n|\((?:none|blank)\))$/i;
const LONGEST_CONTACT_CELL = 1000;

/** Takes off what programs add to make a spreadsheet keep a value as text. */
export const unwrapped = (cell: string): string =>
  withoutTextMark(cell.trim()).replace(/^="(.*)"$/, '$1');

export const oneLine = (cell: string): string =>
  unwrapped(cell.replace(UNSEEN, '')).normalize().replace(/\s+/g, ' ').trim();

export const isPlaceholder = (text: string): boolean =>
  PLACEHOLDER.test(text) ||
  /^(?:na|0|[yn]|yes|true|false|no(?: e-?mail| phone)?|not (?:given|provided|available))$/i.test(
    text,
  );

/** Null, Nan and Na are also names that people have. */
export const isPlaceholderName = (text: string): boolean =>
  !/^[A-Z][a-z]+$/.test(text) && PLACEHOLDER.test(text);

export interface Phone {
  number: string;
  /** The word before it, such as Mobile or Fax. */
  label: string;
}

/** Undoes a spreadsheet's number formats. Empty if the format has rounded digits away. */
function asDigits(text: string): string {
  const [, first, fraction = '', power] = /^(\d)(?:[.,](\d+))?e\+?(\d{1,3})$/i.exec(text) ?? [];
  if (power) return fraction.length < Number(power) ? '' : first + fraction.slice(0, Number(power));
  if (/^\d{7,}[.,]0{1,6}$/.test(text)) return text.replace(/[.,]0+$/, '');
  const grouped = /^(\d{1,3}([,.'’ ])\d{3}(?:\2\d{3}){2,})(?:[.,]00?)?$/.exec(text);
  return grouped?.[1] ? digitsOf(grouped[1]) : text;
}

export const isRoundedNumber = (text: string): boolean => text !== '' && asDigits(text) === '';

const NUMBER =
  /(\(?\+?\(?\d[\d ()./‐-―−-]{5,}\d)((?:,? ?(?:x|ext\.?:?|extension|#) ?\d{1,6}\b)?)/gi;
const DATE = /^(?:\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{4})(?: \d\d?)?$/;
const FULL_WIDTH = /[\uff01-\uff5e]+/g;
const LONGEST_PHONE = 15;
const SHORTEST_PAIR = 14;

/** Parts numbers that have only a space, a dash or a slash between them. */
function parted(run: string): string[] {
  const { length } = digitsOf(run);
  if (length < SHORTEST_PAIR) return [run];
  const parts = run.split(/ ?\/ ?| - /);
  if (parts.length > 1 && parts.every(isFullPhone)) return parts.flatMap(parted);
  return length <= LONGEST_PHONE || /^(?:00|011)/.test(run) ? [run] : americanNumbersIn(run);
}

/** Every number in a cell, each as it was written. */
export function phonesIn(cell: string): Phone[] {
  const text = asDigits(
    oneLine(
      cell
        .slice(0, LONGEST_CONTACT_CELL)
        .replace(FULL_WIDTH, (characters) => characters.normalize('NFKC'))
        .trim()
        .replace(/[\r\n]+/g, ';'),
    ),
  );
  return [...text.matchAll(NUMBER)].flatMap(({ 0: whole, 1: run = '', 2: extension, index }) => {
    const before = /([a-z]+)[:. -]*$/i.exec(text.slice(0, index))?.[1];
    const after = /^ ?\(?([a-z]+)(?:\)|[,;]|$)/i.exec(text.slice(index + whole.length))?.[1];
    return parted(run)
      .filter((number) => isFullPhone(number) && /[1-9]/.test(number) && !DATE.test(number))
      .map((number, at, all) => ({
        number: at === all.length - 1 ? number + extension : number,
        label: before ?? after ?? '',
      }));
  });
}

/** Outlook exports an Exchange directory path in place of a coworker's e-mail address. */
const EXCHANGE_PATH = /^\/o=/;

/** Typed into a program that requires an address. Its domain may belong to a stranger. */
const DUMMY_ADDRESS = /^(?:none|no[._-]?e?mail|unknown)@[^@]*$/;

/** Every address in a cell, or the cell itself if it is no list of addresses, so that it is refused. */
export function emailsIn(cell: string): string[] {
  const text = oneLine(cell.slice(0, LONGEST_CONTACT_CELL)).toLowerCase();
  if (text === '' || isPlaceholder(text) || EXCHANGE_PATH.test(text) || DUMMY_ADDRESS.test(text))
    return [];
  const addresses = text
    .replace(/[^<>@]*<([^<>]+)>/g, ' $1 ')
    .replace(/\b(?:mailto|e-?mail|home|work|personal|other):|\([a-z ]*\)| (?:or|and|\/) /g, ' ')
    .split(/[\s,;|]+|:::/)
    .map((address) => address.replace(/\.$/, ''))
    .filter(Boolean);
  return addresses.every((address) => address.includes('@')) ? addresses : [text];
}
