import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { itemsFromLines } from '../../domain/jobs/item';
import { readLabel } from '../../domain/jobs/labels';
import { facesOf, spareFace, surnameOf } from '../../domain/labels/face';
import { layOut, STOCKS } from '../../domain/labels/stock';

test('labels are laid out in order, each once, on the page and clear of each other', () => {
  const stocks = fc.constantFrom(...Object.values(STOCKS));
  fc.assert(
    fc.property(stocks, fc.nat(70), fc.integer({ min: 1, max: 30 }), (stock, count, startAt) => {
      const labels = [...Array(count).keys()];
      const pages = layOut(labels, stock, startAt);
      expect(pages.flat().map(({ label }) => label)).toEqual(labels);
      for (const page of pages) {
        const overlaps = (a) =>
          page.filter(
            (b) =>
              Math.abs(a.left - b.left) < stock.width && Math.abs(a.top - b.top) < stock.height,
          ).length > 1;
        const runsOff = ({ left, top }) =>
          left + stock.width > stock.page.width || top + stock.height > stock.page.height;
        expect(page.filter((place) => overlaps(place) || runsOff(place))).toEqual([]);
      }
    }),
  );
});

test.each([
  ['Elena Vasquez', 'Vasquez'],
  ['Vasquez, Elena', 'Vasquez'],
  ['Martin Hale, Jr.', 'Hale'],
  ['Henry Pike III', 'Pike'],
  ['Amanda de la Cruz', 'de la Cruz'],
  ['Thomas Van Nguyen', 'Nguyen'],
  ['王芳', '王芳'],
  ["O'Neil & Sons", "O'Neil & Sons"],
])('%s is labelled as %s', (name, surname) => expect(surnameOf(name)).toBe(surname));

const job = {
  number: 1042,
  customerName: 'Elena Vasquez',
  items: itemsFromLines(1042, [{ name: 'Box', room: '', qty: 3, cuFtEach: 3 }], randomUUID),
};

test('removing an item leaves the other labels as they were printed', () => {
  expect(facesOf({ ...job, items: job.items.slice(1) })).toEqual(facesOf(job).slice(1));
});

test('a spare belongs to its job and to no item', () => {
  const { jobNumber, itemId } = readLabel(spareFace(job, randomUUID()).code);
  expect(jobNumber).toBe(1042);
  expect(job.items.map(({ id }) => id)).not.toContain(itemId);
});
