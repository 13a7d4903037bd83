import { expect, test } from '../support/fixtures';
import { screenOf } from '../support/pages';
import { assignSheetOf, cardOf } from '../support/board';

test('Acceptance check 4: an assigned job shows in that crew member’s My Jobs', async ({
  company,
  openAs,
}) => {
  const [job, truck] = [await company.bookedJob(), await company.addTruck()];
  const board = await openAs(company.dispatch, `dispatch?date=${job.date}`);
  await cardOf(board, job).click();
  const sheet = assignSheetOf(board, job);
  await sheet.getByRole('radio', { name: truck.name }).click();
  await sheet.getByRole('checkbox', { name: company.crew.name }).click();
  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect(cardOf(board.getByRole('group', { name: truck.name }), job)).toBeVisible();
  await expect
    .poll(() => company.dispatch.get(`/jobs/${job.id}`))
    .toMatchObject({ status: 'assigned', truckId: truck.id, crewIds: [company.crew.id] });

  const myJobs = screenOf(await openAs(company.crew, 'my-jobs'));
  await expect(myJobs.getByText(`#${job.number}`).first()).toBeVisible();
  await expect(myJobs.getByText('Assigned', { exact: true }).first()).toBeVisible();
});

test('Acceptance check 5: booking someone from 10 to 14 who works 8 to 12 warns of a conflict', async ({
  company,
  openAs,
}) => {
  const morning = await company.assignedJob({ windowStart: '08:00', windowEnd: '12:00' });
  const [job, truck] = [await company.bookedJob(), await company.addTruck()];
  const board = await openAs(company.dispatch, `dispatch?date=${job.date}`);
  await cardOf(board, job).click();
  const sheet = assignSheetOf(board, job);
  const person = sheet.getByRole('checkbox', { name: company.crew.name });

  await sheet.getByLabel('Arrive from').fill('12:00');
  await expect(person).toContainText('Free');
  await sheet.getByLabel('Arrive from').fill('10:00');
  await sheet.getByLabel('Arrive by').fill('14:00');
  await expect(person).toContainText(`On #${morning.number} until 12:00 PM`);
  await sheet.getByRole('radio', { name: truck.name }).click();
  await person.click();
  await expect(sheet.getByRole('alert')).toContainText(`Conflict: ${company.crew.name}`);

  await sheet.getByRole('button', { name: 'Save anyway' }).click();
  await expect(cardOf(board, job)).toContainText(`On #${morning.number} until 12:00 PM`);
  await expect(cardOf(board, morning)).toContainText(`On #${job.number} until 2:00 PM`);
  await expect(board.getByRole('button', { name: '1 conflict' })).toBeVisible();
});
