import { PASSWORD } from '../support/company';
import { expect, test } from './support/fixtures';
import { goOffline, screenOf } from './support/pages';

test('the root leads to the app, which then starts with no network', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.crew, '/', { serviceWorkers: 'allow' });
  await expect(page).toHaveURL(/\/app\/my-jobs$/);

  await goOffline(page);
  await page.reload();
  await expect(screenOf(page).getByRole('heading', { name: 'My Jobs' })).toBeVisible();
});

const LAZY_CHUNK = '**/signedInApp-*.js';

/** Opens `path` signed out, lets `handleChunk` answer for the lazy chunk, and signs in. */
async function signInWithChunkRoute({ company, openAs }, path, handleChunk) {
  const page = await openAs(null, '/health');
  await page.route(LAZY_CHUNK, handleChunk);
  await page.goto(path);
  const { email } = await company.admin.get('/me');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  return page;
}

test('a sign-in that outruns the lazy chunk waits for it, then opens the link', async ({
  company,
  openAs,
}) => {
  let releaseChunk;
  const released = new Promise((resolve) => (releaseChunk = resolve));
  const page = await signInWithChunkRoute({ company, openAs }, 'customers', (route) =>
    released.then(() => route.continue()),
  );
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  releaseChunk();
  await expect(page.getByRole('heading', { name: 'Customers', exact: true })).toBeVisible();
});

test('Retry recovers from a lazy chunk that failed to load', async ({ company, openAs }) => {
  const page = await signInWithChunkRoute({ company, openAs }, '', (route) => route.abort());
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await page.unroute(LAZY_CHUNK);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
