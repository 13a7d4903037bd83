import { expect, test } from 'vitest';
import { shiftDate } from '../../domain/calendar';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { tabletFor } from '../support/tablet';
import { onBothStores } from './onBothStores';

const ids = ({ items }) => items.map(({ id }) => id);
const change = (person, { id, version }, fields) =>
  person.send('PATCH', `/jobs/${id}`, { version, ...fields });
const deliveredBy = (person, job, deliveryDate) => ({
  deliveryDate,
  deliveryWindowStart: '09:00',
  deliveryWindowEnd: '10:00',
  deliveryTruckId: job.truckId,
  deliveryCrewIds: [person.id],
});

onBothStores('the schedule', (server) => {
  test("a delivery's own crew finds the job, reads it and records the delivery", async () => {
    const { dispatch, crew, otherCrew, today, assignedJob } = await newCompany(server);
    const later = shiftDate(today, 9);
    const { job: loaded } = await tabletFor(crew, await assignedJob())
      .prepare()
      .finish()
      .send();
    const { cursor } = await otherCrew.get('/changes');
    expect((await otherCrew.send('GET', `/jobs/${loaded.id}`)).status).toBe(403);

    await change(dispatch, loaded, deliveredBy(otherCrew, loaded, later));
    expect((await otherCrew.get(`/changes?since=${cursor}`)).changes).toEqual([
      { kind: 'job', id: loaded.id, gone: false },
    ]);
    expect(ids(await otherCrew.get(`/jobs?mine=true&from=${later}`))).toEqual([loaded.id]);
    expect(ids(await dispatch.get(`/schedule?from=${later}&to=${later}`))).toEqual([loaded.id]);

    const job = await otherCrew.get(`/jobs/${loaded.id}`);
    expect(job).toMatchObject({ status: 'picked_up', deliveryLeadId: otherCrew.id });
    const receipt = await tabletFor(otherCrew, job).prepareDelivery().finish().send();
    expect(receipt.job).toMatchObject({ status: 'delivered', needsReview: false });
  });

  test('a delivery counts in conflicts until it rejoins its pickup', async () => {
    const { dispatch, crew, today, assignedJob } = await newCompany(server);
    const later = shiftDate(today, 9);
    const [first, other] = [await assignedJob(), await assignedJob({}, { moveDate: later })];
    const { body: split } = await change(dispatch, first, deliveredBy(crew, first, later));
    expect(split.conflicts).toMatchObject([{ phase: 'delivery', id: crew.id, jobId: other.id }]);
    expect((await dispatch.get(`/jobs/${other.id}`)).conflicts).toMatchObject([
      { jobId: first.id, from: '09:00', until: '11:00' },
    ]);

    const { body: whole } = await change(dispatch, split, { deliveryDate: null });
    expect(whole).toMatchObject({ conflicts: [], deliveryCrewIds: [], deliveryTruckId: null });
    expect((await dispatch.get(`/jobs/${other.id}`)).conflicts).toEqual([]);
  });

  test.each([
    ['the crew', ({ crew }, job) => tabletFor(crew, job).prepareDelivery().finish().send()],
    ['the office', ({ admin }, { id, version }) => admin.post(`/jobs/${id}/deliver`, { version })],
  ])('a job that %s delivers leaves no conflict on either side', async (_, deliverJob) => {
    const company = await newCompany(server);
    const [first, other] = [await company.assignedJob(), await company.assignedJob()];
    const { job: loaded } = await tabletFor(company.crew, first).prepare().finish().send();
    expect(loaded.conflicts).toMatchObject([{ jobId: other.id }]);

    await deliverJob(company, loaded);
    expect((await company.dispatch.get(`/jobs/${first.id}`)).conflicts).toEqual([]);
    expect((await company.dispatch.get(`/jobs/${other.id}`)).conflicts).toEqual([]);
  });

  test('only dispatch plans a delivery, with its own company, and never before the pickup', async () => {
    const [{ dispatch, service, today, assignedJob }, theirs] = [
      await newCompany(server),
      await newCompany(server),
    ];
    const job = await assignedJob();
    const day = (days) => shiftDate(today, days);
    expect((await change(service, job, { deliveryDate: day(1) })).status).toBe(403);
    expect((await change(dispatch, job, { deliveryDate: day(-1) })).status).toBe(400);
    expect((await change(dispatch, job, { deliveryCrewIds: [theirs.crew.id] })).status).toBe(404);
    expect(
      (await change(dispatch, job, { deliveryTruckId: (await theirs.addTruck()).id })).status,
    ).toBe(404);
    expect((await dispatch.send('GET', `/schedule?from=${today}&to=${day(31)}`)).status).toBe(400);

    const { body: split } = await change(dispatch, job, { deliveryDate: day(2) });
    expect((await change(service, split, { date: day(5) })).body.deliveryDate).toBe(day(7));
  });

  test('two dispatchers who book one person at once both end up seeing the conflict', async () => {
    const { admin, dispatch, crew, bookedJob } = await newCompany(server);
    const [a, b] = [await bookedJob(), await bookedJob()];
    const fields = { crewIds: [crew.id], windowStart: '08:00', windowEnd: '10:00' };
    await Promise.all([change(admin, a, fields), change(dispatch, b, fields)]);
    expect((await admin.get(`/jobs/${a.id}`)).conflicts).toMatchObject([{ jobId: b.id }]);
    expect((await dispatch.get(`/jobs/${b.id}`)).conflicts).toMatchObject([{ jobId: a.id }]);
  });

  test('a retired truck comes off the trips not yet begun', async () => {
    const { admin, crew, today, assignedJob } = await newCompany(server);
    const { job: loaded } = await tabletFor(crew, await assignedJob())
      .prepare()
      .finish()
      .send();
    const { truckId } = loaded;
    const coming = await assignedJob({ truckId }, { moveDate: shiftDate(today, 40) });
    expect(ids(await admin.get(`/schedule/coming?of=${truckId}`))).toEqual([coming.id]);
    await change(admin, loaded, deliveredBy(crew, loaded, shiftDate(today, 1)));

    await admin.patch(`/trucks/${truckId}`, { active: false });
    expect(await admin.get(`/jobs/${loaded.id}`)).toMatchObject({ truckId, deliveryTruckId: null });
    const freed = await admin.get(`/jobs/${coming.id}`);
    expect(freed).toMatchObject({ status: 'booked', truckId: null, crewIds: [crew.id] });
    expect(freed.timeline.at(-1)).toMatchObject({ type: 'assigned', userId: admin.id });
  });

  test.each([{ active: false }, { role: 'sales' }])(
    '%j takes a person off their jobs',
    async (fields) => {
      const { admin, crew, otherCrew, assignedJob } = await newCompany(server);
      const alone = await assignedJob();
      const paired = await assignedJob({ crewIds: [crew.id, otherCrew.id] });
      await admin.patch(`/users/${crew.id}`, fields);
      expect(await admin.get(`/jobs/${alone.id}`)).toMatchObject({
        status: 'booked',
        conflicts: [],
      });
      expect(await admin.get(`/jobs/${paired.id}`)).toMatchObject({
        status: 'assigned',
        leadId: otherCrew.id,
        conflicts: [],
      });
    },
  );

  test('a helper has no e-mail, goes on a crew and stays crew', async () => {
    const { admin, assignedJob } = await newCompany(server);
    const helper = await admin.post('/users/helpers', { name: 'Eddie Park' });
    expect((await admin.get('/users')).items).toContainEqual({
      ...helper,
      email: null,
      signsIn: false,
    });
    expect((await assignedJob({ crewIds: [helper.id] })).status).toBe('assigned');
    expect(await admin.send('PATCH', `/users/${helper.id}`, { role: 'admin' })).toMatchObject(
      refused(409, 'invalid_state'),
    );
  });

  test('days off are added once, listed until they end, and taken back', async () => {
    const [{ dispatch, crew, today }, theirs] = [
      await newCompany(server),
      await newCompany(server),
    ];
    const days = { userId: crew.id, from: today, to: shiftDate(today, 2) };
    const added = await dispatch.post('/time-off', days);
    expect(await dispatch.post('/time-off', days)).toEqual(added);
    expect((await dispatch.get(`/time-off?from=${days.to}`)).items).toEqual([added]);
    expect(ids(await dispatch.get(`/time-off?from=${shiftDate(today, 3)}`))).toEqual([]);
    expect(
      (await dispatch.send('POST', '/time-off', { ...days, to: shiftDate(today, -1) })).status,
    ).toBe(400);

    expect((await theirs.dispatch.send('POST', '/time-off', days)).status).toBe(404);
    expect((await theirs.dispatch.send('DELETE', `/time-off/${added.id}`)).status).toBe(404);
    await dispatch.send('DELETE', `/time-off/${added.id}`);
    expect(ids(await dispatch.get(`/time-off?from=${today}`))).toEqual([]);
  });
});
