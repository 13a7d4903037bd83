import { conditionCodes, DAMAGE, LOCATIONS, PACKING, type Condition } from '../field/condition';
import type { ScanMethod } from '../field/handling';
import type { Item } from '../jobs/item';
import { printed } from './printed';
import type { Part } from './snapshot';

export const CHECKED: Record<ScanMethod, string> = {
  camera: 'Scanned',
  typed: 'Number typed',
  manual: 'By hand',
};

/** "HIGH VALUE; PBO; SC-4,5,6", with the crew's note on a line below. */
export function conditionInCodes(condition: Condition | null): string {
  if (!condition) return '';
  const codes = [...(condition.highValue ? ['HIGH VALUE'] : []), ...conditionCodes(condition)];
  return [codes.join('; '), condition.note].filter(Boolean).join('\n');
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
  ],
};
