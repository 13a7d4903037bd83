import { crewOn } from '../sync/support/crewOn';
import { unsentPickup } from '../sync/support/unsentPickup';
import { newWorld } from '../sync/support/world';
import { expect, test as base } from './support/fixtures';
import { screenOf } from './support/pages';
import { storeFiles } from './support/storedFiles';
import { openStep, press } from './support/wizard';

const test = base.extend({
  /** A company with simulated devices, for field work that needs no screen. */
  world: async ({ server }, provide) => {
    const world = await newWorld(server);
    await provide(world);
    world.close();
  },
});

test('low storage is flagged before a pickup starts', async ({ company, openAs }) => {
  await company.assignedJob();
  const page = await openAs(company.crew, 'my-jobs');
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 12_000_000, usage: 2_000_000 });
  });

  await page.getByRole('button', { name: 'Start Pickup' }).first().click();

  await expect(page.getByRole('dialog')).toContainText('This device is low on storage');
});

test('a crew member sees what the office changed on an open job', async ({ company, openAs }) => {
  const { id, version, origin } = await company.assignedJob();
  const page = await openAs(company.crew, `my-jobs/${id}`);
  await expect(screenOf(page)).toContainText(origin);

  await company.dispatch.patch(`/jobs/${id}`, { version, dest: '12 Oak Ave' });

  await expect(screenOf(page)).toContainText(/Changed by the office.*12 Oak Ave/);
});

test('after a 401, Sign In continues a pickup with its ID image hidden', async ({
  world,
  openAs,
}) => {
  const job = await world.assignedJob();
  const tablet = await world.deviceOf(world.crew);
  await tablet.goOffline();
  await crewOn(tablet, job.id).begin();
  const page = await openAs(world.crew, 'sync');
  await expect(screenOf(page)).toContainText('Last sync');
  await world.crew.post('/auth/logout');
  await storeFiles(page, tablet.disk.dump);

  await page.goto('');
  await press(page, `Continue job #${job.number}`);
  await openStep(page, 'Customer ID');

  await expect(screenOf(page)).toContainText('Sign in to see it');
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);
});

test('the office sees how many uploads have arrived', async ({ world, openAs }) => {
  const { tablet, job } = await unsentPickup(world, { items: 1, photos: 1 });
  const isPhoto = (body) => body instanceof FormData && body.get('kind') === 'photo';
  tablet.link.fateOf = ({ data }) => (isPhoto(data) ? 'noSignal' : 'delivered');
  await world.time.until(() => tablet.unsent.length === 1);

  const page = await openAs(world.service, `jobs/${job.id}`);
  await press(page, '1 upload pending');

  await expect(page.getByText('3 of 4 have arrived')).toBeVisible();
});
