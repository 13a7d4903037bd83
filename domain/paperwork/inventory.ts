import { conditionCodes, DAMAGE, LOCATIONS, PACKING, type Condition } from '../field/condition';
import type { ScanMethod } from '../field/handling';
import type { Item } from '../jobs/item';
import { conditionInWords } from './conditionWords';
import { printed } from './printed';
import type { Part } from './snapshot';

export const CHECKED: Record<ScanMethod, string> = {
  camera: 'Scanned',
  typed: 'Keyed in',
  manual: 'By hand',
};

/** The trade's codes, then the same in words, since the customer signs for it. */
export function conditionOnPaper(condition: Condition | null): string {
  if (!condition) return '';
  return [conditionCodes(condition).join('; '), ...conditionInWords(condition)]
    .filter(Boolean)
    .join('\n');
}

/** A numbered list of items, with a further column for each of `columns`. */
export const itemList = (
  title: string,
  items: readonly Item[],
  columns: Record<string, (item: Item) => string>,
): Part => ({
  type: 'items',
  title: `${title} (${printed.number(items.length)})`,
  columns: ['No.', 'Item', 'Room', ...Object.keys(columns)],
  rows: items.map((item) => [
    String(item.number),
    item.addedOnSite ? `${item.name} (added on site)` : item.name,
    item.room,
    ...Object.values(columns).map((cell) => cell(item)),
  ]),
});

const spelledOut = (codes: [code: string | number, words: string][]) =>
  codes.map((pair) => pair.join(' ')).join(', ');

export const LEGEND: Part = {
  type: 'legend',
  title: 'Legend',
  fields: [
    { label: 'Exceptions', value: spelledOut(Object.entries(DAMAGE)) },
    { label: 'Locations', value: spelledOut(LOCATIONS.map((place, index) => [index + 1, place])) },
    { label: 'Packing', value: spelledOut(Object.entries(PACKING)) },
    { label: 'Example', value: 'SC-4,5,6 is a scratched front left leg.' },
    {
      label: CHECKED.typed,
      value: 'The label was read by a handheld scanner, or its number was typed.',
    },
  ],
};
