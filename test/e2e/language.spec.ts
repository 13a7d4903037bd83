import { formsOn } from './support/account';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, screenOf } from './support/pages';

test('a person switches to Spanish, and the app starts in it with no signal', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.crew, 'settings/profile', { serviceWorkers: 'allow' });
  await page.getByRole('radio', { name: 'Español' }).click();
  await formsOn(page).openTab('Mis trabajos');
  await expect(screenOf(page)).toContainText('No hay trabajos hoy');

  await goOffline(page);
  await page.reload();
  await expect(screenOf(page)).toContainText('No hay trabajos hoy');
  await expect(page).toHaveTitle('Mis trabajos · Ladewell');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test('a language chosen offline survives a restart and reaches the account on reconnection', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.crew, 'settings/profile', { serviceWorkers: 'allow' });
  await goOffline(page);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(screenOf(page)).toContainText('Apariencia');
  await page.reload();
  await expect(screenOf(page)).toContainText('Apariencia');

  await goOnline(page);
  await expect.poll(() => company.crew.get('/me')).toMatchObject({ language: 'es' });
});

test("Sign In starts in the device's language, and its switch outlasts a restart", async ({
  openAs,
}) => {
  const page = await openAs(null, '', { locale: 'es-MX' });
  const forms = formsOn(page);
  await expect(forms.button('Iniciar sesión')).toBeVisible();

  await forms.tap('English');
  await expect(forms.button('Sign in')).toBeVisible();
  await page.reload();
  await expect(forms.button('Sign in')).toBeVisible();
});

test('the Spanish texts load only once they are chosen', async ({ openAs }) => {
  const page = await openAs(null);
  const forms = formsOn(page);
  await expect(forms.button('Sign in')).toBeVisible();

  const request = page.waitForRequest(/spanish-\w+\.js/);
  await forms.tap('Español');
  await request;
  await expect(forms.button('Iniciar sesión')).toBeVisible();
});
