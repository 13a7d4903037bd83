import { expect, test } from 'vitest';
import { FIRST_JOB_NUMBER } from '../../domain/accounts/company';
import { newCompany } from '../support/company';
import { tabletFor } from '../support/tablet';
import { serverOn } from './onBothStores';

const server = serverOn('postgres');
const atOnce = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

test('32 simultaneous Accepts of one estimate make one job', async () => {
  const { admin, sales, sentEstimate } = await newCompany(server);
  const { id, version } = await sentEstimate();
  const jobs = await atOnce(32, () => sales.post(`/estimates/${id}/accept`, { version }));

  expect(new Set(jobs.map((job) => job.id)).size).toBe(1);
  expect((await sales.get('/jobs')).items).toHaveLength(1);
  expect((await admin.get('/company')).nextJobNumber).toBe(FIRST_JOB_NUMBER + 1);
});

test('simultaneous Accepts of 32 estimates make 32 consecutive numbers', async () => {
  const { sales, sentEstimate } = await newCompany(server);
  const sent = await atOnce(32, () => sentEstimate());
  const jobs = await Promise.all(
    sent.map(({ id, version }) => sales.post(`/estimates/${id}/accept`, { version })),
  );
  expect(jobs.map((job) => job.number).sort()).toEqual(
    sent.map((_, index) => FIRST_JOB_NUMBER + index),
  );
});

test('of simultaneous edits on one version, exactly one wins', async () => {
  const { service, bookedJob } = await newCompany(server);
  const { id, version } = await bookedJob();
  const replies = await atOnce(16, (index) =>
    service.send('PATCH', `/jobs/${id}`, { version, notes: `${index}` }),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, ...Array(15).fill(409)]);
});

test('simultaneous scans from many tablets are all counted', async () => {
  const { crew, assignedJob } = await newCompany(server);
  const job = await assignedJob({}, { lines: [{ name: 'Box', qty: 24, cuFtEach: 3 }] });
  await Promise.all(job.items.map((item) => tabletFor(crew, job).scan([item]).send()));
  expect((await crew.get('/jobs')).items).toMatchObject([{ scannedCount: 24 }]);
});

test('a write is rolled back if its change cannot be published', async () => {
  const { id, admin } = await newCompany(server);
  const transaction = server.parts.database.transaction(async (stores) => {
    await stores.companies.update(id, { name: 'Renamed' });
    await stores.changes.publish(id, [{ kind: 'company', id: 'not a UUID' }]);
  });

  await expect(transaction).rejects.toThrow();
  expect((await admin.get('/company')).name).toBe('Prairie Van Lines');
});
