import { expect, test } from 'vitest';
import { jobSchema } from '../../domain/jobs/job';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { tabletFor } from '../support/tablet';
import { onBothStores } from './onBothStores';

async function settle(person, jobId, decision) {
  const { version } = await person.get(`/jobs/${jobId}`);
  return person.post(`/jobs/${jobId}/review`, { version, decision });
}

onBothStores('field entries', (server) => {
  async function onSite() {
    const company = await newCompany(server);
    const job = await company.assignedJob({ crewIds: [company.crew.id, company.otherCrew.id] });
    return { ...company, job, path: `/jobs/${job.id}`, tablet: tabletFor(company.crew, job) };
  }

  test('only a new status or an added item raises the version', async () => {
    const { job, tablet } = await onSite();
    expect((await tablet.arrive().send()).job).toMatchObject({
      status: 'in_progress',
      version: job.version + 1,
    });
    expect((await tablet.scan().send()).job).toMatchObject({
      scannedCount: 3,
      version: job.version + 1,
    });
    expect((await tablet.add('Lamp').send()).job).toMatchObject({
      itemCount: 4,
      version: job.version + 2,
    });
  });

  test('a whole pickup sent twice is filed once, under the time on the tablet', async () => {
    const { crew, service, path, tablet } = await onSite();
    const at = '2027-01-05T16:00:00.000Z';
    const entries = [...tablet.prepare().finish({ at }).unsent];
    const receipt = await tablet.send();

    expect(receipt.acceptedIds).toEqual(entries.map(({ id }) => id));
    expect(await crew.post(`${path}/entries`, { entries })).toEqual(receipt);
    const job = await service.get(path);
    expect(job).toEqual(jobSchema.parse(receipt.job));
    expect(job).toMatchObject({
      status: 'picked_up',
      pickup: { finishedAt: at },
      pendingUploads: 3,
      needsReview: false,
    });
    expect(job.timeline.map((event) => event.type)).toEqual([
      'booked',
      'assigned',
      'arrived',
      'picked_up',
    ]);
  });

  test('a Finish that the wizard would refuse is stored and moves nothing', async () => {
    const { tablet } = await onSite();
    const { job } = await tablet.arrive().showId().scan().sign(['crew']).finish().send();
    expect(job).toMatchObject({ status: 'in_progress', pickup: { finishedAt: null } });
    expect(job.entries.at(-1).type).toBe('finished');
  });

  test('a snapshot that does not match its hash is refused', async () => {
    const { crew, path, tablet } = await onSite();
    const entries = tablet.sign().unsent.map((entry) => ({ ...entry, hash: '0'.repeat(64) }));
    expect(await crew.send('POST', `${path}/entries`, { entries })).toMatchObject(
      refused(400, 'invalid_input'),
    );
  });

  test('someone who was never on the crew is refused, even an admin', async () => {
    const { admin, path, tablet } = await onSite();
    expect(
      await admin.send('POST', `${path}/entries`, { entries: tablet.arrive().unsent }),
    ).toMatchObject(refused(403, 'forbidden'));
  });

  test('an office note during an offline pickup raises nothing', async () => {
    const { service, job, path, tablet } = await onSite();
    tablet.prepare().finish();
    await service.patch(path, { version: job.version, notes: 'Ring twice' });
    expect((await tablet.send()).job).toMatchObject({
      status: 'picked_up',
      needsReview: false,
      notes: 'Ring twice',
    });
  });

  test('an item that the office adds unseen blocks nothing, and is reviewed', async () => {
    const { service, job, path, tablet } = await onSite();
    tablet.prepare().finish();
    await service.patch(path, {
      version: job.version,
      putItems: [{ id: 'ABCD2345', name: 'Lamp', room: '', cuFt: 3 }],
    });
    expect((await tablet.send()).job).toMatchObject({
      status: 'picked_up',
      itemCount: 4,
      scannedCount: 3,
      review: { reasons: ['unseen_edit'] },
    });
    expect(await settle(service, job.id, 'accept')).toMatchObject({
      status: 'picked_up',
      needsReview: false,
    });
  });

  test.each([
    ['accept', { status: 'picked_up', scannedCount: 3, closedAt: null }],
    ['set_aside', { status: 'cancelled', scannedCount: 0 }],
  ])(
    'a pickup on a cancelled job waits whole for the office to %s it',
    async (decision, outcome) => {
      const { service, sales, job, path, tablet } = await onSite();
      const { length } = tablet.prepare().finish().unsent;
      const { version } = await service.post(`${path}/cancel`, { version: job.version });
      expect((await tablet.send()).job).toMatchObject({
        status: 'cancelled',
        scannedCount: 0,
        needsReview: true,
      });
      expect((await sales.send('POST', `${path}/review`, { version, decision })).status).toBe(403);

      const settled = await settle(service, job.id, decision);
      expect(settled).toMatchObject({ ...outcome, needsReview: false });
      expect(settled.entries).toHaveLength(length);
      expect(await service.get(path)).toEqual(settled);
    },
  );

  test('work by someone taken off the job is kept, and they learn nothing more of the job', async () => {
    const { dispatch, otherCrew, job, path, tablet } = await onSite();
    await dispatch.patch(path, { version: job.version, crewIds: [otherCrew.id] });
    expect(await tablet.arrive().send()).toEqual({ acceptedIds: [expect.any(String)] });
    expect(await dispatch.get(path)).toMatchObject({
      status: 'assigned',
      review: { reasons: ['taken_off'] },
    });
  });

  test('accepting held work never unseats the Finish that sealed the job', async () => {
    const { dispatch, otherCrew, job, path, tablet } = await onSite();
    const reassigned = await dispatch.patch(path, {
      version: job.version,
      crewIds: [otherCrew.id],
    });
    await tablet.prepare().finish().send();
    const sealed = await tabletFor(otherCrew, reassigned).prepare().finish().send();
    expect((await settle(dispatch, job.id, 'accept')).pickup).toEqual(sealed.job.pickup);
  });

  test('a pickup and its delivery in one batch close the job and leave its figures on the list', async () => {
    const { service, job, path, tablet } = await onSite();
    tablet.prepare().finish().atDelivery().arrive().scan().scratch(job.items[0]);
    await tablet.confirmHours(4.5, 4.25).sign().finish({ at: '2020-01-01T00:00:00.000Z' }).send();

    expect((await service.get('/jobs')).items).toMatchObject([
      { status: 'delivered', actualHours: 4.5, suggestedHours: 4.25, newDamageCount: 1 },
    ]);
    const { timeline, closedAt, entries } = await service.get(path);
    expect(timeline.slice(2).map(({ type }) => type)).toEqual([
      'arrived',
      'picked_up',
      'delivery_arrived',
      'delivery_finished',
    ]);
    // A tablet's wrong clock must not bring forward the deletion of the ID.
    expect(closedAt).toBe(entries.at(-1).receivedAt);
  });

  test('two tablets pool their scans, and either can finish', async () => {
    const { otherCrew, job, tablet } = await onSite();
    const second = tabletFor(otherCrew, job).scan(job.items.slice(1));
    await tablet.arrive().showId().scan(job.items.slice(0, 1)).send();
    await second.send();
    expect((await second.sign().finish().send()).job).toMatchObject({
      status: 'picked_up',
      needsReview: false,
    });
  });
});
