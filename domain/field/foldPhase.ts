import { seenBy } from './basis';
import { breaksEndedAt } from './breaks';
import type { EntryOf, FiledEntry } from './entry';
import { finishBlockers } from './finishRule';
import type { PhaseRecord } from './phaseRecord';
import { PhaseSheet, type Stop } from './PhaseSheet';
import type { Tally } from './Tally';

export interface FoldedPhase {
  record: PhaseRecord;
  tally: Tally;
  finish: EntryOf<'finished'> | null;
  /** Entries that Finish did not see and that would change the signed record. */
  addenda: FiledEntry[];
}

/** Plays the counted entries, in fold order. The first Finish that holds on its own basis seals. */
export function foldPhase(
  stop: Stop,
  scopeVersion: number,
  entries: readonly FiledEntry[],
): FoldedPhase {
  for (const entry of entries) {
    const sealed = entry.type === 'finished' && seal(stop, entries, entry);
    if (sealed) return sealed;
  }
  const sheet = new PhaseSheet(stop, entries);
  const { record } = sheet.read(scopeVersion);
  return { record, tally: sheet.tally, finish: null, addenda: [] };
}

function seal(
  stop: Stop,
  entries: readonly FiledEntry[],
  finish: EntryOf<'finished'>,
): FoldedPhase | null {
  const saw = seenBy(finish.basis);
  const sawItem = new Set(finish.basis.itemIds);
  const listed = stop.listed.map((item) => ({ ...item, removed: !sawItem.has(item.id) }));
  const asFinishSawIt = () => new PhaseSheet({ ...stop, listed }, entries.filter(saw));

  const sheet = asFinishSawIt();
  const signed = sheet.read();
  if (finishBlockers(signed).length > 0) return null;

  const unseen = entries.filter((entry) => !saw(entry) && entry !== finish);
  const accepted = unseen.filter((entry) => entry.verdict === 'accepted');
  const undecided = unseen.filter((entry) => entry.verdict === null);
  const withAccepted = (base: PhaseSheet) => {
    for (const entry of accepted) base.apply(entry);
    return base;
  };

  const { formFields, hours } = (accepted.length > 0 ? withAccepted(sheet).read() : signed).record;
  const breaks = breaksEndedAt(signed.record, finish.at);
  // What the office added behind the crew's back is still on the job, unscanned.
  for (const item of stop.listed) {
    const tallied = sheet.tally.find(item.id);
    if (tallied && !sawItem.has(item.id)) tallied.removed = item.removed;
  }
  return {
    record: { ...signed.record, formFields, hours, breaks, finishedAt: finish.at },
    tally: sheet.tally,
    finish,
    addenda: undecided.length > 0 ? addendaAmong(undecided, withAccepted(asFinishSawIt())) : [],
  };
}

/**
 * Takes all entries about whatever one of them changes. One that changes nothing now could do so
 * once its neighbour is settled, and the office would be asked twice.
 */
function addendaAmong(entries: readonly FiledEntry[], trial: PhaseSheet): FiledEntry[] {
  const subjectOf = (entry: FiledEntry) => {
    if (entry.type === 'form_field') return `field ${entry.field}`;
    return 'itemId' in entry && entry.type !== 'photo'
      ? trial.tally.find(entry.itemId)
      : entry.type;
  };
  const changed = new Set(entries.filter((entry) => trial.apply(entry)).map(subjectOf));
  return entries.filter((entry) => changed.has(subjectOf(entry)));
}
