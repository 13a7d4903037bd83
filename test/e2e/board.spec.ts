import { shiftDate, weekOf } from '../../domain/calendar';
import { tabletFor } from '../support/tablet';
import { expectAccessible } from './support/accessibility';
import {
  assignSheetOf,
  cardOf,
  centreOf,
  columnOf,
  fingerOn,
  gridOf,
  handleOf,
  mouseOn,
  spotOf,
} from './support/board';
import { expect, test } from './support/fixtures';
import { SIZES } from './support/pages';

/** Next week's Wednesday, so that nothing is late at any hour. */
const dayFor = (company) => weekOf(shiftDate(company.today, 7))[2];
const savedJob = (company, { id }) => expect.poll(() => company.dispatch.get(`/jobs/${id}`));
const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const unassignedOf = (page) => page.getByRole('region', { name: 'Unassigned' });

test('a mouse drags jobs about, every move can be undone, and a second dispatcher sees it all', async ({
  company,
  openAs,
}) => {
  const moveDate = dayFor(company);
  const [one, two] = [await company.addTruck(), await company.addTruck()];
  const crewIds = [company.crew.id, company.otherCrew.id];
  const morning = await company.assignedJob({ truckId: one.id, crewIds }, { moveDate });
  const job = await company.bookedJob({ moveDate, hours: 2 });
  const page = await openAs(company.dispatch, `dispatch?date=${moveDate}`);
  const other = await openAs(company.admin, `dispatch?date=${moveDate}`);
  await expect(cardOf(unassignedOf(other), job)).toBeVisible();
  const mouse = mouseOn(page);
  const inHand = page.getByTestId('lifted-card');

  await mouse.press(await centreOf(cardOf(page, job)));
  await mouse.moveTo(await spotOf(page, one, 10));
  await expect(inHand).toContainText(`On #${morning.number} until 12:00 PM`);
  await mouse.moveTo(await spotOf(page, one, 12));
  await expect(inHand).not.toContainText('Conflict');
  await mouse.release();
  const onFirstTruck = { status: 'assigned', truckId: one.id, crewIds, windowStart: '12:00' };
  await savedJob(company, job).toMatchObject(onFirstTruck);
  await expect(cardOf(columnOf(other, one.name), job)).toBeVisible();

  await mouse.drag(await spotOf(page, one, 13), await spotOf(page, two, 14));
  const sheet = assignSheetOf(page, job);
  await expect(sheet.getByRole('radio', { name: two.name })).toBeChecked();
  await button(sheet, 'Save').click();
  await savedJob(company, job).toMatchObject({ truckId: two.id, windowStart: '13:00' });

  await mouse.drag(await spotOf(page, two, 14), await centreOf(unassignedOf(page)));
  await savedJob(company, job).toMatchObject({ status: 'booked', truckId: null, crewIds: [] });
  await button(page, 'Undo').click();
  await button(page, 'Undo the last move').click();
  await savedJob(company, job).toMatchObject(onFirstTruck);

  await page.getByRole('radio', { name: 'Week' }).click();
  await mouse.drag(
    await centreOf(cardOf(columnOf(page, /^Wed/), job)),
    await centreOf(columnOf(page, /^Fri/)),
  );
  await savedJob(company, job).toMatchObject({ ...onFirstTruck, date: shiftDate(moveDate, 2) });
  await expect(cardOf(other, job)).toBeHidden();

  await tabletFor(company.crew, morning).prepare().send();
  await expect(cardOf(other, morning)).toContainText(
    /In progress.*3 of 3 scanned.*Signed.*uploads pending/,
  );
  await expectAccessible(other);
});

test('a finger scrolls without assigning, and drags by the handle to a truck beyond the edge', async ({
  company,
  openAs,
}) => {
  const moveDate = dayFor(company);
  const trucks = [];
  while (trucks.length < 7) trucks.push(await company.addTruck());
  const near = await company.assignedJob({ truckId: trucks[1].id }, { moveDate });
  const farCrew = { truckId: trucks[6].id, crewIds: [company.otherCrew.id] };
  await company.assignedJob(farCrew, { moveDate });
  const job = await company.bookedJob({ moveDate });
  const page = await openAs(company.dispatch, `dispatch?date=${moveDate}`, { hasTouch: true });
  const finger = await fingerOn(page);

  // A swipe that starts on the card and ends on a truck.
  await finger.drag(await centreOf(cardOf(page, job)), await spotOf(page, trucks[1], 13));

  const grid = await gridOf(page).boundingBox();
  const edge = { x: grid.x + grid.width - 8, y: (await spotOf(page, trucks[6], 13)).y };
  await finger.press(await centreOf(handleOf(page, job)));
  await finger.moveTo(edge);
  await expect(page.getByTestId('lifted-card')).toContainText(company.otherCrew.name);
  await finger.release();
  await savedJob(company, job).toMatchObject({
    ...farCrew,
    windowStart: '13:00',
    version: job.version + 1,
  });

  await cardOf(page, near).scrollIntoViewIfNeeded();
  const from = await centreOf(cardOf(page, near));
  await finger.drag(from, { x: from.x, y: from.y - 150 });
  await expect.poll(async () => (await centreOf(cardOf(page, near))).y).toBeLessThan(from.y - 100);
  await savedJob(company, near).toMatchObject({ version: near.version });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a phone marks a day off, plans the day and schedules a delivery by keyboard', async ({
  company,
  openAs,
}) => {
  const moveDate = dayFor(company);
  const truck = await company.addTruck();
  const job = await company.bookedJob({ moveDate, crewSize: 1 });
  const lines = [{ name: 'Pallet', room: '', qty: 2, cuFtEach: 900 }];
  const tooBig = await company.bookedJob({ moveDate, lines });
  const page = await openAs(company.dispatch, `dispatch?date=${moveDate}`, {
    viewport: SIZES.phone,
  });

  await button(page, 'Days off').click();
  await page.getByRole('button', { name: 'Person' }).click();
  await page.getByRole('radio', { name: company.otherCrew.name }).click();
  await button(page, 'Add days off').click();
  await expect(button(page, '1 person off')).toBeVisible();

  await button(page, 'Plan the day').click();
  await expect(page.getByRole('dialog')).toContainText('No truck holds 1,800 cu ft.');
  await savedJob(company, job).toMatchObject({ status: 'booked' });
  await button(page, 'Assign 1 job').click();
  await savedJob(company, job).toMatchObject({
    truckId: truck.id,
    crewIds: [company.crew.id],
    windowStart: '08:00',
  });
  await savedJob(company, tooBig).toMatchObject({ status: 'booked' });

  await cardOf(page, job).press('Enter');
  const sheet = assignSheetOf(page, job);
  const luis = sheet.getByRole('checkbox', { name: company.otherCrew.name });
  await expect(luis).toContainText('Has this day off');
  await sheet.getByRole('switch', { name: 'Deliver separately' }).press('Space');
  await sheet.getByRole('checkbox', { name: company.crew.name }).press('Space');
  await luis.press('Space');
  await button(sheet, 'Save').press('Enter');
  await savedJob(company, job).toMatchObject({
    crewIds: [company.crew.id],
    deliveryDate: shiftDate(moveDate, 1),
    deliveryCrewIds: [company.otherCrew.id],
  });
  await button(page, 'Next day').press('Enter');
  await expect(cardOf(page, job)).toContainText('Delivery');
});

test('the last day off follows the first while the range is one day', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.dispatch, 'dispatch');
  await button(page, 'Days off').click();
  await page.getByRole('textbox', { name: 'First day' }).fill(dayFor(company));
  await expect(page.getByRole('textbox', { name: 'Last day' })).toHaveValue(dayFor(company));
});

test('an admin adds a helper, and sees which jobs lose a person before deactivating them', async ({
  company,
  openAs,
}) => {
  const job = await company.assignedJob({}, { moveDate: dayFor(company) });
  const page = await openAs(company.admin, 'settings/team');
  await page.getByRole('button', { name: 'Add helper' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Eddie Park');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Eddie Park' })).toContainText('never signs in');

  await page.getByRole('button', { name: company.crew.name }).click();
  await button(page, 'Deactivate').click();
  const question = page.getByRole('dialog', { name: /^Deactivate/ });
  await expect(question).toContainText(`#${job.number} ${job.customerName}`);
  await button(question, 'Deactivate').click();
  await savedJob(company, job).toMatchObject({ status: 'booked', crewIds: [] });
});

test('the keyboard focus follows a card that the sheet moves to another truck', async ({
  company,
  openAs,
}) => {
  const moveDate = dayFor(company);
  const job = await company.assignedJob({}, { moveDate });
  const otherTruck = await company.addTruck();
  const page = await openAs(company.dispatch, `dispatch?date=${moveDate}`);
  const sheet = assignSheetOf(page, job);

  await cardOf(page, job).press('Enter');
  await sheet.getByRole('radio', { name: otherTruck.name }).press('Space');
  await button(sheet, 'Save').press('Enter');
  await expect(cardOf(columnOf(page, otherTruck.name), job)).toBeFocused();
});

test('rotating the tablet keeps the hours that the board is scrolled to', async ({
  company,
  openAs,
}) => {
  const moveDate = dayFor(company);
  const job = await company.assignedJob({}, { moveDate });
  const page = await openAs(company.dispatch, `dispatch?date=${moveDate}`);
  await expect(cardOf(page, job)).toBeInViewport();
  const getOffsetFromHour = async () =>
    (await cardOf(page, job).boundingBox()).y - (await centreOf(gridOf(page).getByText('8 AM'))).y;

  await page.setViewportSize(SIZES.tablet);
  await expect(page.getByRole('img', { name: 'Ladewell' })).toBeHidden();
  await page.setViewportSize(SIZES.wide);
  await expect(page.getByRole('img', { name: 'Ladewell' })).toBeVisible();
  await expect.poll(getOffsetFromHour).toBeCloseTo(0, -1);
});
