import { asListed, type Item, type ListedItem } from '../jobs/item';
import { conditionKey } from './condition';
import type { EntryOf } from './entry';

export type ItemEntry = EntryOf<
  'scanned' | 'unscanned' | 'item_added' | 'item_withdrawn' | 'not_picked_up' | 'condition'
>;

const NOT_SCANNED = { scanned: false, scannedAt: null, scannedBy: null, scanMethod: null };

const untouched = (item: ListedItem, addedOnSite: boolean): Item => ({
  ...asListed(item),
  addedOnSite,
  ...NOT_SCANNED,
  notPickedUpReason: null,
  condition: null,
  photoIds: [],
});

/** The fold's working copy of the inventory. */
export class Tally {
  /** Also holds the id of a second add of a label, which leads to the item of the first. */
  private readonly byId = new Map<string, Item>();
  private readonly byLabel = new Map<string, Item>();
  private readonly numbers = new Set<number>();

  constructor(listed: readonly ListedItem[]) {
    for (const item of listed) this.enter(untouched(item, false));
  }

  get all(): Item[] {
    return [...this.byLabel.values()].sort((a, b) => a.number - b.number);
  }

  find(itemId: string | null): Item | undefined {
    return itemId === null ? undefined : this.byId.get(itemId);
  }

  /** True if the entry changed anything. */
  apply(entry: ItemEntry): boolean {
    const item = entry.type === 'item_added' ? this.add(entry) : this.find(entry.itemId);
    if (!item) return false;
    switch (entry.type) {
      case 'item_added':
      case 'scanned':
        return change(item, !item.scanned, {
          scanned: true,
          scannedAt: entry.at,
          scannedBy: entry.userId,
          scanMethod: entry.method,
          notPickedUpReason: null,
          removed: item.removed && !item.addedOnSite,
        });
      case 'unscanned':
        return change(item, item.scanned, NOT_SCANNED);
      case 'item_withdrawn': {
        // An add that turned out to be a scan of a listed item is undone as a scan.
        const removed = item.removed || item.addedOnSite;
        return change(item, item.scanned || removed !== item.removed, { ...NOT_SCANNED, removed });
      }
      case 'not_picked_up':
        return change(item, item.notPickedUpReason !== entry.reason, {
          ...NOT_SCANNED,
          notPickedUpReason: entry.reason,
        });
      case 'condition':
        return change(item, conditionKey(item.condition) !== conditionKey(entry.condition), {
          condition: entry.condition,
        });
    }
  }

  private add(entry: EntryOf<'item_added'>): Item {
    const known = this.byId.get(entry.itemId) ?? this.byLabel.get(entry.label);
    if (known) {
      this.byId.set(entry.itemId, known);
      return known;
    }
    // Two tablets with no signal can both take the next number.
    let { number } = entry;
    while (this.numbers.has(number)) number += 1;
    return this.enter(untouched({ ...entry, id: entry.itemId, number, removed: false }, true));
  }

  private enter(item: Item): Item {
    this.byId.set(item.id, item);
    this.byLabel.set(item.label, item);
    this.numbers.add(item.number);
    return item;
  }
}

function change(item: Item, differs: boolean, values: Partial<Item>): boolean {
  if (differs) Object.assign(item, values);
  return differs;
}

/** What is on the truck stays on the job, even if the office took it off the list meanwhile. */
export const isOnJob = (item: Item): boolean => !item.removed || item.scanned;
