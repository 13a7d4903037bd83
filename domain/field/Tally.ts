import type { ListedItem } from '../jobs/item';
import { conditionKey } from './condition';
import type { EntryOf } from './entry';
import { getScanFields, NOT_SCANNED, UNHANDLED } from './handling';
import type { RetractionType } from './seenScans';
import { workItem, type WorkItem } from './work';

type Scan = EntryOf<'scanned' | 'item_added'>;
type Retraction = EntryOf<RetractionType>;
type ItemEntry = Scan | Retraction | EntryOf<'condition'>;

/** The fold's working copy of the inventory. */
export class Tally {
  private readonly items: WorkItem[] = [];
  /** Also holds the id of a second add of a label, which leads to the item of the first. */
  private readonly byId = new Map<string, WorkItem>();
  private readonly byLabel = new Map<string, WorkItem>();
  private readonly numbers = new Set<number>();
  private readonly standingScans = new Map<WorkItem, Scan[]>();

  constructor(listed: readonly ListedItem[]) {
    for (const item of listed) this.enter(workItem(item, false, UNHANDLED));
  }

  get all(): WorkItem[] {
    return [...this.items].sort((a, b) => a.number - b.number);
  }

  find(itemId: string | null): WorkItem | undefined {
    return itemId === null ? undefined : this.byId.get(itemId);
  }

  /** True if the entry changed anything. */
  apply(entry: ItemEntry): boolean {
    const item = entry.type === 'item_added' ? this.add(entry) : this.find(entry.itemId);
    if (!item) return false;
    switch (entry.type) {
      case 'item_added':
      case 'scanned':
        this.standingScans.set(item, (this.standingScans.get(item) ?? []).concat(entry));
        return change(item, !item.scanned, {
          ...getScanFields(entry),
          absentReason: null,
          removed: item.removed && !item.addedOnSite,
        });
      case 'unscanned':
        return this.retractScans(item, entry) && change(item, item.scanned, NOT_SCANNED);
      case 'item_withdrawn': {
        if (!this.retractScans(item, entry)) return false;
        // An add that turned out to be a scan of a listed item is undone as a scan.
        const removed = item.removed || item.addedOnSite;
        return change(item, item.scanned || removed !== item.removed, { ...NOT_SCANNED, removed });
      }
      case 'not_picked_up':
      case 'missing':
        if (entry.reason !== null && !this.retractScans(item, entry)) return false;
        return change(item, item.absentReason !== entry.reason, {
          ...NOT_SCANNED,
          absentReason: entry.reason,
        });
      case 'condition':
        return change(item, conditionKey(item.condition) !== conditionKey(entry.condition), {
          condition: entry.condition,
        });
    }
  }

  /** Returns false if the item stays counted, by a scan that `entry`'s device had not seen. */
  private retractScans(item: WorkItem, { seenScanIds }: Retraction): boolean {
    const scans = this.standingScans.get(item) ?? [];
    const unseenScans = seenScanIds ? scans.filter((scan) => !seenScanIds.includes(scan.id)) : [];
    this.standingScans.set(item, unseenScans);
    if (unseenScans[0]) Object.assign(item, getScanFields(unseenScans[0]));
    return unseenScans.length === 0;
  }

  private add(entry: EntryOf<'item_added'>): WorkItem {
    const known = this.byId.get(entry.itemId) ?? this.byLabel.get(entry.label);
    if (known) {
      this.byId.set(entry.itemId, known);
      // After an add was undone, its label can go on something else.
      const { name, room, cuFt } = entry;
      change(known, known.addedOnSite && known.removed, { name, room, cuFt });
      return known;
    }
    // Two tablets with no signal can both take the next number.
    let { number } = entry;
    while (this.numbers.has(number)) number += 1;
    const added = { ...entry, id: entry.itemId, number, removed: false };
    return this.enter(workItem(added, true, UNHANDLED));
  }

  private enter(item: WorkItem): WorkItem {
    this.items.push(item);
    this.byId.set(item.id, item);
    this.byLabel.set(item.label, item);
    this.numbers.add(item.number);
    return item;
  }
}

function change(item: WorkItem, differs: boolean, values: Partial<WorkItem>): boolean {
  if (differs) Object.assign(item, values);
  return differs;
}

/** What is on the truck stays on the job, even if the office took it off the list meanwhile. */
export const isOnJob = (item: Pick<WorkItem, 'removed' | 'scanned'>): boolean =>
  !item.removed || item.scanned;
