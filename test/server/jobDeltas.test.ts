import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getBaseline, resolveJob } from '../../domain/jobs/delta';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { tabletFor } from '../support/tablet';
import { onBothStores } from './onBothStores';

function formatBaseline(job) {
  const { knownVersion, lastEntryId = '' } = getBaseline(job);
  return new URLSearchParams({ knownVersion, lastEntryId });
}

onBothStores('job deltas', (server) => {
  async function startPickup() {
    const company = await newCompany(server);
    const tablet = tabletFor(company.crew, await company.assignedJob());
    const { job: knownJob } = await tablet.arrive().showId().send();
    const path = `/jobs/${knownJob.id}`;
    return { ...company, tablet, knownJob, path, deltaPath: `${path}?${formatBaseline(knownJob)}` };
  }

  test.each([
    ['no change', () => undefined],
    ['scans', ({ tablet }) => tablet.scan().send()],
    ['an upload', ({ tablet }) => tablet.uploadAll()],
    ['a note', ({ service, path }) => service.post(`${path}/notes`, { text: 'Gate code 4411' })],
    [
      'a new customer e-mail',
      ({ sales, knownJob }) =>
        sales.patch(`/customers/${knownJob.customerId}`, { version: 1, email: 'new@example.com' }),
    ],
  ])('after %s, a delta resolves to the whole job', async (_, applyChange) => {
    const pickup = await startPickup();
    await applyChange(pickup);

    const delta = await pickup.crew.get(pickup.deltaPath);
    expect(delta).not.toHaveProperty('items');
    expect(resolveJob(delta, pickup.knownJob)).toEqual(await pickup.crew.get(pickup.path));
  });

  test('the reply to a scan carries only the entries after the baseline', async () => {
    const { crew, tablet, knownJob, path } = await startPickup();
    const entries = tablet.scan().unsent;

    const { job } = await crew.post(`${path}/entries?${formatBaseline(knownJob)}`, { entries });
    expect(job.newEntries.map(({ id }) => id)).toEqual(entries.map(({ id }) => id));
  });

  test('a baseline from an older version gets the whole job', async () => {
    const { crew, service, knownJob, path, deltaPath } = await startPickup();
    await service.patch(path, { version: knownJob.version, removeItemIds: [knownJob.items[0].id] });

    expect(await crew.get(deltaPath)).toEqual(await crew.get(path));
  });

  test('a baseline with an unknown entry, as after a restore, gets the whole job', async () => {
    const { crew, knownJob, path } = await startPickup();
    const baseline = formatBaseline({ ...knownJob, entries: [{ id: randomUUID() }] });

    expect(await crew.get(`${path}?${baseline}`)).toEqual(await crew.get(path));
  });

  test('a delta is refused to a crew member who is not on the job', async () => {
    const { otherCrew, deltaPath } = await startPickup();

    expect(await otherCrew.send('GET', deltaPath)).toMatchObject(refused(403, 'forbidden'));
  });

  test('a delta of another company’s job is not found', async () => {
    const { deltaPath } = await startPickup();
    const { admin } = await newCompany(server);

    expect(await admin.send('GET', deltaPath)).toMatchObject(refused(404, 'not_found'));
  });
});
