import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { labelSheets } from '../../documents/labelSheets';
import { itemsFromLines } from '../../domain/jobs/item';
import { facesOf, spareFace } from '../../domain/labels/face';
import { layOut, STOCKS } from '../../domain/labels/stock';
import { chromiumPrinter } from '../../server/printer/chromiumPrinter';
import { codesIn, DOTS_PER_INCH, rasterise } from '../support/labelImages';
import { pageTexts } from '../support/pdf';

const printer = chromiumPrinter(process.env.CHROMIUM_PATH);
afterAll(() => printer.close());

const jobOf = (qty, name = 'Wardrobe box', customerName = 'Elena Vasquez') => ({
  number: 1042,
  customerName,
  items: itemsFromLines(1042, [{ name, room: 'Bedroom', qty, cuFtEach: 10 }], randomUUID),
});

const print = async (faces, stock, startAt = 1) =>
  printer.toPdf(await labelSheets('Labels', layOut(faces, stock, startAt), stock));

// The makers' figures in inches, written apart from the product's own table.
const cells = (across, down, left, top, pitch, width, height) =>
  Array.from({ length: across * down }, (_, n) => [
    left + (n % across) * pitch,
    top + Math.floor(n / across) * height,
    width,
    height,
  ]);

test.each([
  ['avery5160', 32, 28, cells(3, 10, 0.1875, 0.5, 2.75, 2.625, 1)],
  ['avery5163', 11, 9, cells(2, 5, 0.15625, 0.5, 4.1875, 4, 2)],
  ['smallRoll', 2, 1, cells(1, 1, 0, 0, 0, 2.25, 1.25)],
  ['largeRoll', 2, 1, cells(1, 1, 0, 0, 0, 4, 2)],
])(
  'on %s at 203 dpi, every code reads back from inside its own label',
  async (name, count, startAt, grid) => {
    const job = jobOf(count);
    const faces = [...facesOf(job), spareFace(job, randomUUID())];
    const pdf = await print(faces, STOCKS[name], startAt);
    const pages = (startAt - 1 + faces.length) / grid.length;

    const read = [];
    const images = await rasterise(pdf);
    for (const image of images) {
      const codes = await codesIn(image);
      for (const [left, top, width, height] of grid.map((cell) =>
        cell.map((inches) => inches * DOTS_PER_INCH),
      )) {
        const inside = ({ x, y }) => x > left && x < left + width && y > top && y < top + height;
        read.push(codes.find(({ corners }) => corners.every(inside))?.text);
      }
    }
    expect(read).toEqual([...Array(startAt - 1), ...faces.map(({ code }) => code)]);
    expect(images).toHaveLength(pages);
  },
);

test('a label gives the job, the surname, its place in the count, the item and the room, as typed', async () => {
  const job = jobOf(64, '<b>Rug</b> & pad', 'Thomas Nguyễn');
  const pdf = await print(facesOf(job, [job.items[11]]), STOCKS.largeRoll);
  const [text] = await pageTexts(pdf);
  expect(text.trim().split(/\n+/)).toEqual([
    '#1042 Nguyễn',
    '12 of 64',
    '<b>Rug</b> & pad',
    'Bedroom',
  ]);
});
