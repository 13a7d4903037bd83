import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { signatureOf } from '../../dev/sample/pictures';
import { html } from '../../documents/html';
import { page } from '../../documents/page';
import { signedDocumentPage } from '../../documents/signedDocument';
import { sha256Hex } from '../../domain/hash';
import { printed } from '../../domain/paperwork/printed';
import { signedDocumentOf } from '../../domain/paperwork/signedDocument';
import { readSnapshot } from '../../domain/paperwork/snapshot';
import { chromiumPrinter } from '../../server/printer/chromiumPrinter';
import { fillIn, OFFICE, tabletOnJob } from '../support/paperwork';
import { pageTexts, pdfText, pictureWidths } from '../support/pdf';

const printer = chromiumPrinter(process.env.CHROMIUM_PATH);
afterAll(() => printer.close());

// As on a bare server: the only font that Chromium can find is one for Latin letters.
beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'ladewell-fonts-'));
  const latin = resolve('node_modules/@expo-google-fonts/space-grotesk/400Regular');
  await writeFile(
    join(folder, 'fonts.conf'),
    `<fontconfig><dir>${latin}</dir><cachedir>${folder}</cachedir></fontconfig>`,
  );
  vi.stubEnv('FONTCONFIG_FILE', join(folder, 'fonts.conf'));
  return () => rm(folder, { recursive: true });
});

async function print({ job, phase }) {
  const document = signedDocumentOf(job, phase);
  const inks = new Map();
  for (const { mediaId, name } of document.signatures) {
    inks.set(mediaId, `data:image/png;base64,${(await signatureOf(name)).toString('base64')}`);
  }
  const snapshot = readSnapshot(document.snapshot);
  return {
    document,
    pdf: await printer.toPdf(signedDocumentPage({ document, snapshot, inks, logo: null })),
  };
}

test('a 300-item interstate bill of lading holds the 17 federal items and every item, as typed', async () => {
  const lines = Array.from({ length: 300 }, (_, n) => ({
    name: `Carton ${1000 + n}`,
    room: 'Attic',
    qty: 1,
    cuFtEach: 3,
  }));
  lines[1].name = '王芳 김민준 Ольга';
  const tablet = tabletOnJob({
    lines,
    moveType: 'interstate',
    customerName: 'Thomas Nguyễn',
    deliveryDate: '2027-05-17',
  });
  const { items } = tablet.job;
  // Still the 13th in Chicago.
  tablet
    .record({ type: 'arrived', at: '2027-05-14T03:00:00.000Z' })
    .showId()
    .scan(items.slice(0, -1));
  tablet
    .record({ type: 'not_picked_up', itemId: items[299].id, reason: 'Holds paint' })
    .scratch(items[0]);
  fillIn(tablet, 'otherCarriers', 'Lakeside, USDOT 111222');
  fillIn(tablet, 'guaranteedService', 'By May 18, $50 a day');
  fillIn(tablet, 'paymentTerms', 'Due at delivery');
  fillIn(tablet, 'thirdPartyInsurance', 'Acme Mutual, $80');
  fillIn(tablet, 'specialServices', 'Piano hoist');
  fillIn(tablet, 'minimumLoad', '2,000 lbs');
  fillIn(tablet, 'notify', '王芳');
  fillIn(tablet, 'valuation', 'released');
  fillIn(tablet, 'customerRemarks', 'The lid was whole.');
  const { document, pdf } = await print(tablet.sign(undefined, OFFICE).finish());
  const text = await pdfText(pdf);

  const federalItems = [
    "Registered name <b>O'Neil & Sons</b> Physical address 4120 W Belmont Ave",
    'Other carriers Lakeside, USDOT 111222',
    'Name Thomas Nguyễn Phones 773 555 0126 E-mail elena@example.com From 2538 N Sawyer Ave',
    'Forms of payment accepted Cash or certified check',
    'Notify of charges 王芳 Edited on site. Was: Thomas Nguyễn',
    'Agreed pickup May 13, 2027 Agreed delivery May 17, 2027',
    'Guaranteed dates and per diem By May 18, $50 a day',
    'Actual pickup date May 13, 2027',
    'Vehicle Truck 7',
    'Payment terms and minimum charges Due at delivery',
    'Most that will be demanded at delivery $643.50',
    'Customer’s choice Released value: 60 cents a pound per article',
    'Third-party insurance and premium Acme Mutual, $80',
    'Special services Piano hoist',
    'The estimate and the inventory are attachments',
    'Shipment number 1042',
    'The services in the estimate are incorporated',
  ];
  expect(federalItems).toHaveLength(17);
  for (const words of [
    ...federalItems,
    'Minimum weight or volume 2,000 lbs',
    OFFICE.company.valuationStatement,
    OFFICE.company.terms,
    ...items.slice(0, -1).map(({ number, name }) => ` ${number} ${name} Attic Scanned`),
    'Carton 1000 Attic Scanned SC-10 Scratched: top',
    'Not picked up (1) No. Item Room Reason 300 Carton 1299 Attic Holds paint',
    'SC scratched',
    'Customer’s disagreement The lid was whole.',
    ...document.signatures.flatMap(({ name, at }) => [
      name,
      printed.timestamp(at, 'America/Chicago'),
    ]),
  ]) {
    expect(text).toContain(words);
  }
  expect(await pictureWidths(pdf)).toHaveLength(2);

  const pages = await pageTexts(pdf);
  pages.forEach((words, index) => {
    expect(words).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(words).toContain(sha256Hex(document.snapshot));
  });
});

test('a footer, which is written in CSS, also prints as typed', async () => {
  const subtitle = `O'Neil "}</style> \\41 王芳`;
  const pdf = await printer.toPdf(
    page({ company: OFFICE.company, title: 'Title', subtitle, body: html`` }),
  );
  expect(await pdfText(pdf)).toContain(`Title · ${subtitle} Page 1 of 1`);
});
