import { expect } from 'vitest';
import { customerEdits } from '../../src/sync/edits/customerEdits';
import { estimateEdits } from '../../src/sync/edits/estimateEdits';
import { jobEdits } from '../../src/sync/edits/jobEdits';
import { recordRead } from '../../src/sync/reads/recordRead';
import { isBookingPending } from '../../src/sync/records';
import { customerFields, estimateFields } from './support/sales';
import { worldEachTest } from './support/worldEachTest';

const test = worldEachTest();

async function withJobOpen(world, person) {
  const { id } = await world.bookedJob();
  const device = await world.deviceOf(person);
  await device.watch(recordRead('job', id));
  await device.goOffline();
  const edit = (changes) => device.workspace.editor.change(jobEdits.edit, device.job(id), changes);
  return { id, device, edit, onServer: () => world.admin.get(`/jobs/${id}`) };
}

test('a rep with no signal books a new customer, once, though every first reply is lost', async ({
  world,
}) => {
  const rep = await world.deviceOf(world.sales);
  await rep.goOffline();
  const { editor } = rep.workspace;
  const customer = await editor.create(customerEdits.create, customerFields());
  let estimate = await editor.create(
    estimateEdits.create,
    estimateFields(customer.id, world.today),
  );
  estimate = await editor.change(estimateEdits.edit, estimate, { hours: 5 });
  estimate = await editor.change(estimateEdits.send, estimate, {});
  await editor.change(estimateEdits.accept, estimate, {});

  await rep.launch();
  const shown = () => rep.workspace.views.record.estimate(estimate.id);
  expect(shown()).toMatchObject({ customerName: 'Elena Vasquez', total: 720 });
  expect(isBookingPending(shown())).toBe(true);

  const tried = new Set();
  rep.link.fateOf = ({ method, url }) =>
    method === 'get' || tried.has(url) || !tried.add(url) ? 'delivered' : 'replyLost';
  await rep.sync();

  const { items: jobs } = await world.admin.get('/jobs');
  expect(jobs).toMatchObject([{ status: 'booked', itemCount: 2, hours: 5 }]);
  expect(shown()).toEqual(await world.admin.get(`/estimates/${estimate.id}`));
  expect(shown().jobNumber).toBe(jobs[0].number);
  expect(rep.unsent).toEqual([]);
});

test('edits made in a row never conflict with each other', async ({ world }) => {
  const { id, device, edit, onServer } = await withJobOpen(world, world.service);
  const openedEarlier = device.job(id);
  await edit({ notes: 'Gate code 4411' });
  await edit({ putItems: [{ id: 'PANE2345', name: 'Piano', room: 'Den', cuFt: 70 }] });
  const drawn = device.job(id);
  await device.reconnect();
  expect(await onServer()).toMatchObject({ notes: drawn.notes, items: drawn.items, version: 3 });

  await device.launch();
  await device.workspace.editor.change(jobEdits.edit, openedEarlier, { dest: '9 Elm St' });
  await device.sync();
  expect(await onServer()).toMatchObject({ dest: '9 Elm St', version: 4 });
});

test('an edit that meets a newer one waits for its user, and so does the one behind it', async ({
  world,
}) => {
  const { id, device, edit, onServer } = await withJobOpen(world, world.service);
  await edit({ notes: 'Mine' });
  await edit({ dest: 'My address' });
  await world.dispatch.patch(`/jobs/${id}`, { version: 1, notes: 'Theirs', dest: 'Their address' });
  await device.reconnect();

  const { outbox } = device.workspace;
  expect(outbox.unsent).toMatchObject([{ refusal: { current: { notes: 'Theirs' } } }, {}]);
  expect(device.job(id).notes).toBe('Theirs');

  await outbox.retry(outbox.unsent[0].id);
  await device.sync();
  expect(await onServer()).toMatchObject({ notes: 'Mine', dest: 'Their address' });
  expect(outbox.unsent).toMatchObject([{ refusal: { code: 'version_conflict' } }]);

  await outbox.discard(outbox.unsent[0].id);
  expect(device.job(id)).toEqual(await onServer());
});

test('a refused edit holds up no other record, and can be mended', async ({ world }) => {
  const { device, edit, onServer } = await withJobOpen(world, world.admin);
  const [retired, spare] = [await world.addTruck(), await world.addTruck()];
  await edit({ truckId: retired.id, crewIds: [world.crew.id] });
  const { editor, outbox } = device.workspace;
  const customer = await editor.create(customerEdits.create, customerFields('Omar Haddad'));
  await world.admin.patch(`/trucks/${retired.id}`, { active: false });
  await device.reconnect();

  expect((await world.admin.get(`/customers/${customer.id}`)).name).toBe('Omar Haddad');
  expect(outbox.unsent).toMatchObject([{ refusal: { fields: { truckId: expect.any(String) } } }]);

  await outbox.retry(outbox.unsent[0].id, { ...outbox.unsent[0].input, truckId: spare.id });
  await device.sync();
  expect(await onServer()).toMatchObject({ status: 'assigned', truckId: spare.id });
});

test('a full disk refuses the edit instead of showing it as saved', async ({ world }) => {
  const { id, device, edit } = await withJobOpen(world, world.service);
  device.disk.isFull = true;
  await expect(edit({ notes: 'No room' })).rejects.toThrow('could not store');
  expect(device.job(id).notes).toBe('');
});

test('an edit sent on a full disk does not conflict with the next one after a restart', async ({
  world,
}) => {
  const { device, edit, onServer } = await withJobOpen(world, world.service);
  await edit({ notes: 'First' });
  await edit({ notes: 'Second' });
  device.disk.isFull = true;
  device.link.fateOf = ({ data }) => (data?.includes('Second') ? 'noSignal' : 'delivered');
  await world.time.until(() => device.unsent.length === 1);

  device.disk.isFull = false;
  await device.launch();
  await device.reconnect();
  expect(device.unsent).toEqual([]);
  expect((await onServer()).notes).toBe('Second');
});
