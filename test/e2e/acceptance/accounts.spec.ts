import { clientFor } from '../../support/client';
import { PASSWORD } from '../../support/company';
import { newAddress, takeCode } from '../../support/mail';
import { formsOn } from '../support/account';
import { expect, test } from '../support/fixtures';
import { screenOf } from '../support/pages';

test('Acceptance check 1: a new account creates a company, is its admin and finds every list empty', async ({
  server,
  openAs,
}) => {
  const email = newAddress();
  const nobody = clientFor(server.url);
  await nobody.post('/auth/register', { name: 'Dana Whitlock', email, password: PASSWORD });
  const { token } = await nobody.post('/auth/verify', {
    email,
    code: await takeCode(server.mail, email),
  });

  const page = await openAs(null, '', { timezoneId: 'America/Denver' });
  const forms = formsOn(page);
  await forms.send({ 'E-mail': email, Password: PASSWORD }, 'Sign in');
  await expect(forms.button('Time zone: Mountain Time (Denver)')).toBeVisible();
  await forms.send({ 'Company name': 'Summit Movers' }, 'Create company');

  for (const [tab, message] of [
    ['Customers', 'No customers yet'],
    ['Estimates', 'No estimates yet — create one'],
    ['Jobs', 'No jobs today'],
    ['Dispatch', 'No trucks — add one in Settings'],
    ['My Jobs', 'No jobs today'],
  ]) {
    await forms.openTab(tab);
    await expect(page).toHaveTitle(`${tab} · Ladewell`);
    await expect(screenOf(page)).toContainText(message);
  }
  const dana = clientFor(server.url, token);
  expect(await dana.get('/me')).toMatchObject({ role: 'admin' });
  expect(await dana.get('/company')).toMatchObject({
    name: 'Summit Movers',
    timeZone: 'America/Denver',
  });
});

test('Acceptance check 11: Rates is not shown to sales, not even by its address', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.sales, 'settings/rates');
  await expect(screenOf(page).getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Rates|hourly rate/);

  await company.admin.patch(`/users/${company.sales.id}`, { role: 'admin' });
  await expect(page.getByRole('textbox', { name: 'Default hourly rate' })).toBeVisible();
});
