import { expect, test } from './support/fixtures';
import { goOffline, screenOf } from './support/pages';

test('the root leads to the app, which then starts with no network', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.crew, '/');
  await expect(page).toHaveURL(/\/app\/my-jobs$/);

  await goOffline(page);
  await page.reload();
  await expect(screenOf(page).getByRole('heading', { name: 'My Jobs' })).toBeVisible();
});
