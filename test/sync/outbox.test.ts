import { expect } from 'vitest';
import { crewOn } from './support/crewOn';
import { unsentPickup } from './support/unsentPickup';
import { worldEachTest } from './support/worldEachTest';

const test = worldEachTest();
const REFUSAL = { code: 'forbidden', message: 'Not allowed.' };

test('entries are sent first, then the ID and signatures, then photos', async ({ world }) => {
  const { tablet } = await unsentPickup(world, { items: 2, photos: 2 });
  const sent = [];
  await world.time.until(() => tablet.workspace.worker.underWay.size === 0);

  tablet.link.fateOf = ({ method, data }) => {
    if (method === 'post') sent.push(data instanceof FormData ? data.get('kind') : 'entries');
    return 'delivered';
  };
  tablet.reportNetworkEvent();
  await tablet.sync();

  expect(sent).toEqual(['entries', 'id_front', 'signature', 'signature', 'photo', 'photo']);
});

test('refused entries cannot be discarded once they include a signature', async ({ world }) => {
  const { tablet } = await unsentPickup(world, { items: 1, photos: 0 });
  const { outbox } = tablet.workspace;
  const writes = outbox.unsent;
  await outbox.refuse(writes[0], REFUSAL);

  await outbox.discard(writes[0].id);

  expect(outbox.unsent).toHaveLength(writes.length);
});

test('refused entries without a signature can be discarded', async ({ world }) => {
  const job = await world.assignedJob();
  const tablet = await world.deviceOf(world.crew);
  await tablet.goOffline();
  await crewOn(tablet, job.id).begin();
  const { outbox } = tablet.workspace;
  const [firstWrite] = outbox.unsent;
  await outbox.refuse(firstWrite, REFUSAL);

  await outbox.discard(firstWrite.id);

  expect(outbox.unsent).toEqual([]);
});

test('of refused uploads, only signatures cannot be discarded', async ({ world }) => {
  const { tablet } = await unsentPickup(world, { items: 1, photos: 1 });
  const { uploads } = tablet.workspace;

  for (const { mediaId } of uploads.all) {
    uploads.markFailed(mediaId, REFUSAL);
    await uploads.discard(mediaId);
  }

  expect(uploads.all.map(({ kind }) => kind)).toEqual(['signature', 'signature']);
});
