import type { ListedItem } from '../jobs/item';
import { seenBy } from './basis';
import type { EntryOf, FiledEntry } from './entry';
import { finishBlockers } from './finishRule';
import type { PickupRecord } from './pickupRecord';
import { PickupSheet } from './PickupSheet';
import type { Tally } from './Tally';

interface Booking {
  id: string;
  listed: readonly ListedItem[];
  scopeVersion: number;
}

export interface FoldedPickup {
  pickup: PickupRecord;
  tally: Tally;
  finish: EntryOf<'finished'> | null;
  /** Entries that Finish did not see and that would change the signed record. */
  addenda: FiledEntry[];
}

/** Plays the counted entries, in fold order. The first Finish that holds on its own basis seals. */
export function foldPickup(booking: Booking, entries: readonly FiledEntry[]): FoldedPickup {
  for (const entry of entries) {
    const sealed = entry.type === 'finished' && seal(booking, entries, entry);
    if (sealed) return sealed;
  }
  const sheet = new PickupSheet(booking.id, booking.listed, entries);
  const { pickup } = sheet.read(booking.scopeVersion);
  return { pickup, tally: sheet.tally, finish: null, addenda: [] };
}

function seal(
  { id, listed }: Booking,
  entries: readonly FiledEntry[],
  finish: EntryOf<'finished'>,
): FoldedPickup | null {
  const saw = seenBy(finish.basis);
  const sawItem = new Set(finish.basis.itemIds);
  const listedThen = listed.map((item) => ({ ...item, removed: !sawItem.has(item.id) }));
  const asFinishSawIt = () => new PickupSheet(id, listedThen, entries.filter(saw));

  const sheet = asFinishSawIt();
  const signed = sheet.read();
  if (finishBlockers(signed).length > 0) return null;

  const unseen = entries.filter((entry) => !saw(entry) && entry !== finish);
  const accepted = unseen.filter((entry) => entry.verdict === 'accepted');
  const undecided = unseen.filter((entry) => entry.verdict === null);
  const withAccepted = (base: PickupSheet) => {
    for (const entry of accepted) base.apply(entry);
    return base;
  };

  const { formFields } = accepted.length > 0 ? withAccepted(sheet).read().pickup : signed.pickup;
  // What the office added behind the crew's back is still on the job, unscanned.
  for (const item of listed) {
    const tallied = sheet.tally.find(item.id);
    if (tallied && !sawItem.has(item.id)) tallied.removed = item.removed;
  }
  const trial = undecided.length > 0 ? withAccepted(asFinishSawIt()) : null;
  return {
    pickup: { ...signed.pickup, formFields, finishedAt: finish.at },
    tally: sheet.tally,
    finish,
    addenda: undecided.filter((entry) => trial?.apply(entry)),
  };
}
