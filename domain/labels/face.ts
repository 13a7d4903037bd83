import { nextItemNumber, type ListedItem } from '../jobs/item';
import { itemIdFrom, labelFor } from '../jobs/labels';
import type { Placed, Stock } from './stock';

/** What is printed on one label. Like all paperwork, it is in English. */
export interface Face {
  code: string;
  /** `size` is a share of the stock's text unit. */
  lines: { text: string; size: number; bold: boolean }[];
}
export type LabelPage = Placed<Face>[];

interface Labelled {
  number: number;
  customerName: string;
  items: readonly ListedItem[];
}

const SUFFIX = /,?\s+(jr|sr|ii|iii|iv|md|phd|esq)\.?$/i;
const FIRM = /\b(llc|inc|ltd|corp|co|company|sons)\.?$/i;
/** The last word, with any lower-case particles before it, as in "de la Cruz". */
const SURNAME = /(?:^|\s)((?:(?:da|de|del|den|der|di|la|le|los|van|von)\s+)*\S+)$/;

export function surnameOf(name: string): string {
  if (FIRM.test(name)) return name;
  const [beforeComma = '', afterComma] = name.replace(SUFFIX, '').split(',');
  return afterComma ? beforeComma : (SURNAME.exec(beforeComma)?.[1] ?? '');
}

const face = (job: Labelled, code: string, headline: string, details: string[]): Face => ({
  code,
  lines: [
    { text: `#${job.number} ${surnameOf(job.customerName)}`, size: 0.13, bold: true },
    // "1204 of 5000" has to fit where "12 of 64" does.
    { text: headline, size: Math.min(0.28, 2.1 / headline.length), bold: true },
    ...details.filter(Boolean).map((text) => ({ text, size: 0.12, bold: false })),
  ],
});

export function facesOf(job: Labelled, items = job.items): Face[] {
  // Numbers are never reused, so after a removal the count would read "64 of 63".
  const last = nextItemNumber(job.items) - 1;
  return items.map(({ label, number, name, room }) =>
    face(job, label, `${number} of ${last}`, [name, room]),
  );
}

/** A label of the job's for no item yet. Scanning it offers to add one. */
export const spareFace = (job: Labelled, uuid: string): Face =>
  face(job, labelFor(job.number, itemIdFrom(uuid)), 'Spare', ['Scan to add an item']);

/** How a face fills a label, in inches, on paper and in an image alike. */
export function proportionsOn({ width, height }: Stock) {
  const unit = Math.min(height, width / 2.6);
  return { unit, margin: unit * 0.11, codeSide: Math.min(height * 0.78, width * 0.39) };
}
