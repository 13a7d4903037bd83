import { shiftDate } from '../../domain/calendar';
import { tabletFor } from '../support/tablet';
import { expect, test } from './support/fixtures';
import { screenOf, SIZES } from './support/pages';
import { press } from './support/wizard';

const getRegion = (page, name) => page.getByRole('region', { name, exact: true });
const getSheet = (page) => page.getByRole('dialog').last();
const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });

const expectListedJobs = (page, jobs) =>
  expect(page.getByRole('button', { name: /^#\d+ / })).toHaveText(
    jobs.map(({ number }) => new RegExp(`#${number}`)),
  );

/** A job that the office cancelled while its crew, offline, finished the pickup. */
async function createJobUnderReview(company) {
  const job = await company.assignedJob();
  const tablet = tabletFor(company.crew, job).prepare().finish();
  await company.service.post(`/jobs/${job.id}/cancel`, {
    version: job.version,
    reason: 'Booked by mistake',
  });
  await tablet.send();
  return job;
}

test('the Jobs list filters by date, status and search', async ({ company, openAs }) => {
  const caller = await company.addCustomer({ name: 'José García', phone: '(312) 555-0142' });
  const past = await company.bookedJob({
    customerId: caller.id,
    moveDate: shiftDate(company.today, -20),
  });
  const soon = await company.assignedJob({}, { moveDate: shiftDate(company.today, 3) });
  const later = await company.bookedJob({ moveDate: shiftDate(company.today, 20) });
  const page = await openAs(company.service, 'jobs');
  await expectListedJobs(page, [soon, later]);

  const search = page.getByRole('searchbox', { name: 'Job number, name or phone' });
  for (const [query, expected] of [
    ['garcia', past],
    [`#${later.number}`, later],
    [soon.items[0].label, soon],
    ['312-555-0142', past],
  ]) {
    await search.fill(query);
    await expectListedJobs(page, [expected]);
  }
  await search.press('Enter');
  await expect(page).toHaveURL(new RegExp(past.id));
  await search.clear();

  await press(page, 'All statuses');
  await page.getByRole('radio', { name: 'Booked' }).click();
  await expectListedJobs(page, [later]);

  await press(page, 'Upcoming');
  await page.getByRole('radio', { name: 'Next 7 days' }).click();
  await press(page, 'Show every date and status');
  await expect(page.getByRole('button', { name: /^#\d+ / })).toHaveCount(3);
});

test('Tab reaches an opened job without passing the rest of the list', async ({
  company,
  openAs,
}) => {
  const job = await company.bookedJob({ moveDate: shiftDate(company.today, 3) });
  await company.bookedJob({ moveDate: shiftDate(company.today, 4) });
  const page = await openAs(company.service, 'jobs');
  const card = page.getByRole('button', { name: `#${job.number} ` });
  const callButton = page.getByRole('button', { name: /^Call / });

  await card.press('Enter');
  await callButton.waitFor();
  await expect(card).not.toBeFocused();
  await page.keyboard.press('Tab');
  await expect(callButton).toBeFocused();
});

test('a new date warns of a crew conflict and is recorded in the timeline', async ({
  company,
  openAs,
}) => {
  const busyDate = shiftDate(company.today, 5);
  const other = await company.assignedJob({}, { moveDate: busyDate });
  const job = await company.assignedJob({}, { moveDate: shiftDate(company.today, 9) });
  const page = await openAs(company.service, `jobs/${job.id}`);
  const warning = `Marcus Bell is also on job #${other.number}`;

  await press(page, 'Edit job');
  await getSheet(page).getByLabel('Move date').fill(busyDate);
  await expect(getSheet(page)).toContainText(warning);
  await press(getSheet(page), 'Save');

  await expect(getRegion(page, 'Timeline')).toContainText(/Move date: .+ → /);
  await expect(getRegion(page, 'Timeline')).toContainText(company.service.name);
  await expect(screenOf(page)).toContainText(warning);
});

test('an edit that conflicts is not reported as saved', async ({ company, openAs }) => {
  const { id, number, version } = await company.bookedJob();
  const page = await openAs(company.service, `jobs/${id}`);
  await press(page, 'Edit job');
  await getSheet(page).getByLabel('Destination', { exact: true }).fill('9 Elm St');
  await company.admin.patch(`/jobs/${id}`, { version, dest: '12 Oak Ave' });

  await press(getSheet(page), 'Save');
  await page.getByRole('radio', { name: 'Theirs: 12 Oak Ave' }).click();
  // No retry, because the toast also expires by itself.
  expect(await page.getByText(`Job #${number} saved`).count()).toBe(0);
});

test('an inventory edit keeps the printed labels valid', async ({ company, openAs }) => {
  const job = await company.bookedJob();
  const page = await openAs(company.service, `jobs/${job.id}`);

  await press(page, 'Edit inventory');
  await press(getSheet(page), /^Sofa/);
  await getField(page, 'Item name').fill('Sleeper sofa');
  await press(getSheet(page), 'Save');

  const [firstBed, secondBed, sofa] = job.items.map(({ name, label }) => ({ name, label }));
  await expect
    .poll(() => company.service.get(`/jobs/${job.id}`))
    .toMatchObject({ items: [firstBed, secondBed, { ...sofa, name: 'Sleeper sofa' }] });
});

test('a picked-up job says why it is locked, and still takes a note', async ({
  company,
  openAs,
}) => {
  const job = await company.assignedJob();
  await tabletFor(company.crew, job).prepare().finish().send();
  const page = await openAs(company.service, `jobs/${job.id}`);

  await press(page, 'Add note');
  await getField(page, 'Note').fill('Call before delivering');
  await press(page, 'Save note');
  await expect(getRegion(page, 'Notes')).toContainText('Call before delivering');

  await press(page, 'Edit job');
  await expect(getSheet(page)).toContainText('The customer has signed for this load');
  await expect(getField(page, 'Origin')).not.toBeEditable();
});

test('cancelling a job needs a reason', async ({ company, openAs }) => {
  const job = await company.assignedJob();
  const page = await openAs(company.service, `jobs/${job.id}`, { viewport: SIZES.phone });

  await press(page, 'Cancel job');
  await press(getSheet(page), 'Cancel job');
  await expect(getField(page, 'Reason')).toHaveAttribute('aria-invalid', 'true');
  await press(getSheet(page), 'Move postponed');
  await press(getSheet(page), 'Cancel job');

  await expect(getRegion(page, 'Timeline')).toContainText('Move postponed');
  await expect
    .poll(() => company.service.get(`/jobs/${job.id}`))
    .toMatchObject({ status: 'cancelled' });
});

for (const [decision, status] of [
  ['Accept work', 'picked_up'],
  ['Set aside', 'cancelled'],
]) {
  test(`"${decision}" settles a review from Today as ${status}`, async ({ company, openAs }) => {
    const job = await createJobUnderReview(company);
    const page = await openAs(company.service, 'today');

    await press(page, `Review: job #${job.number}`);
    await expect(getSheet(page)).toContainText('after it was cancelled');
    await expect(getSheet(page)).toContainText('Scanned 3 items');
    await press(getSheet(page), decision);

    await expect(screenOf(page)).toContainText('Nothing needs you');
    await expect
      .poll(() => company.service.get(`/jobs/${job.id}`))
      .toMatchObject({ status, needsReview: false });
  });
}

test('a dispatcher assigns an unassigned job from Today', async ({ company, openAs }) => {
  const truck = await company.addTruck();
  const job = await company.bookedJob({ moveDate: shiftDate(company.today, 2), crewSize: 1 });
  const page = await openAs(company.dispatch, 'today');

  await press(page, `Assign: job #${job.number}`);
  await getSheet(page).getByRole('radio', { name: truck.name }).click();
  await getSheet(page).getByRole('checkbox', { name: company.crew.name }).click();
  await press(getSheet(page), 'Save');

  await expect(screenOf(page)).toContainText('Nothing needs you');
});

test("Today shows a crew's progress without a reload", async ({ company, openAs }) => {
  const job = await company.assignedJob();
  const page = await openAs(company.service, 'today');
  await expect(getRegion(page, 'Assigned')).toContainText(`#${job.number}`);

  const tablet = tabletFor(company.crew, job);
  await tablet.arrive().scan(job.items.slice(0, 2)).send();
  await expect(getRegion(page, 'In progress')).toContainText('2 of 3 scanned');

  await tablet.showId().scan(job.items.slice(2)).sign().finish().send();
  await tablet.atDelivery().arrive().scan(job.items.slice(0, 1)).send();
  await expect(getRegion(page, 'Picked up')).toContainText('1 of 3 unloaded');
});

test("a tall sheet's footer stays on screen when the tablet rotates", async ({
  company,
  openAs,
}) => {
  const job = await company.bookedJob();
  const page = await openAs(company.service, `jobs/${job.id}`);
  await press(page, 'Edit inventory');
  const footerButton = getSheet(page).getByRole('button', { name: 'Add items' });

  for (const viewport of [SIZES.wide, SIZES.tablet, SIZES.wide]) {
    await page.setViewportSize(viewport);
    await expect
      .poll(async () => (await footerButton.boundingBox()).y)
      .toBeGreaterThan(viewport.height * 0.85);
    // A trial click waits for the sheet to stop moving.
    await footerButton.click({ trial: true });
    await expect(footerButton).toBeInViewport({ ratio: 1 });
  }
});
