import { readdirSync, readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { signatureOf } from '../../domain/field/signing';
import { asListed } from '../../domain/jobs/item';
import { readSnapshot } from '../../domain/paperwork/snapshot';
import { pictureFor } from './support/crewOn';
import { worldEachTest } from './support/worldEachTest';

const test = worldEachTest();
const FOLDER = 'test/sync/fixtures';

test.for(readdirSync(FOLDER).filter((name) => name.endsWith('.json')))(
  'the pickup in %s opens with no signal, and reaches the office whole',
  async (name, { world, server }) => {
    const job = await world.assignedJob();
    const text = readFileSync(`${FOLDER}/${name}`, 'utf8');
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
    expect(tablet.job(job.id)).toMatchObject({ ...shown, status: 'picked_up', pendingUploads: 5 });

    await world.signIn(tablet, world.crew);
    await tablet.reconnect();
    const filed = await world.admin.get(`/jobs/${job.id}`);
    expect(filed).toMatchObject({ ...shown, status: 'picked_up', needsReview: false });
    expect(readSnapshot(signatureOf(filed, 'pickup', 'customer').snapshot)).not.toBeNull();
    for (const { id } of filed.media)
      expect(await world.admin.get(`/media/${id}`)).toEqual(pictureFor(id));
  },
);
