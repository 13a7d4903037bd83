import { LIMITS } from '../limits';

/** A subfile starts with its type, so its first field shares the header's line. */
const element = (barcode: string, id: string): string =>
  new RegExp(`(?:[\\n\\r]|(?:\\d|[\\n\\r])(?:DL|ID))${id}([^\\n\\r]*)`).exec(barcode)?.[1] ?? '';

const PLACEHOLDER = /^(none|unavl|unavail)$/i;

/** Upper-cases the first letter, and each letter after a hyphen, an apostrophe or "Mc". */
const capitalizeName = (word: string): string =>
  word
    .toLowerCase()
    .replace(/(^|[-'’])./g, (start) => start.toUpperCase())
    .replace(/Mc(.)/g, (_, letter: string) => `Mc${letter.toUpperCase()}`);

/** The holder's name in a driver's licence barcode (AAMVA), and nothing else of it. */
export function nameOnLicence(barcode: string): string | null {
  if (!/ANSI|AAMVA/.test(barcode.slice(0, 20))) return null;
  const read = (...ids: string[]) =>
    ids.map((id) => element(barcode, id).trim()).find(Boolean) ?? '';

  const family = read('DCS', 'DAB');
  // The first version may hold all of it as "FAMILY,FIRST,MIDDLE".
  const [whole = '', ...given] = read('DAA').split(/[,$@]/);
  const parts = family ? [read('DAC', 'DCT'), read('DAD'), family] : [...given, whole];
  const words = parts
    .filter((part) => !PLACEHOLDER.test(part))
    .flatMap((part) => part.split(/[\s,]+/))
    .filter(Boolean);
  return words.map(capitalizeName).join(' ').slice(0, LIMITS.nameLength) || null;
}
