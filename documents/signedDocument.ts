import type { EntryOf } from '../domain/field/entry';
import { printed } from '../domain/paperwork/printed';
import type { SignedDocument } from '../domain/paperwork/signedDocument';
import { editNote, type Part, type PartOf, type Snapshot } from '../domain/paperwork/snapshot';
import { html, type Html } from './html';
import { facts, page, typed } from './page';

/** All that a signed document is printed from. Its words come from the snapshot alone. */
export interface SignedPaper {
  document: SignedDocument;
  snapshot: Snapshot;
  /** Data URIs by media id. */
  inks: ReadonlyMap<string, string>;
  logo: string | null;
}

const SIGNED_AS = { customer: 'Customer', crew: 'Crew lead, for the carrier' };

export const SIGNED_STYLE = html`<style>
  .items td:first-child,
  .items th:first-child {
    width: 30pt;
    text-align: right;
    white-space: nowrap;
  }
  .items {
    table-layout: fixed;
    font-size: 8.5pt;
  }
  .items.of5 th:nth-child(2) {
    width: 28%;
  }
  .items th:nth-child(3) {
    width: 19%;
  }
  .items th {
    white-space: normal;
  }
  .legend p {
    margin-bottom: 2pt;
    font-size: 7.5pt;
  }
  .signatures {
    display: flex;
    gap: 28pt;
    margin: 6pt 0 10pt;
  }
  .signatures figure {
    flex: 1;
  }
  .signatures .ink {
    display: flex;
    align-items: flex-end;
    height: 58pt;
    margin-bottom: 3pt;
    border-bottom: 0.75pt solid;
  }
  .signatures img {
    max-width: 100%;
    max-height: 52pt;
    margin-bottom: 2pt;
  }
</style>`;

const itemTable = ({ columns, rows }: PartOf<'items'>): Html =>
  html`<table class="items of${columns.length}">
    <thead>
      <tr>
        ${columns.map((column) => html`<th>${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${typed(cell)}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;

function contentOf(part: Part): Html {
  switch (part.type) {
    case 'fields':
      return facts(part.fields.map((stated) => ({ ...stated, note: editNote(stated) })));
    case 'items':
      return itemTable(part);
    case 'legend':
      return html`<div class="legend whole">
        ${part.fields.map(({ label, value }) => html`<p><strong>${label}:</strong> ${value}</p>`)}
      </div>`;
    case 'text':
      return html`<p>${typed(part.text)}</p>`;
  }
}

function signatureBlock({ inks, snapshot }: SignedPaper, signature: EntryOf<'signed'>): Html {
  const ink = inks.get(signature.mediaId);
  return html`<figure>
    <div class="ink">
      ${ink ? html`<img src="${ink}" alt="" />` : html`<small>The picture of this signature has not been uploaded yet.</small>`}
    </div>
    <p><strong>${signature.name}</strong></p>
    <p>
      <small
        >${SIGNED_AS[signature.signer]} ·
        ${printed.timestamp(signature.at, snapshot.timeZone)}</small
      >
    </p>
  </figure>`;
}

const partsOf = ({ parts }: Snapshot): Html[] =>
  parts.map(
    (part) =>
      html`<h2>${part.title}</h2>
        ${contentOf(part)}`,
  );

export const signedHeading = ({ snapshot, logo }: Pick<SignedPaper, 'snapshot' | 'logo'>) => ({
  company: { ...snapshot.letterhead, logo },
  title: snapshot.title,
  subtitle: `Job #${snapshot.jobNumber}`,
});

export function signedBody(paper: SignedPaper): Html {
  const { snapshot, document } = paper;
  return html`${partsOf(snapshot)}
    <section class="whole">
      <h2>Signatures</h2>
      <p>${snapshot.statement}</p>
      <div class="signatures">
        ${document.signatures.map((each) => signatureBlock(paper, each))}
      </div>
      <p><small>Each signer confirmed: “${snapshot.consent}”</small></p>
      <p><small>Times are in the ${snapshot.timeZone} time zone.</small></p>
      <p><small>SHA-256 of the signed text: ${document.hash}</small></p>
    </section>`;
}

/** A bill of lading or a delivery receipt, with its hash on every page. */
export const signedDocumentPage = (paper: SignedPaper): string =>
  page({
    ...signedHeading(paper),
    footer: `${paper.document.name} · SHA-256 ${paper.document.hash}`,
    style: SIGNED_STYLE,
    body: signedBody(paper),
  });

/** A copy to read ahead of the move, with lines to sign on paper. */
export function unsignedPage(snapshot: Snapshot, logo: string | null) {
  const name = `${snapshot.title} ${snapshot.jobNumber}, not signed`;
  const lines = Object.values(SIGNED_AS).map(
    (signer) =>
      html`<figure>
        <div class="ink"></div>
        <p><small>${signer}: name, signature and date</small></p>
      </figure>`,
  );
  const body = html`${partsOf(snapshot)}
    <section class="whole">
      <h2>Signatures</h2>
      <p>${snapshot.statement}</p>
      <div class="signatures">${lines}</div>
    </section>`;
  return {
    name,
    html: page({ ...signedHeading({ snapshot, logo }), footer: name, style: SIGNED_STYLE, body }),
  };
}
