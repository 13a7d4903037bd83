import QRCode from 'qrcode';
import sharp from 'sharp';
import { takeMail } from '../support/mail';
import { pdfText } from '../support/pdf';
import { tabletFor } from '../support/tablet';
import { chooseValuation, giveId } from './support/evidence';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, screenOf } from './support/pages';
import {
  bothSign,
  finishButton,
  guide,
  inventory,
  keyIn,
  lastScan,
  openStep,
  press,
  stepRow,
} from './support/wizard';

/** Nine labels, three by three, `pitch` pixels apart. */
async function sheetOf(items, pitch) {
  const codes = await Promise.all(items.map(({ label }) => QRCode.toBuffer(label, { scale: 3 })));
  const side = 2 * pitch + (await sharp(codes[0]).metadata()).width;
  return sharp({ create: { width: side, height: side, channels: 3, background: 'white' } })
    .composite(
      codes.map((input, at) => ({
        input,
        left: (at % 3) * pitch,
        top: Math.floor(at / 3) * pitch,
      })),
    )
    .png()
    .toBuffer();
}

test('an unpeeled sheet ticks only the label aimed at, and every other way of counting works', async ({
  company,
  openAs,
  showCamera,
}) => {
  const job = await company.assignedJob(
    {},
    { lines: [{ name: 'Dish box', room: 'Kitchen', qty: 9, cuFtEach: 5 }] },
  );
  await tabletFor(company.crew, job).arrive().send();
  await showCamera([{ image: await sheetOf(job.items, 110) }]);
  const page = await openAs(company.crew, `pickup/${job.id}/scan`);
  const counts = (text) => expect(inventory(page)).toContainText(`${text} scanned`);

  await test.step('from afar nothing counts, and from close up only the middle one', async () => {
    await expect(page.getByText('Several labels. Move closer to one.')).toBeVisible();
    await counts('0 of 9');
    await showCamera([{ image: await sheetOf(job.items, 200) }]);
    await openStep(page, 'Arrival');
    await openStep(page, 'Item scan');
    await expect(lastScan(page)).toContainText('Counted · Item 5');
    await counts('1 of 9');
  });

  await test.step('a scanner, Undo, and a typed number', async () => {
    await keyIn(page, job.items[0].label.toLowerCase());
    await counts('2 of 9');
    await press(lastScan(page), 'Undo');
    await counts('1 of 9');
    await press(page, 'Type a code');
    await page.getByLabel('Label number or code').fill('2 of 9');
    await press(page, 'Count it');
    await counts('2 of 9');
  });

  await test.step('staying behind takes a reason', async () => {
    await press(guide(page), 'Not picked up');
    await page.getByRole('checkbox', { name: /Item 3 ·/ }).click();
    await press(page, 'Mark 1 item not picked up');
    await expect(page.getByText('Fill this in.')).toBeVisible();
    await page.getByRole('radio', { name: 'Sold or donated' }).click();
    await press(page, 'Mark 1 item not picked up');
  });

  await test.step('a pre-printed tag and unlabelled goods are added, past the estimate', async () => {
    await keyIn(page, 'LOT 7/0042');
    await press(lastScan(page), 'Add as new item');
    await page.getByLabel('Item name').fill('floor');
    await press(page, 'Floor lamp');
    await press(page, 'Add 1 item');
    await keyIn(page, 'LOT 7/0042');
    await expect(lastScan(page)).toContainText('Already scanned');

    await press(page, 'Add items');
    await page.getByLabel('Item name').fill('Tote');
    await page.getByLabel('Volume of one').fill('3');
    await page.getByLabel('Quantity of Tote').fill('3');
    await press(page, 'Add 3 items');
    await expect(lastScan(page)).toContainText('Number them 11 to 13');
    await expect(guide(page)).toContainText('confirm the price before loading');
  });

  await page.getByRole('searchbox', { name: 'Search items' }).fill('lamp');
  await expect(inventory(page).getByRole('checkbox')).toHaveCount(1);

  const standing = async () =>
    (await company.service.get(`/jobs/${job.id}`)).items.map(
      (item) => item.scanMethod ?? item.notPickedUpReason,
    );
  await expect
    .poll(standing)
    .toEqual([
      ...[null, 'typed', 'Sold or donated', null, 'camera', null, null, null, null],
      ...['typed', 'manual', 'manual', 'manual'],
    ]);
});

test('a pickup and its delivery in one offline stretch put a loss and a scratch on record', async ({
  company,
  server,
  openAs,
}) => {
  const job = await company.assignedJob();
  const [bed, lostBed, sofa] = job.items;
  const page = await openAs(company.crew, 'my-jobs', { serviceWorkers: 'allow' });
  await expect(screenOf(page).getByText('Ready offline').first()).toBeVisible();
  await goOffline(page);

  await test.step('the pickup', async () => {
    await press(page, 'Start Pickup');
    await press(guide(page), 'We’ve arrived');
    await giveId(page, job.customerName);
    await press(guide(page), 'Scan items');
    await keyIn(page, bed.label, lostBed.label, sofa.label);
    await openStep(page, 'Signatures');
    await chooseValuation(page);
    await bothSign(page);
    await expect(finishButton(page)).toBeEnabled();
  });

  await test.step('editing after signing asks for both signatures again', async () => {
    await openStep(page, 'Paperwork');
    await page.getByLabel('Special services').fill('Crate the mirror');
    await expect(stepRow(page, 'Signatures, Pending, Sign again')).toBeVisible();
    await expect(finishButton(page)).toBeDisabled();
    await openStep(page, 'Signatures');
    await bothSign(page);
    await finishButton(page).click();
  });

  await test.step('the delivery', async () => {
    await press(page, 'Start a break');
    await press(page, 'Start Delivery');
    await press(guide(page), 'Back to work');
    await press(guide(page), 'We’ve arrived');
    await keyIn(page, bed.label, sofa.label);
    await expect(lastScan(page).getByText('Living room')).toHaveCSS('font-size', '40px');
    await press(lastScan(page), 'New damage');
    await page.getByRole('checkbox', { name: 'Scratched' }).click();
    await page.getByRole('checkbox', { name: 'Top', exact: true }).click();
    await press(page, 'Save condition');

    await openStep(page, 'Signatures');
    await expect(page.getByText('1 item was loaded and is not unloaded')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Hand to customer' })).toBeDisabled();
    await openStep(page, 'Item scan');
    await press(guide(page), 'Missing');
    await page.getByRole('radio', { name: 'Not found on the truck' }).click();
    await press(page, 'Mark 1 item missing');

    await openStep(page, 'Receipt');
    await page.getByLabel('Hours worked').fill('5');
    await press(page, 'Confirm hours');
    await press(guide(page), 'Customer signs');
    await bothSign(page);
    await finishButton(page).click();
    await expect(page.getByRole('heading', { name: 'Delivery finished' })).toBeVisible();
  });

  await goOnline(page);
  await expect(screenOf(page).getByText('All uploaded')).toBeVisible();
  expect(await company.service.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'delivered',
    needsReview: false,
    missingCount: 1,
    newDamageCount: 1,
    actualHours: 5,
    suggestedHours: 0.5,
    delivery: { breaks: [{ endedAt: expect.any(String) }] },
  });

  const mails = [
    await takeMail(server.mail, job.customerEmail),
    await takeMail(server.mail, job.customerEmail),
  ];
  const receipt = mails
    .flatMap((mail) => mail.attachments)
    .find(({ filename }) => /receipt/i.test(filename));
  const receiptText = await pdfText(receipt.content);
  expect(receiptText).toMatch(/Missing \(1\)[^\d]+2 Bed Bedroom Not found on the truck/);
  expect(receiptText).toMatch(/New damage \(1\)[^\d]+3 Sofa Living room SC-10 Scratched: top/);

  // The evidence file encloses the receipt, so only the pages before its enclosures are checked.
  const evidenceText = await pdfText(await company.service.get(`/jobs/${job.id}/evidence`));
  const [itemRecords] = evidenceText.split('Shipment number');
  expect(itemRecords).toMatch(/No\. 2: Bed .*Missing: Not found on the truck \(Marcus Bell/);
  expect(itemRecords).toMatch(/No\. 3: Sofa .*No damage noted .*Scratched: top/);
});
