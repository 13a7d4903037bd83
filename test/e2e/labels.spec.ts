import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { cornerOf, STOCKS } from '../../domain/labels/stock';
import { codesIn, DOTS_PER_INCH, rasterise } from '../support/labelImages';
import { tabletFor } from '../support/tablet';
import { expect, test } from './support/fixtures';
import { printToPdf } from './support/printing';
import { inventory, press } from './support/wizard';

const TILT_DEGREES = [12, -35, 160];
const BLUR_SIGMA = 1.4;

const toDots = (inches) => Math.round(inches * DOTS_PER_INCH);

const decodePayloads = async (png) => (await codesIn(png)).map(({ text }) => text);

/** Crops label `index` from an Avery 5160 sheet, then rotates, shears and blurs it. */
async function distortLabel(sheetImage, index) {
  const { width, height } = STOCKS.avery5160;
  const { left, top } = cornerOf(STOCKS.avery5160, index);
  const cell = {
    left: toDots(left),
    top: toDots(top),
    width: toDots(width),
    height: toDots(height),
  };
  const label = await sharp(sheetImage).extract(cell).toBuffer();
  const background = 'gray';
  // The code is at the label's left end. Padding that side centres it in the aiming frame.
  const centred = await sharp(label)
    .extend({ left: cell.width - cell.height, background })
    .toBuffer();
  const rotated = await sharp(centred).rotate(TILT_DEGREES[index], { background }).toBuffer();
  return sharp(rotated).affine([0.9, 0.1, 0, 0.8], { background }).blur(BLUR_SIGMA).toBuffer();
}

async function shareImages(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Share as images'),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('labels printed at 203 dpi scan through the camera when tilted and blurred', async ({
  company,
  openAs,
  showCamera,
}) => {
  const job = await company.assignedJob();
  await tabletFor(company.crew, job).arrive().send();
  const page = await openAs(company.crew, `jobs/${job.id}/labels`);
  const [sheetImage] = await rasterise(await printToPdf(page));

  const images = await Promise.all(job.items.map((_, index) => distortLabel(sheetImage, index)));
  await showCamera(images.map((image) => ({ image, seconds: 1.2 })));
  await page.goto(`pickup/${job.id}/scan`);

  await expect(inventory(page)).toContainText('3 of 3 scanned');
});

test('a reprint holds the chosen item and a spare, starting at the chosen label', async ({
  company,
  openAs,
}) => {
  const job = await company.bookedJob();
  const page = await openAs(company.service, `jobs/${job.id}/labels`);
  await page.getByRole('radio', { name: 'Only some items' }).click();
  await page.getByRole('checkbox', { name: '3 · Sofa' }).click();
  await press(page, 'Done');
  await page.getByLabel('Quantity of Spare labels').fill('1');
  await page.getByLabel('Quantity of Start at label').fill('30');

  const sheetImages = await rasterise(await printToPdf(page));

  expect(await Promise.all(sheetImages.map(decodePayloads))).toEqual([
    [job.items[2].label],
    [expect.stringMatching(`^JOB-${job.number}-`)],
  ]);
});

test('a sheet of labels is shared as one image that holds every code', async ({
  company,
  openAs,
}) => {
  const job = await company.bookedJob();
  const page = await openAs(company.service, `jobs/${job.id}/labels`);

  const { fileName, content } = await shareImages(page);

  expect(fileName).toBe(`Labels ${job.number}.png`);
  expect((await decodePayloads(content)).sort()).toEqual(
    job.items.map(({ label }) => label).sort(),
  );
});

test('roll labels are shared as a zip with one image for each', async ({ company, openAs }) => {
  const job = await company.bookedJob();
  const page = await openAs(company.service, `jobs/${job.id}/labels`);
  await page.getByRole('radio', { name: 'Thermal roll, small' }).click();

  const images = Object.values(unzipSync((await shareImages(page)).content));

  expect(await Promise.all(images.map(decodePayloads))).toEqual(
    job.items.map(({ label }) => [label]),
  );
});
