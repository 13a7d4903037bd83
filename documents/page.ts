import { letterheadLines, type Letterhead } from '../domain/paperwork/snapshot';
import { html, type Html } from './html';
import { pageStyle } from './pageStyle';

interface Page {
  company: Letterhead & { logo: string | null };
  title: string;
  /** Stands under the title, such as a job's number or a date. */
  subtitle: string;
  /** Stands on every page beside its number. The title and the subtitle unless given. */
  footer?: string;
  landscape?: boolean;
  /** A `<style>` element with the document's own rules. */
  style?: Html;
  body: Html;
}

/** Text as someone typed it, with its line breaks. */
export const typed = (text: string): Html => html`<span class="typed">${text}</span>`;

interface Fact {
  label: string;
  value: string;
  strong?: boolean;
  /** Stands small under the value. */
  note?: string;
}

/** Labelled values, three across. */
export const facts = (list: readonly Fact[]): Html =>
  html`<dl class="facts">
    ${list.map(
      ({ label, value, strong, note }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${strong ? html`<strong>${value}</strong>` : typed(value)}</dd>
          ${note && html`<dd class="note">${note}</dd>`}
        </div>`,
    )}
  </dl>`;

export const letterhead = ({ company, title, subtitle }: Omit<Page, 'body'>): Html =>
  html`<header class="letterhead">
    ${company.logo && html`<img src="${company.logo}" alt="" />`}
    <div class="carrier">
      <p><strong>${company.name}</strong></p>
      ${letterheadLines(company).map((line) => html`<p><small>${line}</small></p>`)}
    </div>
    <div class="subject">
      <h1>${title}</h1>
      <p>${subtitle}</p>
    </div>
  </header>`;

/** A whole document on US Letter: the letterhead, the body and numbered pages. */
export function page(parts: Page): string {
  const { title, subtitle, footer = `${title} · ${subtitle}`, landscape = false } = parts;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}, ${subtitle}</title>
        ${pageStyle(footer, landscape)} ${parts.style}
      </head>
      <body>
        ${letterhead(parts)} ${parts.body}
      </body>
    </html>`.toString();
}
