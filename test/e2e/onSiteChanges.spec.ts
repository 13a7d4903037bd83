import { fillIn } from '../support/paperwork';
import { tabletFor } from '../support/tablet';
import { expect, test } from './support/fixtures';
import { screenOf } from './support/pages';
import { openStep, press } from './support/wizard';

const CORRECTED_ADDRESS = '812 Hinman Ave';

const getHandOverButton = (page) => page.getByRole('button', { name: 'Hand to customer' });

/** Returns a tablet whose pickup needs only the signatures. Its entries are unsent. */
async function loadJob(company) {
  const tablet = tabletFor(company.crew, await company.assignedJob());
  return fillIn(tablet.arrive().showId().scan(), 'valuation', 'released');
}

test('a destination corrected on the bill of lading is where the crew is sent', async ({
  company,
  openAs,
}) => {
  const tablet = await loadJob(company);
  await fillIn(tablet, 'dest', CORRECTED_ADDRESS).sign().finish().send();
  const page = await openAs(company.crew, 'my-jobs');

  const jobCard = page.getByRole('button', { name: `#${tablet.job.number}` });
  await expect(jobCard).toContainText(CORRECTED_ADDRESS);
  await press(page, 'Start Delivery');
  await expect(screenOf(page).getByText(`${CORRECTED_ADDRESS} · Truck`)).toBeVisible();
  await expect(page.getByRole('region', { name: 'Route' })).toContainText(
    `${CORRECTED_ADDRESS}Corrected on the bill of lading. Booked as ${tablet.job.dest}.`,
  );
});

test('the office sees the revised estimate and the total charges of a delivered job', async ({
  company,
  openAs,
}) => {
  const tablet = await loadJob(company);
  fillIn(tablet, 'revisedTotal', '$700.00').sign().finish();
  await tablet.atDelivery().arrive().scan().confirmHours(6).sign().finish().send();
  const page = await openAs(company.service, `jobs/${tablet.job.id}`);

  await expect(page.getByRole('region', { name: 'Charges' })).toContainText(
    /Was \$585\.00\.\$700\.00.*Total charges6 h at \$150\.00.*\$855\.00/,
  );
});

test('an invalid paperwork edit blocks signing until it is corrected', async ({
  company,
  openAs,
}) => {
  const { job } = await (await loadJob(company)).send();
  const page = await openAs(company.crew, `pickup/${job.id}/paperwork`);

  await page.getByLabel('Revised estimate').fill('7OO');
  await openStep(page, 'Signatures');
  await expect(getHandOverButton(page)).toBeDisabled();

  await press(page, 'Correct it');
  await page.getByLabel('Revised estimate').fill('700');
  await expect(page.getByLabel('Revised estimate')).toHaveAttribute('aria-invalid', 'false');
  await openStep(page, 'Signatures');
  await expect(getHandOverButton(page)).toBeEnabled();
});

test('hours changed after confirming block signing until they are confirmed', async ({
  company,
  openAs,
}) => {
  const tablet = (await loadJob(company)).sign().finish();
  await tablet.atDelivery().arrive().scan().confirmHours(4).send();
  const page = await openAs(company.crew, `delivery/${tablet.job.id}/paperwork`);

  await page.getByLabel('Hours worked').fill('6');
  await openStep(page, 'Signatures');
  await expect(getHandOverButton(page)).toBeDisabled();

  await press(page, 'Go to hours');
  await expect(page.getByLabel('Hours worked')).toHaveValue('6');
  await press(page, 'Confirm hours');
  await openStep(page, 'Signatures');
  await expect(getHandOverButton(page)).toBeEnabled();
});

test('the customer signs in English when the crew lead works in Spanish', async ({
  company,
  openAs,
}) => {
  const { job } = await (await loadJob(company)).send();
  await company.crew.patch('/me', { language: 'es' });
  const page = await openAs(company.crew, `pickup/${job.id}/signatures`);

  await press(page, 'Pasar al cliente');
  await expect(page.getByRole('button', { name: 'Accept and sign' })).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Firmar como encargado');
  await expect(page.getByRole('button', { name: 'Aceptar y firmar' })).toBeVisible();
});

test('a crew member who is reassigned during a pickup is told so', async ({ company, openAs }) => {
  const { job } = await (await loadJob(company)).send();
  const page = await openAs(company.crew, `pickup/${job.id}/signatures`);
  await expect(getHandOverButton(page)).toBeVisible();

  await company.admin.patch(`/jobs/${job.id}`, {
    version: job.version,
    crewIds: [company.admin.id],
  });

  await expect(screenOf(page)).toContainText('You are not on this crew');
});
