import { takeCode } from '../support/mail';
import { expectAccessible } from './support/accessibility';
import { formsOn } from './support/account';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, screenOf } from './support/pages';

test('an admin signs out a lost tablet, and its owner gets back in by a mailed code', async ({
  server,
  company,
  openAs,
}) => {
  const { crew } = company;
  const tablet = await openAs(crew, 'my-jobs');
  await expect(screenOf(tablet)).toContainText('No jobs today');

  const page = await openAs(company.admin, 'settings/team');
  const admin = formsOn(page);
  await admin.tap(/^Marcus Bell/, /^Sign out .+/);
  await expect(page.getByRole('dialog')).toContainText('Not signed in anywhere');
  await admin.tap('Close', /^Activity log/);
  await expect(screenOf(page)).toContainText('Dana Whitlock signed Marcus Bell out of a device');
  await expectAccessible(page);

  await expect(tablet.getByRole('alert')).toContainText('Your session has ended');
  await expectAccessible(tablet);
  const mover = formsOn(tablet);
  await mover.send({ Password: 'forgotten' }, 'Sign in');
  await expect(screenOf(tablet)).toContainText('That e-mail address or password is wrong');
  await mover.tap('Forgot password?', 'Send code');
  const code = await takeCode(server.mail, crew.email);
  await mover.send(
    { Code: code, 'New password': 'blankets before straps' },
    'Set password and sign in',
  );
  await expect(screenOf(tablet)).toContainText('No jobs today');
});

test("half-typed details outlive a reload and a failed save, and undo nobody else's", async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.admin, 'settings/company', { serviceWorkers: 'allow' });
  const admin = formsOn(page);
  const terms = page.getByRole('textbox', { name: 'Terms', exact: true });
  await terms.fill('Payment is due on delivery.');
  await company.admin.patch('/company', { phone: '(312) 555-0100' });
  await expect(page.getByRole('textbox', { name: 'Phone' })).toHaveValue('(312) 555-0100');
  await page.reload();
  await expect(terms).toHaveValue('Payment is due on delivery.');

  await goOffline(page);
  await company.admin.patch('/company', { usdotNumber: '1234567' });
  await admin.tap('Save');
  await expect(screenOf(page)).toContainText('The server cannot be reached');
  await goOnline(page);
  await admin.tap('Save');

  await expect(admin.button('Save')).toHaveCount(0);
  expect(await company.admin.get('/company')).toMatchObject({
    terms: 'Payment is due on delivery.',
    phone: '(312) 555-0100',
    usdotNumber: '1234567',
  });
});

test("a role change that revokes the open tab opens the new role's first tab", async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.crew, 'my-jobs');
  await expect(screenOf(page)).toContainText('No jobs today');
  await company.admin.patch(`/users/${company.crew.id}`, { role: 'dispatch' });
  await expect(screenOf(page)).toContainText('Needs you');
});

test("the app's page allows only its own scripts and cannot be framed", async ({ server }) => {
  const { headers } = await fetch(`${server.url}/app/sign-in`);
  expect(headers.get('Content-Security-Policy').split('; ')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "frame-ancestors 'none'",
    ]),
  );
});
