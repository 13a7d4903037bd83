import { expect } from 'vitest';
import { getImage } from '../../src/services/media';
import { customerListing, jobListing } from '../../src/sync/reads/listings';
import { listRead } from '../../src/sync/reads/listRead';
import { recordRead } from '../../src/sync/reads/recordRead';
import { PASSWORD } from '../support/company';
import { crewOn, pictureFor } from './support/crewOn';
import { worldEachTest } from './support/worldEachTest';

const test = worldEachTest();

const rowsOf = ({ workspace }, read) => workspace.views.list(read)(!workspace.feed.online);
const namesIn = (device, read) => rowsOf(device, read).map(({ name }) => name);

test('a session and its lists outlive a relaunch with no signal, and sign-out clears them', async ({
  world,
}) => {
  await world.addCustomer({ name: 'Zoë O’Neill', phone: '(312) 555-0142' });
  await world.addCustomer({ name: 'Omar Haddad' });
  const device = await world.deviceOf();
  const credentials = { email: world.sales.email, password: PASSWORD };
  await world.time.during(device.session.actions.signIn(credentials));
  const everyone = await device.watch(listRead(customerListing({})));

  await device.goOffline();
  await device.launch();
  expect(device.state).toMatchObject({ status: 'signedIn', user: { role: 'sales' } });
  expect(namesIn(device, everyone)).toEqual(['Omar Haddad', 'Zoë O’Neill']);
  for (const q of ['zoe oneill', '555-0142']) {
    expect(namesIn(device, listRead(customerListing({ q })))).toEqual(['Zoë O’Neill']);
  }

  await device.session.actions.signOut();
  await world.time.pass(60_000);
  expect(device.disk).toMatchObject({ token: null, smallStorage: new Map() });
});

test('open lists and records follow changes made elsewhere', async ({ world }) => {
  const job = await world.assignedJob();
  const office = await world.deviceOf(world.service);
  const assigned = await office.watch(listRead(jobListing({ status: 'assigned' })));
  const pickedUp = await office.watch(listRead(jobListing({ status: 'picked_up' })));
  await office.watch(recordRead('job', job.id));
  expect(rowsOf(office, assigned)).toHaveLength(1);

  const tablet = await world.deviceOf(world.crew);
  await crewOn(tablet, job.id).doItAll();
  await tablet.sync();

  expect(rowsOf(office, assigned)).toEqual([]);
  expect(rowsOf(office, pickedUp)).toMatchObject([{ scannedCount: 3, pendingUploads: 0 }]);
  expect(office.job(job.id)).toEqual(await world.service.get(`/jobs/${job.id}`));
  expect(tablet.job(job.id)).toEqual(await world.crew.get(`/jobs/${job.id}`));

  const { idFrontId } = office.job(job.id).pickup;
  const image = await world.time.during(getImage(office.workspace.api, idFrontId, 'full'));
  expect(image).toBe(`data:image/png;base64,${pictureFor(idFrontId).toString('base64')}`);
  expect(tablet.disk.paths.join()).not.toContain(idFrontId);
});

test('a job is stored for its crew unasked, and leaves when they are taken off it', async ({
  world,
}) => {
  const tablet = await world.deviceOf(world.crew);
  const job = await world.assignedJob();
  await world.time.until(() => tablet.workspace.offlineJobs.isReady(job.id));
  await tablet.goOffline();
  await crewOn(tablet, job.id).begin();

  await world.dispatch.patch(`/jobs/${job.id}`, {
    version: job.version,
    crewIds: [world.otherCrew.id],
  });
  await tablet.reconnect();

  expect(tablet.job(job.id)).toBeUndefined();
  expect(
    [...tablet.disk.files.values(), ...tablet.disk.smallStorage.values()].join(),
  ).not.toContain(job.origin);
  expect(tablet.workspace.fieldLog.heldNotices.all).toMatchObject([{ reason: 'taken_off' }]);
  expect(await world.admin.get(`/jobs/${job.id}`)).toMatchObject({
    needsReview: true,
    pendingUploads: 0,
  });
});

test('a long list takes changed rows in their places without being read again', async ({
  world,
}) => {
  const names = Array.from({ length: 52 }, (_, index) => `Mover ${100 + index}`);
  const [first] = await Promise.all(names.map((name) => world.addCustomer({ name })));
  const office = await world.deviceOf(world.service);
  const list = await office.watch(listRead(customerListing({})));

  await world.addCustomer({ name: 'Aaron Able' });
  await world.addCustomer({ name: 'Zed Zane' });
  await world.sales.patch(`/customers/${first.id}`, { version: 1, name: 'Mover 101 Junior' });
  await world.time.pass(1_000);
  const firstPage = ['Aaron Able', 'Mover 101', 'Mover 101 Junior', ...names.slice(2, 50)];
  expect(namesIn(office, list)).toEqual(firstPage);

  await world.time.during(office.workspace.reads.run(list.key, 'fetchMore'));
  expect(namesIn(office, list)).toEqual([...firstPage, ...names.slice(50), 'Zed Zane']);
  expect(office.link.served.filter(({ url }) => url === '/customers')).toHaveLength(2);
});

test('a tab out of sight holds no poll open, and catches up when it is shown', async ({
  world,
}) => {
  const tab = await world.deviceOf(world.service);
  const list = await tab.watch(listRead(customerListing({})));
  const setHidden = async (isHidden) => {
    tab.run.isHidden = isHidden;
    tab.reportNetworkEvent();
    await world.time.pass(500);
  };
  await setHidden(true);
  const { name } = await world.addCustomer();
  await world.time.pass(60_000);
  expect(tab.link.polls.size).toBe(0);

  await setHidden(false);
  expect(namesIn(tab, list)).toEqual([name]);
});

test('a job that was cached with other item states is read whole after a restart', async ({
  world,
}) => {
  const job = await world.assignedJob();
  const device = await world.deviceOf(world.crew);
  const { cache } = device.workspace;
  const items = job.items.map((item) => ({ ...item, scanned: true }));
  cache.put('wholeJob', job.id, { ...job, items }, cache.tick());
  await cache.disk.flush();

  await device.launch();
  await device.sync();
  expect(device.job(job.id).items).toEqual(job.items);
});
