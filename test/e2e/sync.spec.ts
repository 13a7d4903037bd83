import { readdirSync } from 'node:fs';
import { unsentPickup } from '../sync/support/unsentPickup';
import { newWorld } from '../sync/support/world';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { frontDoor } from './support/frontDoor';
import { goOffline, goOnline, screenOf } from './support/pages';
import { storeFiles } from './support/storedFiles';
import { openStep, press } from './support/wizard';

const expectText = (page, text) => expect(screenOf(page).getByText(text).first()).toBeVisible();

test('the installed app works offline in two tabs, and takes an update with work unsent', async ({
  server,
  company,
  openAs,
  showCamera,
}) => {
  const job = await company.assignedJob();
  await showCamera([{ qr: job.items[0].label }]);
  const door = await frontDoor(server.url);
  const first = await openAs(company.crew, 'my-jobs', { url: door.url, serviceWorkers: 'allow' });
  const device = first.context();
  await expectText(first, 'Ready offline');

  await test.step('it can be installed', async () => {
    const browser = await device.newCDPSession(first);
    const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  });

  await test.step('every part of it loads with no network', async () => {
    await goOffline(first);
    await first.goto('sync');
    await expectText(first, 'No signal, and nothing to send');
    const parts = readdirSync('dist/web', { recursive: true }).filter((path) =>
      /\/.+\.(js|wasm|ttf|wav)$/.test(path),
    );
    const loaded = await first.evaluate(
      (paths) =>
        Promise.all(
          paths.map(
            async (path) => (await fetch(`/app/${path}`, { cache: 'no-store' })).ok && path,
          ),
        ),
      parts,
    );
    expect(loaded).toEqual(parts);
  });

  const second = await device.newPage();
  await test.step('work done in a second tab is protected, and shows in the first', async () => {
    await second.addInitScript(() => {
      navigator.storage.persist = async () => (window.askedToPersist = true);
    });
    await second.goto(`pickup/${job.id}/scan`);
    await press(second, 'We’ve arrived');
    await expectText(first, /Field work: 2 entries/);
    expect(await second.evaluate(() => window.askedToPersist)).toBe(true);
    // Stops the barcode decoder, which would compete with the update for the CPU.
    await openStep(second, 'Arrival');
  });

  await test.step('an update keeps it', async () => {
    Object.assign(door, { isApiDown: true, newBuildId: 'next' });
    await goOnline(first);
    await Promise.all([first.waitForEvent('load'), press(first, 'Update now')]);
    await expectText(first, /Field work: 2 entries/);
    await expect(first.getByText('A new version is ready.')).toBeHidden();
    expect(
      await first.evaluate(async () => (await navigator.serviceWorker.ready).waiting),
    ).toBeNull();
  });

  door.isApiDown = false;
  await press(screenOf(first), 'Sync now');
  await expectText(first, 'Everything is sent');
  const { entries } = await company.admin.get(`/jobs/${job.id}`);
  expect(entries.map(({ type }) => type)).toEqual(['arrived', 'scanned']);
  door.close();
});

test('changes arrive live, and a conflict or a refusal comes up wherever its author is', async ({
  company,
  openAs,
}) => {
  const { id } = await company.bookedJob();
  const onServer = () => company.dispatch.get(`/jobs/${id}`);
  const editElsewhere = async (changes) =>
    company.dispatch.patch(`/jobs/${id}`, { version: (await onServer()).version, ...changes });
  const page = await openAs(company.service, `jobs/${id}`, { serviceWorkers: 'allow' });
  const sheet = page.getByRole('dialog');
  async function editOffline(fields) {
    await goOffline(page);
    await press(page, 'Edit job');
    for (const [label, text] of Object.entries(fields))
      await sheet.getByLabel(label, { exact: true }).fill(text);
    await press(sheet, 'Save');
    await expectText(page, /saved on this device and waiting to send/);
  }

  await expectText(page, 'No notes yet.');
  await editElsewhere({ notes: 'Ring twice' });
  await expectText(page, 'Ring twice');
  await company.bookedJob({ customerId: (await company.addCustomer({ name: 'Omar Haddad' })).id });
  await expectText(page, 'Omar Haddad');

  await test.step('a conflict is settled field by field', async () => {
    await editOffline({ 'Pinned note': 'Gate code 4411', Destination: '9 Elm St' });
    await editElsewhere({ notes: 'Use the freight elevator', dest: '12 Oak Ave' });
    await page.getByRole('navigation').getByText('Settings').click();
    await press(page, 'Sign out');
    await expect(page.getByText(/1 change is not sent yet. It stays on this device/)).toBeVisible();
    await press(page, 'Cancel');

    await goOnline(page);
    await expect(sheet.getByRole('radio', { name: 'Yours: Gate code 4411' })).toBeChecked();
    await expectAccessible(page);
    await sheet.getByRole('radio', { name: 'Theirs: 12 Oak Ave' }).click();
    await press(sheet, 'Re-apply');
    await expect.poll(onServer).toMatchObject({ notes: 'Gate code 4411', dest: '12 Oak Ave' });
  });

  await test.step('a refused edit waits on the Sync screen until it is mended', async () => {
    await page.goBack();
    await expectText(page, 'Gate code 4411');
    await editOffline({ 'Pinned note': 'Bring wardrobe boxes', Origin: '3 Pine Rd' });
    await company.dispatch.post(`/jobs/${id}/cancel`, { version: (await onServer()).version });
    await goOnline(page);
    await expect(sheet.getByText('Was: Booked')).toBeVisible();
    await press(sheet, 'Re-apply');
    await expect(sheet.getByText(/is cancelled/)).toBeVisible();

    await page.goto('sync');
    await press(page, 'Mend');
    await sheet.getByRole('checkbox', { name: /Origin/ }).click();
    await press(sheet, 'Send again');
    await expectText(page, 'Everything is sent');
    expect(await onServer()).toMatchObject({ status: 'cancelled', notes: 'Bring wardrobe boxes' });
  });
});

test('an admin sends the pickup of someone who has left', async ({ server, openAs }) => {
  const world = await newWorld(server);
  const { tablet, job } = await unsentPickup(world, { items: 2, photos: 1 });
  world.close();
  const page = await openAs(world.admin, 'sync');
  await expectText(page, 'Everything is sent');
  await storeFiles(page, tablet.disk.dump);
  await world.admin.patch(`/users/${world.crew.id}`, { active: false });

  await expectText(page, '4 uploads pending');
  await expectAccessible(page);
  await press(page, 'Send for Marcus Bell');
  await expectText(page, 'Everything is sent');
  expect(await world.admin.get(`/jobs/${job.id}`)).toMatchObject({
    needsReview: true,
    pendingUploads: 0,
  });
});
