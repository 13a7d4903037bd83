import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { csvRows } from '../support/spreadsheets';
import { tabletFor } from '../support/tablet';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { screenOf, SIZES } from './support/pages';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

async function downloaded(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { url: download.url(), bytes: await readFile(await download.path()) };
}

test('Tab follows a list from top to bottom after its rows were recycled', async ({
  company,
  openAs,
}) => {
  const names = ['Ann Abel', 'Bo Birch', 'Cy Cole', 'Di Dunn'];
  for (const name of names) await company.addCustomer({ name });
  const page = await openAs(company.service, 'customers');
  const screen = screenOf(page);
  const rows = screen.getByRole('button', { name: /\(\d{3}\)/ });
  await screen.getByRole('searchbox').fill('dunn');
  await expect(rows).toHaveCount(1);
  await screen.getByRole('searchbox').clear();
  await expect(rows).toHaveCount(names.length);

  await rows.filter({ hasText: names[0] }).focus();
  for (const name of names.slice(1)) {
    await page.keyboard.press('Tab');
    await expect(rows.filter({ hasText: name })).toBeFocused();
  }
});

test('an agent is warned of a duplicate, adds and edits a customer, and finds anything by /', async ({
  company,
  openAs,
}) => {
  const job = await company.bookedJob();
  const page = await openAs(company.service, 'customers');
  const [screen, sheet] = [screenOf(page), page.getByRole('dialog')];

  await button(screen, 'New').click();
  await sheet.getByLabel('Name').fill('Elena Vazquez');
  await button(sheet, 'Save').click();
  await expect(sheet.getByText('Fill this in.')).toBeVisible();
  await button(sheet, 'Use Elena Vasquez instead').click();
  await expect(screen.getByRole('region', { name: 'Jobs' })).toContainText(`#${job.number}`);
  await expect(screen.getByRole('region', { name: 'Estimates' })).toContainText('$585.00');
  await expectAccessible(page);

  await screen.getByRole('searchbox').fill('Zoë Müller');
  await button(screen, 'New customer').click();
  await sheet.getByLabel('Phone').fill('312.555.0142');
  await page.keyboard.press('Enter');
  await expect(button(screen, 'Call Zoë Müller')).toBeVisible();
  await button(screen, 'Edit').click();
  await sheet.getByLabel('Notes').fill('Has a piano');
  await button(sheet, 'Save').click();
  await expect
    .poll(async () => (await company.service.get('/customers?q=muller')).items)
    .toMatchObject([{ name: 'Zoë Müller', phone: '312.555.0142', notes: 'Has a piano' }]);

  // With no pause between keys, as a scanner types.
  await page.keyboard.type(`/${job.items[0].label}\n`);
  await expect(page).toHaveURL(new RegExp(`/jobs/${job.id}`));

  await page.keyboard.type('/vasqeuz');
  await expect(sheet.getByText('Elena Vasquez')).toHaveCount(3);
  await expectAccessible(page);
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(`/estimates/${job.estimateId}`));
});

test('a rep imports a Windows file, changes a match, and is told which rows were left out', async ({
  company,
  openAs,
}) => {
  await company.addCustomer();
  const page = await openAs(company.sales, 'customers', { viewport: SIZES.phone });
  const sheet = page.getByRole('dialog', { name: 'Import customers' });
  const rows = [
    'Name;Phone;Street',
    'José García;Phone: 312-555-0142;12 Elm St',
    'Elena Vasquez;7735550126;',
    'Bo Lee;;',
  ];

  await button(page, 'Import customers').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(sheet, 'Choose a file').click(),
  ]);
  await chooser.setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n'), 'latin1'),
  });
  await expect(sheet.getByRole('alert')).toContainText('not valid UTF-8 text');
  await button(sheet, 'Text encoding: UTF-8').click();
  await page.getByRole('radio', { name: 'Windows' }).click();
  await button(sheet, 'Street: Leave out').click();
  await page.getByRole('radio', { name: 'Notes' }).click();
  await expect(button(sheet, 'Import 1 customer')).not.toHaveAttribute('aria-busy', 'true');
  await button(sheet, 'Import 1 customer').click();

  await expect(sheet).toContainText('1 customer imported');
  await expect(sheet).toContainText('Bo LeeThe phone number is missing.Row 4');
  await expect(sheet).toContainText('Elena VasquezThis is a customer already.Row 3');
  await button(sheet, 'Done').click();
  await page.getByRole('button', { name: 'José García' }).click();
  await expect(screenOf(page).getByText('Street: 12 Elm St')).toBeVisible();
});

test('an admin reads the reports, and takes a report, a list and everything away', async ({
  company,
  openAs,
}) => {
  const job = await company.assignedJob();
  const tablet = tabletFor(company.crew, job).prepare().finish().atDelivery().arrive().scan();
  await tablet.scratch(job.items[0]).confirmHours(5).sign().finish().send();
  const page = await openAs(company.admin, 'reports');
  const card = (name) => page.getByRole('region', { name });

  await expect(card('Booked value by week')).toContainText('$585 from 1 job');
  await expect(card('Win rate by rep')).toContainText('Priya Nair1 of 1 accepted');
  await expect(card('Estimated and actual hours')).toContainText('25% over the estimates');
  await expect(card('Truck use')).toContainText('1 trip');
  await expect(card('Jobs with new damage')).toContainText(`#${job.number}`);
  await expectAccessible(page);
  const reps = await downloaded(page, 'Export Win rate by rep to CSV');
  expect(csvRows(reps.bytes)).toMatchObject([{ Rep: 'Priya Nair', 'Win rate (%)': '100' }]);

  await button(page, 'Last 12 weeks').click();
  await page.getByLabel('First day').fill('2020-01-01');
  await page.getByLabel('Last day').fill('2020-01-31');
  await button(page, 'Show these dates').click();
  await expect(card('Booked value by week')).toContainText('No estimate was accepted');

  await page.goto('settings/data');
  const jobs = await downloaded(page, 'Export Jobs to CSV');
  expect(csvRows(jobs.bytes)).toMatchObject([{ Job: String(job.number), 'Actual hours': '5' }]);
  const everything = await downloaded(page, 'Download everything');
  // Not a blob, which the page would have had to hold whole.
  expect(everything.url).toMatch(/^http/);
  expect(Object.keys(unzipSync(everything.bytes))).toContain('records/jobs.jsonl');
});

test('a slow search shows a spinner until the server answers', async ({ company, openAs }) => {
  await company.addCustomer();
  const page = await openAs(company.service, 'customers');
  const spinner = screenOf(page).getByRole('progressbar');
  await expect(screenOf(page).getByText('Elena Vasquez')).toBeVisible();
  const heldRoutes = [];
  await page.context().route('**/customers?q=*', (route) => heldRoutes.push(route));

  await screenOf(page).getByRole('searchbox').fill('elena');
  await expect(spinner).toBeVisible();
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await expect(spinner).toBeHidden();
});
