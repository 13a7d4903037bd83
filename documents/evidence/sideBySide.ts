import { conditionCodes } from '../../domain/field/condition';
import { PHASES, type Phase } from '../../domain/field/entry';
import { handlingOf } from '../../domain/field/work';
import type { Item } from '../../domain/jobs/item';
import { conditionInWords } from '../../domain/paperwork/conditionWords';
import { absenceNote, lossOf, type ItemNote } from '../../domain/paperwork/evidence';
import { CHECKED } from '../../domain/paperwork/inventory';
import { photosFor } from '../../domain/paperwork/photos';
import { html, type Html } from '../html';
import { typed } from '../page';
import { whoAndWhen, type EvidenceSources } from './EvidenceSources';

const WORDS = {
  pickup: {
    absent: 'Not picked up',
    clean: 'No damage noted',
  },
  delivery: {
    absent: 'Missing',
    clean: 'No new damage noted',
  },
};
const LOSSES = { missing: 'Missing', damaged: 'New damage' };
const VERDICTS = { accepted: ' The office accepted it.', set_aside: ' The office set it aside.' };

/** Who put an item on the truck or took it off, how and when; or why nobody did. */
export function handlingInWords(sources: EvidenceSources, item: Item, phase: Phase): string {
  const { scanMethod, scannedBy, scannedAt, absentReason } = handlingOf(item, phase);
  if (scanMethod && scannedAt)
    return `${CHECKED[scanMethod]}: ${whoAndWhen(sources, scannedBy, scannedAt)}`;
  const note = absentReason && absenceNote(sources.job, item, phase);
  const noted = note ? ` (${whoAndWhen(sources, note.userId, note.at)})` : '';
  return absentReason ? `${WORDS[phase].absent}: ${absentReason}${noted}` : 'No scan recorded';
}

function noteInWords(note: ItemNote): string {
  switch (note.type) {
    case 'scanned':
      return CHECKED[note.method];
    case 'unscanned':
      return 'Scan undone';
    case 'condition':
      return conditionInWords(note.condition).join('; ') || 'Condition cleared';
    default:
      return `${WORDS[note.phase].absent}: ${note.reason ?? 'withdrawn'}`;
  }
}

export const photoFigures = (sources: EvidenceSources, phase: Phase, itemId: string | null): Html =>
  html`<div class="photos">
    ${photosFor(sources.job, phase, itemId).map(({ id, takenBy, createdAt }) => {
      const uri = sources.photos.get(id);
      return html`<figure class="whole">
        ${uri ? html`<img src="${uri}" alt="" />` : html`<p class="absent">Not uploaded yet</p>`}
        <figcaption>${whoAndWhen(sources, takenBy, createdAt)}</figcaption>
      </figure>`;
    })}
  </div>`;

/** The header row repeats on each page, so `subject` identifies photos that continue there. */
export const sideBySide = (subject: string, end: (phase: Phase) => Html): Html =>
  html`<table class="ends">
    <thead>
      <tr>
        ${PHASES.map((phase) => html`<th>${subject} at ${phase}</th>`)}
      </tr>
    </thead>
    <tbody>
      <tr>
        ${PHASES.map((phase) => html`<td>${end(phase)}</td>`)}
      </tr>
    </tbody>
  </table>`;

/** One item at both ends of the move. `notes` are those that the signed documents do not hold. */
export function itemRecord(sources: EvidenceSources, item: Item, notes: readonly ItemNote[]): Html {
  function end(phase: Phase): Html {
    const { condition, scanned } = handlingOf(item, phase);
    const codes = condition ? conditionCodes(condition).join('; ') : '';
    return html`<p>${typed(handlingInWords(sources, item, phase))}</p>
      ${conditionInWords(condition).map((line) => html`<p><strong>${typed(line)}</strong></p>`)}
      ${codes && html`<p><small>In codes: ${codes}</small></p>`}
      ${scanned && !condition && html`<p>${WORDS[phase].clean}</p>`}
      ${notes
        .filter((note) => note.phase === phase && note.itemId === item.id)
        .map(
          (note) =>
            html`<p class="unsigned">
              Not in the signed document: ${noteInWords(note)}
              (${whoAndWhen(sources, note.userId, note.at)}).${note.verdict && VERDICTS[note.verdict]}
            </p>`,
        )}
      ${photoFigures(sources, phase, item.id)}`;
  }

  const loss = lossOf(item);
  return html`<section class="record ${(loss ?? sources.item) ? 'closely' : 'whole'}">
    <h3>
      No. ${item.number}: ${item.name}
      <small>${[item.room, item.label].filter(Boolean).join(' · ')}</small>
      ${loss && html`<mark>${LOSSES[loss]}</mark>`}
    </h3>
    ${sideBySide(`Item ${item.number}`, end)}
  </section>`;
}
