import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect } from 'vitest';
import { signatureOf } from '../../domain/field/signing';
import { asListed } from '../../domain/jobs/item';
import { readSnapshot } from '../../domain/paperwork/snapshot';
import { worldEachTest } from './support/worldEachTest';

const test = worldEachTest();
const FIXTURE_DIRECTORY = 'test/fixtures/device';
const fixtureNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.json'));

/** Launches an offline device on the fixture's files, with its ids mapped to a job in `world`. */
async function launchFixture(name, { world, server }) {
  const job = await world.assignedJob();
  const text = readFileSync(`${FIXTURE_DIRECTORY}/${name}`, 'utf8');
  const { ids } = JSON.parse(text);
  const { session, files, shown } = JSON.parse(
    text
      .replaceAll(ids.company, world.id)
      .replaceAll(ids.user, world.crew.id)
      .replaceAll(ids.job, job.id),
  );
  await server.stores.jobs.setInventory(job.id, shown.items.map(asListed));

  const tablet = await world.deviceOf();
  tablet.disk.load(files);
  tablet.disk.token = session;
  tablet.setSignal('noSignal');
  await tablet.launch();
  return { jobId: job.id, tablet, files, shown };
}

describe.for(fixtureNames)('%s', (name) => {
  test('opens offline as a finished pickup', async ({ world, server }) => {
    const { jobId, tablet, shown } = await launchFixture(name, { world, server });

    expect(tablet.job(jobId)).toMatchObject({ ...shown, status: 'picked_up', pendingUploads: 5 });
  });

  test('syncs its entries, snapshot and images unchanged', async ({ world, server }) => {
    const { jobId, tablet, files, shown } = await launchFixture(name, { world, server });

    await world.signIn(tablet, world.crew);
    await tablet.reconnect();

    const job = await world.admin.get(`/jobs/${jobId}`);
    expect(job).toMatchObject({ ...shown, status: 'picked_up', needsReview: false });
    expect(readSnapshot(signatureOf(job, 'pickup', 'customer').snapshot)).not.toBeNull();
    expect(job.media.map(({ kind }) => kind).sort()).toEqual([
      'id_front',
      'photo',
      'photo',
      'signature',
      'signature',
    ]);
    for (const { id } of job.media) {
      const path = Object.keys(files).find((filePath) => filePath.includes(id));
      const bytes = await world.admin.get(`/media/${id}`);
      expect(bytes.toString('base64')).toBe(files[path].base64);
    }
  });
});
