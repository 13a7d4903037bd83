import { PHASES } from '../../domain/field/entry';
import type { Item } from '../../domain/jobs/item';
import { hasEvidence, lossesFirst, lossOf, unsignedNotes } from '../../domain/paperwork/evidence';
import { printed } from '../../domain/paperwork/printed';
import { getAgreedRoute } from '../../domain/paperwork/route';
import { DOCUMENT_TITLES, signedDocumentOf } from '../../domain/paperwork/signedDocument';
import { valuationInWords } from '../../domain/paperwork/valuation';
import { html, type Html } from '../html';
import { facts, letterhead, page, typed } from '../page';
import { SIGNED_STYLE, signedBody, signedHeading } from '../signedDocument';
import { whoAndWhen, type EvidenceSources } from './EvidenceSources';
import { handlingInWords, itemRecord, photoFigures, sideBySide } from './sideBySide';

const STYLE = html`<style>
  .record {
    margin-bottom: 10pt;
  }
  .record h3 {
    margin-bottom: 3pt;
  }
  .record h3 small {
    margin: 0 4pt;
    font-weight: normal;
  }
  mark {
    padding: 1pt 5pt;
    border-radius: 7pt;
    background: #eddbe2;
    color: #b91c1c;
    font-size: 8pt;
  }
  .ends {
    table-layout: fixed;
  }
  .ends tr {
    break-inside: auto;
  }
  .ends td + td {
    border-left: 0.5pt solid #dce4f0;
  }
  .unsigned {
    color: #92400e;
    font-style: italic;
  }
  .photos {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 5pt;
    margin-top: 3pt;
  }
  .closely .photos {
    grid-template-columns: 1fr;
  }
  .photos img {
    display: block;
    max-width: 100%;
    max-height: 220pt;
  }
  .photos .absent {
    padding: 24pt 0;
    background: #edf1f8;
    text-align: center;
  }
  figcaption {
    color: #516386;
    font-size: 7pt;
  }
  .scans td:nth-child(n + 3) {
    width: 36%;
  }
  .scans {
    font-size: 8pt;
  }
  .enclosure {
    break-before: page;
  }
</style>`;

function summary(sources: EvidenceSources): Html {
  const { job, company, prepared, papers } = sources;
  const at = (instant: string | null) =>
    instant ? printed.timestamp(instant, company.timeZone) : 'Not recorded';
  const numbersOf = (loss: ReturnType<typeof lossOf>) =>
    job.items.flatMap((item) => (lossOf(item) === loss ? `No. ${item.number}` : [])).join(', ') ||
    'None recorded';
  const enclosures = PHASES.map((phase) => {
    const isEnclosed = papers.some(({ document }) => document.phase === phase);
    const absence = signedDocumentOf(job, phase)
      ? 'Signed, in a format that cannot be printed'
      : 'Not signed';
    return { label: DOCUMENT_TITLES[phase], value: isEnclosed ? 'Signed, and enclosed' : absence };
  });
  const remarks = PHASES.flatMap((phase) => {
    const words = job[phase].formFields.customerRemarks;
    return words
      ? html`<h2>The customer’s own note at ${phase}</h2>
          <p>${typed(words)}</p>`
      : [];
  });
  const route = getAgreedRoute(job);
  const stated = facts([
    { label: 'Customer', value: job.customerName },
    { label: 'From', value: route.origin },
    { label: 'To', value: route.dest },
    { label: 'Pickup finished', value: at(job.pickup.finishedAt) },
    { label: 'Delivery finished', value: at(job.delivery.finishedAt) },
    { label: 'Valuation', value: valuationInWords(job) },
    { label: 'Missing', value: numbersOf('missing') },
    { label: 'New damage', value: numbersOf('damaged') },
    { label: 'Times', value: `By the crew’s devices, in ${company.timeZone}` },
    ...enclosures,
    { label: 'Prepared by', value: whoAndWhen(sources, prepared.userId, prepared.at) },
  ]);
  return html`${stated}${remarks}`;
}

const scanTable = (sources: EvidenceSources, items: readonly Item[]): Html =>
  html`<h2>Items with no condition noted and no photo (${items.length})</h2>
    <table class="scans">
      <thead>
        <tr>
          <th class="figure">No.</th>
          <th>Item</th>
          <th>At pickup</th>
          <th>At delivery</th>
        </tr>
      </thead>
      <tbody>
        ${items.map(
          (item) =>
            html`<tr>
              <td class="figure">${item.number}</td>
              <td>${item.name}</td>
              ${PHASES.map((phase) => html`<td>${handlingInWords(sources, item, phase)}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>`;

function records(sources: EvidenceSources): Html {
  const { job, item: only } = sources;
  const notes = PHASES.flatMap((phase) => unsignedNotes(job, phase));
  if (only)
    return html`<h2>The item</h2>
      ${itemRecord(sources, only, notes)}`;

  const noted = new Set(notes.map(({ itemId }) => itemId));
  const isTold = (item: Item) => hasEvidence(item) || noted.has(item.id);
  const told = lossesFirst(job.items.filter(isTold));
  const plain = job.items.filter((item) => !isTold(item));
  const hasScenes = PHASES.some((phase) => job[phase].photoIds.length > 0);
  return html`${told.length > 0 && html`<h2>Condition and photos (${told.length})</h2>`}
  ${told.map((item) => itemRecord(sources, item, notes))}
  ${
    hasScenes &&
    html`<h2>Home and truck</h2>
      ${sideBySide('Home and truck', (phase) => photoFigures(sources, phase, null))}`
  }
  ${plain.length > 0 && scanTable(sources, plain)}`;
}

/** All that a claim about a job, or one of its items, is settled on. It holds no ID image. */
export function evidenceFile(sources: EvidenceSources): string {
  const { job, item, company, papers } = sources;
  return page({
    company,
    title: 'Evidence file',
    subtitle: `Job #${job.number}${item ? `, item ${item.number}` : ''}`,
    style: html`${STYLE}${SIGNED_STYLE}`,
    body: html`<h2>The move</h2>
      ${summary(sources)} ${records(sources)}
      ${papers.map((paper) => html`<section class="enclosure">${letterhead(signedHeading(paper))}${signedBody(paper)}</section>`)}`,
  });
}
