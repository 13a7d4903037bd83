import { tabletFor } from '../../support/tablet';
import { chooseValuation, giveId, signAs } from '../support/evidence';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline, screenOf, SIZES } from '../support/pages';
import {
  finishButton,
  guide,
  inventory,
  lastScan,
  openStep,
  press,
  stepRow,
  takePhoto,
  tickLine,
} from '../support/wizard';

/** Two beds and a sofa, with the crew on site. */
async function arrivedAt(company) {
  const job = await company.assignedJob();
  await tabletFor(company.crew, job).arrive().send();
  return job;
}

const scansOf = async ({ service }, { id }) =>
  (await service.get(`/jobs/${id}`)).entries.filter(({ type }) => type === 'scanned');

test('Acceptance check 6: a label scanned twice is counted once, with a notice', async ({
  company,
  openAs,
  showCamera,
}) => {
  const job = await arrivedAt(company);
  await showCamera([{ qr: job.items[0].label }, {}]);
  const page = await openAs(company.crew, `pickup/${job.id}/scan`);

  await expect(lastScan(page)).toContainText('Already scanned');
  await expect(inventory(page)).toContainText('1 of 3 scanned');
  await expect
    .poll(() => scansOf(company, job))
    .toMatchObject([{ itemId: job.items[0].id, method: 'camera' }]);
});

test('Acceptance check 7: another job’s label names that job and ticks nothing', async ({
  company,
  openAs,
  showCamera,
}) => {
  const [job, other] = [await arrivedAt(company), await company.bookedJob()];
  await showCamera([{ qr: other.items[0].label }]);
  const page = await openAs(company.crew, `pickup/${job.id}/scan`);

  await expect(lastScan(page)).toContainText(`Belongs to job #${other.number}`);
  await expect(inventory(page)).toContainText('0 of 3 scanned');
  expect([...(await scansOf(company, job)), ...(await scansOf(company, other))]).toEqual([]);
});

test('Acceptance check 8: without the customer’s signature, Review lists it and Finish is disabled', async ({
  company,
  openAs,
}) => {
  const job = await company.assignedJob();
  await tabletFor(company.crew, job).arrive().showId().scan().sign(['crew']).send();
  const page = await openAs(company.crew, `pickup/${job.id}/arrival`);
  await openStep(page, 'Review');

  const toFix = page.getByRole('region', { name: 'Fix before you finish' });
  for (const size of [SIZES.wide, SIZES.phone]) {
    await page.setViewportSize(size);
    await expect(toFix).toContainText('Customer signature is missing');
    await expect(toFix).toContainText('1 required');
    await expect(finishButton(page)).toBeDisabled();
  }
});

test('Acceptance check 9: a whole pickup in airplane mode, killed after each action, reaches the office', async ({
  company,
  openAs,
  showCamera,
}) => {
  const job = await company.assignedJob();
  const sofa = job.items[2];
  const page = await openAs(company.crew, 'my-jobs');
  await expect(screenOf(page).getByText('Ready offline').first()).toBeVisible();
  await goOffline(page);

  // It starts again from its icon, not from the step's address, and must find its own way back.
  async function survivesAKill(proof, open = proof) {
    await expect(proof).toBeVisible();
    await page.goto('');
    await expect(proof).toBeVisible();
    await expect(open.and(page.locator('[aria-current="true"]'))).toBeVisible();
  }

  await press(page, 'Start Pickup');
  await press(guide(page), 'We’ve arrived');
  await survivesAKill(stepRow(page, 'Arrival, Done'), stepRow(page, '(Arrival|Customer ID)'));

  await openStep(page, 'Customer ID');
  await giveId(page, 'Elena Vasquez');
  await survivesAKill(stepRow(page, 'Customer ID, Done, Elena Vasquez'));

  await showCamera([{ qr: sofa.label }]);
  await press(guide(page), 'Scan items');
  await expect(lastScan(page)).toContainText('Sofa');
  await showCamera([{}]);
  await survivesAKill(stepRow(page, 'Item scan, Pending, 1 of 3'));
  await tickLine(page, 'Bed');
  await survivesAKill(stepRow(page, 'Item scan, Done'));

  await press(guide(page), 'Take photos');
  await press(page, 'Photograph item 3, Sofa');
  await takePhoto(page);
  await survivesAKill(stepRow(page, 'Photos, Done'));

  await press(guide(page), 'Open paperwork');
  await page.getByLabel('Special services').fill('Hoist the sofa');
  await chooseValuation(page);
  await press(page, 'Details are correct');
  await survivesAKill(stepRow(page, 'Paperwork, Done'), stepRow(page, '(Paperwork|Signatures)'));

  await openStep(page, 'Signatures');
  await signAs(page, 'customer');
  await survivesAKill(stepRow(page, 'Signatures, Pending, 1 of 2'));
  await signAs(page, 'crew');
  await survivesAKill(stepRow(page, 'Signatures, Done'));

  await finishButton(page).click();
  await expect(page.getByRole('heading', { name: 'Pickup finished' })).toBeVisible();
  await page.reload();
  await expect(screenOf(page).getByText('Picked up', { exact: true })).toBeVisible();
  await expect(screenOf(page).getByText('4 uploads pending')).toBeVisible();
  expect((await company.service.get(`/jobs/${job.id}`)).status).toBe('assigned');

  const office = await openAs(company.service, `jobs/${job.id}`);
  await goOnline(page);
  await expect(screenOf(page).getByText('All uploaded')).toBeVisible();

  await expect(screenOf(office).getByText('Picked up', { exact: true }).first()).toBeVisible();
  const picturesIn = (name) => () =>
    office
      .getByRole('region', { name, exact: true })
      .locator('img')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(picturesIn('Photos')).toBe(1);
  await expect.poll(picturesIn('Signatures')).toBe(2);
  expect(await company.service.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'picked_up',
    pendingUploads: 0,
    needsReview: false,
    pickup: { idName: 'Elena Vasquez', formFields: { specialServices: 'Hoist the sofa' } },
    items: [{ scanMethod: 'manual' }, { scanMethod: 'manual' }, { scanMethod: 'camera' }],
  });
});

test('Acceptance check 10: with the camera denied, the scan step explains and ticking by hand works', async ({
  company,
  openAs,
}) => {
  const job = await arrivedAt(company);
  const page = await openAs(company.crew, `pickup/${job.id}/scan`, { permissions: [] });

  const camera = page.getByRole('region', { name: 'Camera' });
  await expect(camera).toContainText('The camera is turned off for Ladewell');
  await expect(camera).toContainText('site settings');

  await tickLine(page, 'Sofa');
  await inventory(page).getByRole('button', { name: /^Bed/ }).click();
  await page.getByRole('checkbox', { name: 'Item 2' }).click();
  await press(page, 'Tick by hand');

  await expect(stepRow(page, 'Item scan, Done, 3 of 3')).toBeVisible();
  await expect.poll(() => scansOf(company, job)).toMatchObject(Array(3).fill({ method: 'manual' }));
});
