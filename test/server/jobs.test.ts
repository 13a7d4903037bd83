import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { shiftDate } from '../../domain/calendar';
import { jobSummarySchema } from '../../domain/jobs/job';
import { notesOf } from '../../domain/jobs/notes';
import { causesOfReview } from '../../domain/jobs/reviewCase';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { tabletFor } from '../support/tablet';
import { onBothStores } from './onBothStores';

const numbers = ({ items }) => items.map((job) => job.number);
const edit = (person, { id, version }, changes) =>
  person.patch(`/jobs/${id}`, { version, ...changes });
const tryEdit = (person, { id, version }, changes) =>
  person.send('PATCH', `/jobs/${id}`, { version, ...changes });

onBothStores('jobs', (server) => {
  test('a job is assigned exactly when it has a truck and a crew member', async () => {
    const { dispatch, crew, addTruck, bookedJob } = await newCompany(server);
    let job = await edit(dispatch, await bookedJob(), { truckId: (await addTruck()).id });
    expect(job.status).toBe('booked');
    job = await edit(dispatch, job, { crewIds: [crew.id] });
    expect(job).toMatchObject({ status: 'assigned', leadId: crew.id });
    expect((await crew.get('/jobs?mine=true')).items).toEqual([jobSummarySchema.parse(job)]);

    job = await edit(dispatch, job, { truckId: null, crewIds: [] });
    expect(job).toMatchObject({ status: 'booked', leadId: null, version: 4 });
    expect(await dispatch.get(`/jobs/${job.id}`)).toEqual(job);
    expect((await crew.get('/jobs')).items).toEqual([]);
    expect((await crew.send('GET', `/jobs/${job.id}`)).status).toBe(403);
  });

  test('sales may edit a job but not assign it, and only crew and admins go on a crew', async () => {
    const { sales, dispatch, crew, bookedJob } = await newCompany(server);
    const job = await edit(sales, await bookedJob(), { notes: 'Gate code 4411' });
    expect(job.timeline.at(-1)).toMatchObject({
      userId: sales.id,
      changes: [{ field: 'notes', from: '', to: 'Gate code 4411' }],
    });
    expect((await tryEdit(sales, job, { crewIds: [crew.id] })).status).toBe(403);
    expect((await tryEdit(dispatch, job, { crewIds: [sales.id] })).status).toBe(400);
    expect(
      (await tryEdit(dispatch, job, { windowStart: '10:00', windowEnd: '09:00' })).status,
    ).toBe(400);
  });

  test('an overlap is allowed and shows on both jobs until one moves away', async () => {
    const { dispatch, crew, today, assignedJob } = await newCompany(server);
    const morning = await assignedJob();
    const midday = await assignedJob({ windowStart: '10:00', windowEnd: '14:00' });
    expect(midday.conflicts).toMatchObject([
      { kind: 'crew', id: crew.id, jobNumber: morning.number, until: '12:00' },
    ]);
    expect((await dispatch.get(`/jobs/${morning.id}`)).conflicts).toMatchObject([
      { jobId: midday.id },
    ]);

    expect((await edit(dispatch, midday, { date: shiftDate(today, 7) })).conflicts).toEqual([]);
    expect(await dispatch.get(`/jobs/${morning.id}`)).toEqual(morning);
  });

  test('the list filters by date, status, number and customer', async () => {
    const { sales, today, addCustomer, bookedJob, assignedJob } = await newCompany(server);
    const { id: customerId } = await addCustomer({ name: 'Zoë Brandt' });
    const later = await bookedJob({ moveDate: shiftDate(today, 3), customerId });
    const now = await assignedJob();
    const list = async (query) => numbers(await sales.get(`/jobs?${query}`));

    expect(await list('')).toEqual([later.number, now.number]);
    expect(await list(`from=${today}`)).toEqual([now.number, later.number]);
    expect(await list(`q=&status=&from=&to=${today}`)).toEqual([now.number]);
    expect(await list('status=booked')).toEqual([later.number]);
    expect(await list('q=zoe')).toEqual([later.number]);
    expect(await list(`q=%23${now.number}`)).toEqual([now.number]);
    expect(await list(`q=${now.items[0].label}`)).toEqual([now.number]);
  });

  test('editing the inventory keeps labels and never reuses a number', async () => {
    const { sales, bookedJob } = await newCompany(server);
    const booked = await bookedJob();
    const [bed, , sofa] = booked.items;
    let job = await edit(sales, booked, {
      removeItemIds: [sofa.id],
      putItems: [{ ...bed, name: 'King bed' }],
    });
    job = await edit(sales, job, {
      putItems: [{ id: 'ABCD2345', name: 'Lamp', room: '', cuFt: 3 }],
    });

    expect(job.items.map(({ number, name }) => [number, name])).toEqual([
      [1, 'King bed'],
      [2, 'Bed'],
      [4, 'Lamp'],
    ]);
    expect(job).toMatchObject({
      items: [{ label: bed.label }, {}, {}],
      removedItems: [{ id: sofa.id }],
      totalCuFt: 123,
    });
    expect(await sales.get(`/jobs/${job.id}`)).toEqual(job);
  });

  test('a job can be cancelled until it is picked up, and delivered only after', async () => {
    const { service, crew, bookedJob, assignedJob } = await newCompany(server);
    const close = (action, { id, version }) =>
      service.send('POST', `/jobs/${id}/${action}`, { version, reason: 'Asked' });
    const booked = await bookedJob();
    expect(await close('deliver', booked)).toMatchObject(refused(409, 'invalid_state'));
    expect((await close('cancel', booked)).body.status).toBe('cancelled');

    const { job } = await tabletFor(crew, await assignedJob())
      .prepare()
      .finish()
      .send();
    expect(await close('cancel', job)).toMatchObject(refused(409, 'invalid_state'));
    expect(await tryEdit(service, job, { dest: 'Elsewhere' })).toMatchObject(
      refused(409, 'invalid_state'),
    );
    expect((await close('deliver', job)).body.status).toBe('delivered');
  });

  test("another company's records are a 404, in paths and in bodies", async () => {
    const [ours, theirs] = [await newCompany(server), await newCompany(server)];
    const [own, foreign] = [await ours.bookedJob(), await theirs.assignedJob()];
    const replies = [
      await ours.admin.send('GET', `/jobs/${foreign.id}`),
      await tryEdit(ours.admin, foreign, { notes: 'Hello' }),
      await tryEdit(ours.admin, own, { truckId: foreign.truckId }),
      await tryEdit(ours.admin, own, { crewIds: [theirs.crew.id] }),
      await ours.admin.send('POST', '/customers', {
        id: foreign.customerId,
        name: 'X',
        phone: '312-555-0100',
      }),
      await ours.admin.send('PATCH', `/estimates/${(await ours.draftEstimate()).id}`, {
        version: 1,
        customerId: foreign.customerId,
      }),
    ];
    expect(replies.map((reply) => reply.status)).toEqual(replies.map(() => 404));
  });

  test('a dated note is kept once, on any job, and gets in the way of no edit', async () => {
    const { sales, service, crew, assignedJob } = await newCompany(server);
    const job = await assignedJob();
    const [path, note] = [`/jobs/${job.id}/notes`, { id: randomUUID(), text: ' Has a dog ' }];
    await service.post(path, note);
    await service.post(path, note);
    await sales.post(`/jobs/${job.id}/cancel`, { version: job.version });

    expect(notesOf(await sales.post(path, { text: 'May rebook in June' }))).toMatchObject([
      { userId: sales.id, text: 'May rebook in June', at: expect.any(String) },
      { userId: service.id, text: 'Has a dog' },
    ]);
    expect(await service.send('POST', path, { text: ' ' })).toMatchObject(
      refused(400, 'invalid_input'),
    );
    expect((await crew.send('POST', path, { text: 'Mine' })).status).toBe(403);
  });

  test('a review names only those changes by the office that the crew could not see', async () => {
    const { service, dispatch, crew, otherCrew, assignedJob } = await newCompany(server);
    async function causesAfter(unseen) {
      const seen = await edit(service, await assignedJob(), { origin: '1 Seen St' });
      await edit(service, await edit(dispatch, seen, unseen), { notes: 'Harmless' });
      await tabletFor(crew, seen).prepare().finish().send();
      const causes = causesOfReview(await service.get(`/jobs/${seen.id}`));
      return causes.flatMap(({ changes }) => changes.map(({ field }) => field));
    }
    expect(await causesAfter({ dest: '2 Unseen St' })).toEqual(['dest']);
    expect(await causesAfter({ crewIds: [otherCrew.id] })).toEqual(['crewIds', 'leadId']);
  });

  test('loose ends are the jobs left waiting, however long ago, and no others', async () => {
    const { service, crew, today, bookedJob, assignedJob } = await newCompany(server);
    const on = (days) => ({ moveDate: shiftDate(today, days) });
    const pickUp = async (job) => (await tabletFor(crew, job).prepare().finish().send()).job;
    const close = ({ id, version }, how) => service.post(`/jobs/${id}/${how}`, { version });

    const held = await assignedJob({}, on(-300));
    await close(held, 'cancel');
    const loose = [
      await pickUp(held),
      await bookedJob(on(-20)),
      await pickUp(await assignedJob({}, on(-9))),
      await assignedJob({}, on(30)),
      await assignedJob({}, on(30)),
    ];
    await assignedJob({}, on(40));
    await close(await bookedJob(on(-20)), 'cancel');
    await close(await pickUp(await assignedJob({}, on(-15))), 'deliver');
    await pickUp(await assignedJob({ deliveryDate: shiftDate(today, 9) }, on(-12)));
    await (await newCompany(server)).bookedJob(on(-20));

    const { jobs } = await service.get('/loose-ends');
    expect(numbers({ items: jobs }).sort()).toEqual(numbers({ items: loose }));
    expect((await crew.send('GET', '/loose-ends')).status).toBe(403);
  });

  test('an estimate unanswered for three days is a loose end for its rep and for admins', async () => {
    const { admin, sales, dispatch, hire, sentEstimate, bookedJob } = await newCompany(server);
    const otherRep = await hire('sales', 'Owen Gallagher');
    const { id, customerName, total } = await sentEstimate();
    await bookedJob();
    const waitingOn = async (person) => (await person.get('/loose-ends')).estimates;
    const HOUR = 3_600_000;
    onTestFinished(() => server.advanceClock(-72 * HOUR));

    server.advanceClock(71 * HOUR);
    const early = await waitingOn(sales);
    server.advanceClock(HOUR);
    expect(early).toEqual([]);
    expect(await waitingOn(sales)).toMatchObject([{ id, customerName, total }]);
    expect(await waitingOn(admin)).toMatchObject([{ id }]);
    expect([await waitingOn(otherRep), await waitingOn(dispatch)]).toEqual([[], []]);
  });
});
