import { html, type Html } from './html';

/** Inside a CSS string every other character is written by its number, so none can end it. */
const cssText = (text: string) =>
  text.replace(/[^A-Za-z0-9]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `);

const SHARED = html`<style>
  * {
    box-sizing: border-box;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    margin: 0;
    color: #233551;
    font:
      9.5pt/1.35 'Helvetica Neue',
      Helvetica,
      Arial,
      'Liberation Sans',
      Roboto,
      'Noto Sans',
      sans-serif;
    font-variant-ligatures: none;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  h3,
  p,
  dl,
  dd,
  figure {
    margin: 0;
  }
  h1 {
    font-size: 18pt;
    line-height: 1.15;
  }
  h2 {
    margin: 13pt 0 5pt;
    padding-bottom: 2.5pt;
    border-bottom: 0.75pt solid #c3cede;
    font-size: 10.5pt;
    break-after: avoid;
  }
  h3 {
    font-size: 10pt;
    break-after: avoid;
  }
  small,
  dt,
  th {
    color: #516386;
    font-size: 8pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 2.5pt 5pt;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: #edf1f8;
    white-space: nowrap;
  }
  td {
    border-bottom: 0.5pt solid #dce4f0;
  }
  tr,
  .whole,
  .facts > div {
    break-inside: avoid;
  }
  .figure {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .typed {
    white-space: pre-wrap;
  }
  .facts {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 5pt 14pt;
  }
  .facts strong {
    font-size: 12pt;
  }
  .facts .note {
    color: #92400e;
    font-size: 7.5pt;
    font-style: italic;
  }
  .letterhead {
    display: flex;
    gap: 12pt;
    align-items: center;
    padding-bottom: 9pt;
    border-bottom: 2pt solid #ff6a4a;
  }
  .letterhead img {
    max-width: 110pt;
    max-height: 48pt;
  }
  .letterhead .carrier {
    flex: 1;
  }
  .letterhead strong {
    font-size: 13pt;
  }
  .letterhead .subject {
    max-width: 45%;
    text-align: right;
  }
  @media screen {
    body {
      padding: 4%;
    }
  }
  @media screen and (max-width: 500px) {
    .facts {
      grid-template-columns: repeat(2, minmax(0, 1fr));
    }
  }
</style>`;

export const pageStyle = (footer: string, landscape: boolean): Html =>
  html`${SHARED}<style>
      @page {
        size: letter ${landscape ? 'landscape' : 'portrait'};
        margin: 0.6in 0.6in 0.75in;
        color: #516386;
        font:
          7pt Helvetica,
          Arial,
          'Liberation Sans',
          'Noto Sans',
          sans-serif;
        @bottom-left {
          content: '${cssText(footer)}';
        }
        @bottom-right {
          content: 'Page ' counter(page) ' of ' counter(pages);
          white-space: nowrap;
        }
      }
    </style>`;
