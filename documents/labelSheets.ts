import { toString as drawCode } from 'qrcode';
import { proportionsOn, type Face, type LabelPage } from '../domain/labels/face';
import type { Placed, Stock } from '../domain/labels/stock';
import { html, type Html } from './html';

async function drawLabel({ label, left, top }: Placed<Face>): Promise<Html> {
  const code = await drawCode(label.code, { type: 'svg', margin: 0 });
  return html`<article style="left: ${left}in; top: ${top}in">
    <img src="data:image/svg+xml,${encodeURIComponent(code)}" alt="${label.code}" />
    <div>
      ${label.lines.map(({ text, size, bold }) => html`<p style="font-size: ${size}em">${bold ? html`<b>${text}</b>` : text}</p>`)}
    </div>
  </article>`;
}

export async function labelSheets(
  title: string,
  pages: readonly LabelPage[],
  stock: Stock,
): Promise<string> {
  const { unit, margin, codeSide } = proportionsOn(stock);
  const sheets = await Promise.all(pages.map((page) => Promise.all(page.map(drawLabel))));
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: ${stock.page.width}in ${stock.page.height}in;
            margin: 0;
          }
          body {
            margin: 0;
            color: black;
            font:
              ${unit}in / 1.2 Helvetica,
              Arial,
              'Noto Sans',
              sans-serif;
          }
          /* A hair short of the page, so that rounding never adds a blank one. */
          section {
            position: relative;
            width: ${stock.page.width}in;
            height: ${stock.page.height - 0.02}in;
            overflow: hidden;
          }
          section + section {
            break-before: page;
          }
          article {
            position: absolute;
            display: flex;
            align-items: center;
            gap: ${margin}in;
            box-sizing: border-box;
            width: ${stock.width}in;
            height: ${stock.height}in;
            padding: 0 ${margin}in;
          }
          img {
            width: ${codeSide}in;
            height: ${codeSide}in;
          }
          div {
            min-width: 0;
          }
          p {
            margin: 0;
            overflow: hidden;
            white-space: nowrap;
            text-overflow: ellipsis;
          }
        </style>
      </head>
      <body>
        ${sheets.map((labels) => html`<section>${labels}</section>`)}
      </body>
    </html>`.toString();
}
