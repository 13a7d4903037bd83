import { expect } from 'vitest';
import { signatureOf } from '../../domain/field/signing';
import { customerEdits } from '../../src/sync/edits/customerEdits';
import { backlogOf } from '../../src/sync/outbox/backlog';
import { recordRead } from '../../src/sync/reads/recordRead';
import { crewOn, pictureFor } from './support/crewOn';
import { customerFields } from './support/sales';
import { worldEachTest } from './support/worldEachTest';

const test = worldEachTest();
const MINUTE_MS = 60_000;

/** A tablet that has the job and then loses its signal. */
async function onSite(world, crewIds = [world.crew.id]) {
  const { id } = await world.assignedJob({ crewIds });
  const tablet = await world.deviceOf(world.crew);
  await tablet.goOffline();
  const inOffice = () => world.admin.get(`/jobs/${id}`);
  const edit = async (changes) =>
    world.admin.patch(`/jobs/${id}`, { version: (await inOffice()).version, ...changes });
  return { id, tablet, crew: crewOn(tablet, id), inOffice, edit };
}

async function photograph(crew, count) {
  const mediaIds = [];
  while (mediaIds.length < count) mediaIds.push((await crew.photograph())[0].mediaId);
  return mediaIds;
}

async function expectStored({ admin }, mediaIds) {
  for (const id of mediaIds) expect(await admin.get(`/media/${id}`)).toEqual(pictureFor(id));
}

test('two jobs finished offline keep their own signatures, whichever is open', async ({
  world,
}) => {
  const second = await world.assignedJob();
  const { id, tablet } = await onSite(world);
  const signed = new Map();
  for (const jobId of [id, second.id]) {
    await crewOn(tablet, jobId).doItAll();
    signed.set(jobId, tablet.job(jobId).pickup);
  }
  await tablet.watch(recordRead('job', second.id));
  await tablet.reconnect();

  for (const [jobId, pickup] of signed) {
    const job = await world.admin.get(`/jobs/${jobId}`);
    expect(job).toMatchObject({ status: 'picked_up', pickup, media: { length: 3 } });
    expect(JSON.parse(signatureOf(job, 'pickup', 'customer').snapshot).jobNumber).toBe(job.number);
    await expectStored(world, [pickup.customerSigId, pickup.crewSigId]);
  }
});

test('a pickup synced four hours late keeps the time it was finished', async ({ world }) => {
  const { tablet, crew, inOffice } = await onSite(world);
  tablet.clockSkewMs = -240 * MINUTE_MS;
  const at = new Date(world.time.now() + tablet.clockSkewMs).toISOString();
  await crew.doItAll();
  tablet.clockSkewMs = 0;
  await tablet.reconnect();

  const job = await inOffice();
  expect(job.pickup.finishedAt).toBe(at);
  expect(job.timeline).toContainEqual(expect.objectContaining({ type: 'picked_up', at }));
});

test('work stays pending behind a Wi-Fi portal or a request that hangs', async ({ world }) => {
  const { tablet, crew, inOffice } = await onSite(world);
  await crew.doItAll();
  const pending = tablet.unsent.length;
  for (const fate of ['portal', 'jsonPortal', 'hangs']) {
    tablet.setSignal(fate);
    await world.time.pass(3 * MINUTE_MS);
    expect(tablet.unsent.filter(({ refusal }) => !refusal)).toHaveLength(pending);
    expect(tablet.workspace.feed.online).toBe(false);
  }
  await tablet.reconnect();
  expect(await inOffice()).toMatchObject({ status: 'picked_up', pendingUploads: 0 });
});

test.for(['never', 'always'])(
  'the queue drains, and the wizard does not wait, if the network library %s says online',
  async (says, { world }) => {
    const { id, tablet, crew, inOffice } = await onSite(world);
    (function keepSaying() {
      if (says === 'always') tablet.reportNetworkEvent();
      world.time.after(1_000, keepSaying);
    })();
    tablet.link.fateOf = () => 'hangs';
    // No time passes here, so a step that waited for the network would never end.
    await crew.doItAll();
    expect(tablet.job(id).status).toBe('picked_up');

    await world.time.pass(MINUTE_MS);
    expect(tablet.workspace.feed.online).toBe(false);
    tablet.link.fateOf = () => 'delivered';
    await tablet.sync();
    expect(await inOffice()).toMatchObject({ status: 'picked_up', pendingUploads: 0 });
  },
);

test('uploads outlive a sign-out, unseen and unsent by the next user', async ({ world }) => {
  const { id, tablet, crew, inOffice } = await onSite(world, [world.crew.id, world.admin.id]);
  const mediaIds = await photograph(crew, 5);
  await tablet.session.actions.signOut();

  await world.signIn(tablet, world.admin);
  await tablet.reconnect();
  expect([...tablet.unsent, ...tablet.workspace.leftWork.all, ...tablet.job(id).media]).toEqual([]);
  expect((await inOffice()).media).toEqual([]);

  await tablet.session.actions.signOut();
  await world.signIn(tablet, world.crew);
  await tablet.sync();
  await expectStored(world, mediaIds);
});

test('one upload that keeps failing holds up none of the other 29, and is never given up', async ({
  world,
  server,
}) => {
  const { tablet, crew, inOffice } = await onSite(world);
  const [stuck] = await photograph(crew, 30);
  server.files.failsOn = (key) => key.includes(stuck);
  tablet.setSignal('delivered');
  await world.time.until(() => tablet.unsent[0]?.attempts > 10);

  expect(await inOffice()).toMatchObject({ pendingUploads: 1, media: { length: 30 } });
  expect(backlogOf(tablet.workspace, true)).toMatchObject({
    uploads: [{ left: 1 }],
    setback: { code: 'internal' },
  });
  server.files.failsOn = () => false;
  await tablet.sync();
  await expectStored(world, [stuck]);
});

test('uploads resume after the document folder moves', async ({ world }) => {
  const { tablet, crew } = await onSite(world);
  const mediaIds = await photograph(crew, 2);
  const { disk } = tablet;
  expect([...disk.files.values(), ...disk.smallStorage.values()].join()).not.toContain(disk.root);
  disk.moveRoot('/containers/second');
  await tablet.launch();
  await tablet.reconnect();
  await expectStored(world, mediaIds);
});

test('an office note during an offline pickup brings no conflict and no review', async ({
  world,
}) => {
  const { id, tablet, crew, inOffice, edit } = await onSite(world);
  await crew.doItAll();
  await edit({ notes: 'Ring twice' });
  await world.service.post(`/jobs/${id}/notes`, { text: 'The customer called' });
  await tablet.reconnect();
  expect(tablet.unsent).toEqual([]);
  expect(await inOffice()).toMatchObject({
    status: 'picked_up',
    needsReview: false,
    notes: 'Ring twice',
  });
});

test('a pickup of a job cancelled meanwhile lands whole in Needs review', async ({ world }) => {
  const { id, tablet, crew, inOffice } = await onSite(world);
  await crew.doItAll();
  const { pickup, version } = tablet.job(id);
  await world.service.post(`/jobs/${id}/cancel`, { version });
  await tablet.reconnect();

  const held = await inOffice();
  expect(held).toMatchObject({ status: 'cancelled', needsReview: true, pendingUploads: 0 });
  expect(tablet.workspace.fieldLog.heldNotices.all).toMatchObject([{ reason: 'job_cancelled' }]);
  const decision = { version: held.version, decision: 'accept' };
  expect(await world.service.post(`/jobs/${id}/review`, decision)).toMatchObject({
    status: 'picked_up',
    pickup,
  });
});

test.for(['nobody', 'the other tablet', 'the office'])(
  'two tablets pool their scans, and one finishes offline while %s adds an item',
  async (adder, { world }) => {
    const { id, tablet, crew, inOffice, edit } = await onSite(world, [
      world.crew.id,
      world.otherCrew.id,
    ]);
    const other = await world.deviceOf(world.otherCrew);
    await other.goOffline();
    const { items } = tablet.job(id);
    await crew.begin();
    await crew.scan(items.slice(0, 2));
    await crewOn(other, id).scan(items.slice(2));
    await tablet.reconnect();
    await other.reconnect();
    await world.time.pass(5_000);
    expect([tablet, other].map((each) => each.job(id).scannedCount)).toEqual([3, 3]);

    await other.goOffline();
    await crewOn(other, id).signAndFinish();
    if (adder === 'the other tablet') await crew.addItem('Lamp');
    if (adder === 'the office')
      await edit({ putItems: [{ id: 'LAMP2345', name: 'Lamp', room: '', cuFt: 3 }] });
    await tablet.sync();
    await other.reconnect();
    expect(await inOffice()).toMatchObject({
      status: 'picked_up',
      needsReview: adder !== 'nobody',
    });
  },
);

test('the app reopens with nothing missing after a kill at each step, even with its cache wiped', async ({
  world,
}) => {
  const { id, tablet, crew, inOffice } = await onSite(world);
  const [item] = tablet.job(id).items;
  for (const step of [
    ...[crew.start, crew.arrive, crew.captureId, crew.typeIdName, crew.scan],
    () => crew.addItem('Lamp'),
    () => crew.photograph(item),
    () => crew.noteDamage(item),
    () => crew.fillIn('valuation', 'released'),
    () => crew.sign('customer'),
    () => crew.sign('crew'),
    crew.finish,
  ]) {
    await step();
    const shown = tablet.job(id);
    tablet.disk.smallStorage.clear();
    await tablet.launch();
    expect(tablet.job(id)).toEqual(shown);
  }
  await tablet.reconnect();
  expect(await inOffice()).toMatchObject({ status: 'picked_up', itemCount: 4, pendingUploads: 0 });
});

test('a half-typed estimate outlives a kill', async ({ world }) => {
  const rep = await world.deviceOf(world.sales);
  const typed = { originAddress: '2538 N Saw', hours: '3.' };
  await rep.state.drafts.save('estimate/new', typed);
  await rep.launch();
  expect(rep.state.drafts.store.getState()).toEqual({ 'estimate/new': typed });
});

test('a pickup carries on after its session ends, and is sent at the next sign-in', async ({
  world,
  server,
}) => {
  const { tablet, crew, inOffice } = await onSite(world);
  await crew.begin();
  await tablet.reconnect();
  await server.stores.sessions.removeAllOf(world.crew.id);
  await crew.scan();
  await world.time.until(() => tablet.state.status === 'expired');

  await crew.signAndFinish();
  await world.signIn(tablet, world.crew);
  await tablet.sync();
  expect(await inOffice()).toMatchObject({ status: 'picked_up', needsReview: false });
});

test('an admin sends what people who have left never sent', async ({ world }) => {
  const { tablet, crew, inOffice } = await onSite(world);
  await crew.doItAll();
  await world.signIn(tablet, world.sales);
  const customer = await tablet.workspace.editor.create(customerEdits.create, customerFields());
  for (const { id } of [world.crew, world.sales])
    await world.admin.patch(`/users/${id}`, { active: false });

  await world.signIn(tablet, world.admin);
  await tablet.reconnect();
  const { leftWork } = tablet.workspace;
  expect(leftWork.all.map(({ person }) => person.name)).toEqual([
    world.crew.name,
    world.sales.name,
  ]);
  expect((await inOffice()).entries).toEqual([]);

  for (const { worker } of leftWork.all) worker.start();
  await world.time.until(() => leftWork.all.length === 0);
  const job = await inOffice();
  expect(job).toMatchObject({ pickedUpAt: null, needsReview: true, pendingUploads: 0 });
  expect(job.entries.at(-1)).toMatchObject({ type: 'finished', userId: world.crew.id });
  expect(await world.admin.get(`/customers/${customer.id}`)).toMatchObject(customerFields());
});

test('a file that cannot be read is kept, and sent once it can be', async ({ world }) => {
  const { tablet, crew, inOffice } = await onSite(world);
  await crew.arrive();
  const [[path, text]] = [...tablet.disk.files].filter(([name]) => name.includes('/outbox/'));
  tablet.disk.files.set(path, text.slice(0, 40));
  await tablet.launch();
  await tablet.reconnect();
  expect(tablet.workspace.outbox.shelf.unreadable.size).toBe(1);
  expect(tablet.disk.files.get(path)).toBe(text.slice(0, 40));

  tablet.disk.files.set(path, text);
  await tablet.reconnect();
  expect((await inOffice()).status).toBe('in_progress');
});
