import { expect, test } from 'vitest';
import { estimateSchema } from '../../domain/estimates/estimate';
import { jobSchema } from '../../domain/jobs/job';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { onBothStores } from './onBothStores';

onBothStores('estimates', (server) => {
  test('the server works out volume, weight and total', async () => {
    const { sales, draftEstimate } = await newCompany(server);
    const estimate = await draftEstimate({
      lines: [{ name: 'Bed', qty: 2, cuFtEach: 60 }],
      total: 1,
    });
    expect(estimate).toMatchObject({ status: 'draft', totalCuFt: 120, weightLbs: 840, total: 585 });
    expect(await sales.get(`/estimates/${estimate.id}`)).toEqual(estimateSchema.parse(estimate));
  });

  test('later rates never alter an estimate', async () => {
    const { admin, sales, draftEstimate } = await newCompany(server);
    const { id } = await draftEstimate();
    await admin.patch('/rates', { lbsPerCuFt: 9, defaultHourlyRate: 300 });
    expect(await sales.patch(`/estimates/${id}`, { version: 1, hours: 5 })).toMatchObject({
      weightLbs: 1190,
      total: 720,
    });
  });

  test.each([
    ['discountPct', { discountPct: 100.01 }],
    ['hours', { hours: 0.25 }],
    ['hours', { hours: 24.5 }],
    ['moveDate', { moveDate: '2027-02-30' }],
    ['lines.0.qty', { lines: [{ name: 'Box', qty: 1000, cuFtEach: 3 }] }],
    ['lines', { lines: Array(6).fill({ name: 'Box', qty: 999, cuFtEach: 3 }) }],
    ['originAddress', { originAddress: 'Main\0Street' }],
  ])('a bad %s is refused by name', async (field, changes) => {
    const { sales, draftEstimate } = await newCompany(server);
    const { id } = await draftEstimate();
    const reply = await sales.send('PATCH', `/estimates/${id}`, { version: 1, ...changes });
    expect(reply).toMatchObject(refused(400, 'invalid_input'));
    expect(Object.keys(reply.body.error.fields)).toEqual([field]);
  });

  test('Accept books one job, with an item for each unit, and leaves the estimate read-only', async () => {
    const { admin, sales, sentEstimate } = await newCompany(server);
    const { nextJobNumber } = await admin.get('/company');
    const { id, version } = await sentEstimate();
    const job = await sales.post(`/estimates/${id}/accept`, { version });

    expect(job).toEqual(jobSchema.parse(job));
    expect(job).toMatchObject({
      status: 'booked',
      number: nextJobNumber,
      estimateId: id,
      version: 1,
    });
    expect(job.items.map((item) => item.name)).toEqual(['Bed', 'Bed', 'Sofa']);
    expect(job.items[0].label).toBe(`JOB-${job.number}-${job.items[0].id}`);
    expect(await sales.post(`/estimates/${id}/accept`, { version })).toEqual(job);

    const accepted = await sales.get(`/estimates/${id}`);
    expect(accepted).toMatchObject({ status: 'accepted', jobId: job.id });
    expect(
      await sales.send('PATCH', `/estimates/${id}`, { version: accepted.version, hours: 9 }),
    ).toMatchObject(refused(409, 'invalid_state'));
  });

  test('neither a draft nor a declined estimate can be accepted', async () => {
    const { sales, draftEstimate, sentEstimate } = await newCompany(server);
    const sent = await sentEstimate();
    const declined = await sales.post(`/estimates/${sent.id}/decline`, { version: sent.version });
    for (const { id, version } of [await draftEstimate(), declined]) {
      expect(await sales.send('POST', `/estimates/${id}/accept`, { version })).toMatchObject(
        refused(409, 'invalid_state'),
      );
    }
    expect((await sales.get('/estimates?status=declined')).items).toEqual([declined]);
  });

  test('service reads estimates but cannot change them, and dispatch sees none', async () => {
    const { service, dispatch, sentEstimate } = await newCompany(server);
    const { id, version } = await sentEstimate();
    expect((await service.get('/estimates')).items).toHaveLength(1);
    expect((await service.send('POST', `/estimates/${id}/accept`, { version })).status).toBe(403);
    expect((await dispatch.send('GET', `/estimates/${id}`)).status).toBe(403);
  });
});
