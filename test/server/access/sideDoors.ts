import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refused } from '../../support/client';
import { picture, tabletFor, uploadForm } from '../../support/tablet';

export function sideDoorTests(scene) {
  test("another company's id inside a body is no more than an unknown one", async () => {
    const { company, rival, customer, truck, job, estimateId } = scene;
    const draft = await rival.draftEstimate();
    const own = await rival.assignedJob();
    const later = { deliveryDate: '2099-01-01' };
    const edit = (fields) => ['PATCH', `/jobs/${own.id}`, { version: own.version, ...fields }];
    const attempts = [
      [customer.id, (id) => ['PATCH', `/estimates/${draft.id}`, { version: 1, customerId: id }]],
      [truck.id, (id) => edit({ truckId: id })],
      [truck.id, (id) => edit({ ...later, deliveryTruckId: id })],
      [company.crew.id, (id) => edit({ crewIds: [id] })],
      [company.crew.id, (id) => edit({ ...later, deliveryCrewIds: [id] })],
      [company.crew.id, (id) => edit({ crewIds: [id], leadId: id })],
      [customer.id, (id) => ['GET', `/jobs?customerId=${id}`]],
      [customer.id, (id) => ['GET', `/estimates?customerId=${id}`]],
    ];
    const before = await scene.stored();
    for (const [id, attempt] of attempts) {
      const { status, body } = await rival.admin.send(...attempt(randomUUID()));
      expect(await rival.admin.send(...attempt(id))).toMatchObject({ status, body });
      expect(body.items ?? body.error.code).toEqual(status === 200 ? [] : 'not_found');
    }

    const upload = uploadForm(await picture('jpeg', 'red'), {
      kind: 'id_front',
      mediaId: job.media[0].id,
    });
    for (const overwrite of [
      rival.admin.send('POST', '/customers', {
        id: customer.id,
        name: 'A',
        phone: '(312) 555-0142',
      }),
      rival.admin.send('POST', '/trucks', { id: truck.id, name: 'A', capacityCuFt: 1 }),
      rival.admin.send('POST', '/estimates', { ...draft, id: estimateId }),
      rival.crew.send('POST', `/jobs/${own.id}/media`, upload),
    ]) {
      expect(await overwrite).toMatchObject(refused(404, 'not_found'));
    }
    expect(await scene.stored()).toEqual(before);
  });

  test("naming a file in one's own entries does not open it", async () => {
    const { company, rival, job } = scene;
    const { id: mediaId, storageKey } = job.media.find(({ kind }) => kind === 'id_front');
    for (const [firm, crew] of [
      [rival, rival.crew],
      [company, company.otherCrew],
    ]) {
      const own = await firm.assignedJob({ crewIds: [crew.id] });
      const receipt = await tabletFor(crew, own)
        .arrive()
        .record({ type: 'photo', mediaId, itemId: null })
        .send();
      expect(JSON.stringify(receipt)).not.toContain(storageKey);
      expect([403, 404]).toContain((await crew.send('GET', `/media/${mediaId}`)).status);
    }
  });

  test("a replayed key gives nobody else's record, and its owner only what they may still read", async () => {
    const { company, rival, customer } = scene;
    const rep = await company.hire('sales', 'Owen Gallagher');
    const { version } = await rep.get(`/customers/${customer.id}`);
    const write = ['PATCH', `/customers/${customer.id}`, { version, notes: 'Gate code 4471' }];
    const key = { 'Idempotency-Key': randomUUID() };
    expect((await rep.send(...write, key)).status).toBe(200);

    expect(await rival.admin.send(...write, key)).toMatchObject(refused(404, 'not_found'));
    expect(await company.crew.send(...write, key)).toMatchObject(refused(403, 'forbidden'));

    await company.admin.patch(`/users/${rep.id}`, { role: 'crew' });
    const repeat = await rep.send(...write, key);
    expect([repeat.status, repeat.body]).toEqual([200, { id: customer.id }]);
    expect(repeat.headers.get('Produced-Version')).toBe(String(version + 1));
    expect((await rep.send('GET', write[1], undefined, key)).status).toBe(403);
    expect((await rep.send(...write, { 'Idempotency-Key': randomUUID() })).status).toBe(403);

    await company.admin.patch(`/users/${rep.id}`, { active: false });
    expect((await rep.send(...write, key)).status).toBe(401);
  });

  test('crew who are taken off a job lose it, its files and its news', async () => {
    const { dispatch, crew, otherCrew, assignedJob } = scene.company;
    const tablet = tabletFor(crew, await assignedJob());
    const { job } = await tablet.arrive().showId().send();
    await tablet.uploadAll();
    const { cursor } = await crew.get('/changes');
    await dispatch.patch(`/jobs/${job.id}`, { version: job.version, crewIds: [otherCrew.id] });

    expect((await crew.get(`/changes?since=${cursor}`)).changes).toContainEqual({
      kind: 'job',
      id: job.id,
      gone: true,
    });
    expect((await crew.send('GET', `/jobs/${job.id}`)).status).toBe(403);
    expect((await crew.send('GET', `/media/${job.media[0].id}`)).status).toBe(403);
    expect((await crew.get(`/jobs?q=${job.number}`)).items.map(({ id }) => id)).not.toContain(
      job.id,
    );
    expect((await tablet.scan().send()).job).toBeUndefined();
  });
}
