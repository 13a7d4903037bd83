import type { Letterhead } from '../domain/paperwork/snapshot';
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

/** Labelled values, three across. A `note` stands small under its value. */
export const facts = (list: readonly { label: string; value: string; note?: string }[]): Html =>
  html`<dl class="facts">
    ${list.map(
      ({ label, value, note }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${typed(value)}</dd>
          ${
            note &&
            html`<dd>
              <small><em>${note}</em></small>
            </dd>`
          }
        </div>`,
    )}
  </dl>`;

function smallLine(...parts: (string | false)[]): Html | false {
  const given = parts.filter(Boolean);
  return given.length > 0 && html`<p><small>${given.join(' · ')}</small></p>`;
}

function letterhead({ company, title, subtitle }: Page): Html {
  const { logo, name, legalName, address, phone, usdotNumber, stateNumber } = company;
  return html`<header class="letterhead">
    ${logo && html`<img src="${logo}" alt="" />`}
    <div class="carrier">
      <p><strong>${name}</strong></p>
      ${smallLine(legalName !== name && legalName, address)}
      ${smallLine(phone, usdotNumber && `USDOT ${usdotNumber}`, stateNumber && `State no. ${stateNumber}`)}
    </div>
    <div class="subject">
      <h1>${title}</h1>
      <p>${subtitle}</p>
    </div>
  </header>`;
}

/** A whole document on US Letter: the letterhead, the body and numbered pages. */
export function page(parts: Page): string {
  const { title, subtitle, footer = `${title} · ${subtitle}`, landscape = false } = parts;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}, ${subtitle}</title>
        ${pageStyle(footer, landscape)} ${parts.style}
      </head>
      <body>
        ${letterhead(parts)} ${parts.body}
      </body>
    </html>`.toString();
}
