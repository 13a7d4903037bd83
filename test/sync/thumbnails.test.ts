import { expect } from 'vitest';
import { crewOn } from './support/crewOn';
import { worldEachTest } from './support/worldEachTest';

const test = worldEachTest();

test('a crewmate’s tablet holds the pickup’s photos until the delivery, and never the ID', async ({
  world,
}) => {
  const { id } = await world.assignedJob({ crewIds: [world.crew.id, world.otherCrew.id] });
  const loading = await world.deviceOf(world.crew);
  const crew = crewOn(loading, id);
  await crew.photograph(loading.job(id).items[0]);
  await crew.doItAll();
  await loading.sync();

  const unloading = await world.deviceOf(world.otherCrew);
  const { media, version } = await world.admin.get(`/jobs/${id}`);
  async function kindsHeld() {
    await world.time.pass(60_000);
    const held = await Promise.all(media.map((file) => unloading.workspace.thumbnails.find(file)));
    return media.filter((_, index) => held[index]).map(({ kind }) => kind);
  }
  expect(await kindsHeld()).toEqual(['photo', 'signature', 'signature']);

  await world.admin.post(`/jobs/${id}/deliver`, { version });
  expect(await kindsHeld()).toEqual([]);
});
