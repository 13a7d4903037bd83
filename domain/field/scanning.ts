import { nextItemNumber, type Item, type ItemFields } from '../jobs/item';
import type { Job } from '../jobs/job';
import { itemIdFrom, labelFor, readLabel } from '../jobs/labels';
import { storable } from '../values';
import { MAX_LABEL_LENGTH, type Fact, type Phase } from './entry';
import type { ScanMethod } from './handling';
import { handlingOf, isPartOf } from './work';

type Inventory = Pick<Job, 'number' | 'items' | 'removedItems'>;
type Some = readonly Pick<Item, 'id'>[];

/** `unexpected`: the office took it off the list or, at the delivery, it was never loaded. */
export type Reading =
  | { kind: 'expected' | 'repeat' | 'unexpected'; item: Item }
  | { kind: 'otherJob'; jobNumber: number }
  | { kind: 'unknown'; code: string };

function readingOf(job: Inventory, phase: Phase, isMeant: (item: Item) => boolean): Reading | null {
  const item = job.items.find(isMeant);
  if (item && handlingOf(item, phase).scanned) return { kind: 'repeat', item };
  if (item) return { kind: isPartOf(phase, item) ? 'expected' : 'unexpected', item };
  // The label of an add that was undone is free for another item.
  const removed = job.removedItems.find((each) => !each.addedOnSite && isMeant(each));
  return removed ? { kind: 'unexpected', item: removed } : null;
}

/** What a code from the camera or a scanner means for this job. */
export function readCode(job: Inventory, phase: Phase, scanned: string): Reading {
  const ours = readLabel(scanned);
  if (ours && ours.jobNumber !== job.number) return { kind: 'otherJob', jobNumber: ours.jobNumber };
  const code = ours
    ? labelFor(ours.jobNumber, ours.itemId)
    : storable(scanned.slice(0, MAX_LABEL_LENGTH)).trim();
  return readingOf(job, phase, ({ label }) => label === code) ?? { kind: 'unknown', code };
}

const LABEL_NUMBER = /^(?:ITEM|NO\.?)?\s*#?\s*(\d{1,9})(?:\s*(?:OF|\/)\s*\d+)?$/;

/** Also takes what a person reads off a label: "12", "12 of 64" or the end of its code. */
export function readTyped(job: Inventory, phase: Phase, typed: string): Reading {
  const whole = readCode(job, phase, typed);
  if (whole.kind !== 'unknown') return whole;
  const text = typed.trim().toUpperCase();
  const number = Number(LABEL_NUMBER.exec(text)?.[1]);
  const isMeant = (item: Item) =>
    item.number === number || item.id === text || item.label.toUpperCase() === text;
  return readingOf(job, phase, isMeant) ?? whole;
}

export const scannedFacts = (items: Some, method: ScanMethod): Fact[] =>
  items.map(({ id }) => ({ type: 'scanned', itemId: id, method }));

export const unscannedFacts = (items: Some): Fact[] =>
  items.map(({ id }) => ({ type: 'unscanned', itemId: id }));

export const withdrawnFacts = (items: Some): Fact[] =>
  items.map(({ id }) => ({ type: 'item_withdrawn', itemId: id }));

const ABSENCE = { pickup: 'not_picked_up', delivery: 'missing' } as const;

/** A null reason puts the items back among those to scan. */
export const absentFacts = (items: Some, phase: Phase, reason: string | null): Fact[] =>
  items.map(({ id }) => ({ type: ABSENCE[phase], itemId: id, reason }));

/** Returns items to how they stood before a scan, with the reason that the scan wiped. */
export const undoScanFacts = (before: readonly Item[], phase: Phase): Fact[] =>
  before.flatMap((item) => {
    const { absentReason } = handlingOf(item, phase);
    return absentReason === null
      ? unscannedFacts([item])
      : absentFacts([item], phase, absentReason);
  });

/** The unknown code on a new item: a spare label of this job, or any other tag. */
export interface Tag {
  code: string;
  method: ScanMethod;
}

/** A tag marks one item. Without one, any number of a kind can be added at once. */
export function addedFacts(
  job: Inventory,
  { qty, ...fields }: ItemFields & { qty: number },
  tag: Tag | null,
  newUuid: () => string,
) {
  const first = nextItemNumber([...job.items, ...job.removedItems]);
  return Array.from({ length: tag ? 1 : qty }, (_, index) => {
    const itemId = (tag && readLabel(tag.code)?.itemId) ?? itemIdFrom(newUuid());
    const { code: label, method } = tag ?? { code: labelFor(job.number, itemId), method: 'manual' };
    return {
      type: 'item_added',
      ...fields,
      itemId,
      label,
      number: first + index,
      method,
    } satisfies Fact;
  });
}
