import { startBuiltServer } from '../support/builtServer';
import { PASSWORD } from '../support/company';
import { formsOn, takeLink } from './support/account';
import { assignSheetOf, cardOf } from './support/board';
import { editorOn } from './support/estimateEditor';
import { expect, test as base } from './support/fixtures';
import { screenOf, SIZES } from './support/pages';

const test = base.extend({
  emptyServer: async ({}, provide) => {
    const server = await startBuiltServer();
    await provide(server);
    await server.stop();
  },
});

const [OWNER, MOVER] = ['dana@summit.example', 'marcus@summit.example'];
const job = {
  number: 1001,
  date: new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10),
};

test('an empty server gets to a booked job that its invited crew sees, by screens and mail alone', async ({
  emptyServer: { url, mail },
  openAs,
}) => {
  const page = await openAs(null, '', { url });
  const owner = formsOn(page);
  await owner.tap('Create an account');
  await owner.send(
    { 'Your name': 'Dana Whitlock', 'E-mail': OWNER, Password: 'password1234' },
    'Create account',
  );
  await expect(page.getByRole('alert')).toContainText('too common');
  await owner.send({ Password: PASSWORD }, 'Create account');
  await page.goto(await takeLink(mail, OWNER));
  await owner.send({ Password: PASSWORD }, 'Confirm');
  await owner.send({ 'Company name': 'Summit Movers' }, 'Create company');

  let done = 0;
  async function fromChecklist(step, work) {
    await owner.tap(step);
    await work();
    await owner.openTab('Today');
    await expect(screenOf(page)).toContainText(`${++done} of 6 done`);
  }
  await fromChecklist(/^Add your address/, () =>
    owner.send({ Address: '12 Main St, Golden, CO', Phone: '(303) 555-0100' }, 'Save'),
  );
  await fromChecklist(/^Set your hourly rate/, () =>
    owner.send({ 'Default hourly rate': '$165' }, 'Save'),
  );
  await fromChecklist(/^Add a truck/, async () => {
    await owner.tap('Add truck', '26 ft');
    await owner.send({ Name: 'Big Blue' }, 'Save');
  });
  await fromChecklist(/^Invite your team/, async () => {
    await owner.tap('Invite');
    await owner.send({ 'E-mail': MOVER }, 'Send invitation');
    await expect(page.getByRole('group', { name: MOVER })).toContainText('E-mailed');
  });

  const phone = await openAs(null, await takeLink(mail, MOVER), { url, viewport: SIZES.phone });
  const mover = formsOn(phone);
  await mover.send({ 'Your name': 'Marcus Bell', Password: PASSWORD }, 'Join');
  await mover.openTab('Settings');
  await mover.tap('Sign out');

  const editor = editorOn(page);
  await editor.tap(/^Write an estimate/);
  await editor.addCustomer({ Name: 'Hannah Lindqvist', Phone: '(312) 555-0147' });
  await editor.describeMove(job.date);
  await editor.tap(/^Studio/);
  await expect(editor.field('Hourly rate')).toHaveValue(/^165/);
  await editor.tap('Mark sent', 'Only mark sent', 'Accept', 'Accept and book');
  await expect(screenOf(page)).toContainText('Booked as job #1001');
  await owner.openTab('Today');
  await expect(screenOf(page)).not.toContainText('of 6 done');

  await page.goto(`dispatch?date=${job.date}`);
  await cardOf(page, job).click();
  await assignSheetOf(page, job).getByRole('radio', { name: 'Big Blue' }).click();
  await assignSheetOf(page, job).getByRole('checkbox', { name: 'Marcus Bell' }).click();
  await owner.tap('Save');

  await expect(mover.button('Enter an invite code')).toBeVisible();
  await expect(mover.button('Create an account')).toHaveCount(0);
  await mover.send({ 'E-mail': ` ${MOVER.toUpperCase()}`, Password: PASSWORD }, 'Sign in');
  await mover.openTab('My Jobs');
  await phone.getByRole('radio', { name: 'Upcoming' }).click();
  await expect(screenOf(phone)).toContainText('Hannah Lindqvist');
});
