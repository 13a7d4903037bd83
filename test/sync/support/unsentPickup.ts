import { crewOn } from './crewOn';

/** Does a whole pickup with no signal, an item at a time, and gives the tablet that holds it. */
export async function unsentPickup(world, { items, photos, bytesOf }) {
  const lines = [{ name: 'Medium carton', room: 'Kitchen', qty: items, cuFtEach: 3 }];
  const { id } = await world.assignedJob({}, { lines });
  const tablet = await world.deviceOf(world.crew);
  await tablet.goOffline();

  const crew = crewOn(tablet, id, 'pickup', bytesOf);
  await crew.begin();
  for (const [index, item] of tablet.job(id).items.entries()) {
    await crew.scan([item]);
    if (index < photos) await crew.photograph(item);
  }
  await crew.noteDamage(tablet.job(id).items[0], 'Scuffed before loading');
  await crew.fillIn('valuation', 'released');
  await crew.signAndFinish();
  return { tablet, job: tablet.job(id) };
}
