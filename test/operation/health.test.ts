import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { clientFor, refused } from '../support/client';
import { newCompany } from '../support/company';
import { startServer } from '../support/startServer';
import { picture, uploadForm } from '../support/tablet';

let server, company;
beforeAll(async () => {
  server = await startServer('memory');
  company = await newCompany(server);
});
afterAll(() => server.stop());

const health = () => clientFor(server.url).get('/health');

test('a full disk is a clear error, shows in health, and the same upload later succeeds', async () => {
  const job = await company.assignedJob();
  const form = uploadForm(await picture(), { mediaId: randomUUID(), kind: 'photo' });
  const upload = () => company.crew.send('POST', `/jobs/${job.id}/media`, form);

  const full = vi
    .spyOn(server.files, 'put')
    .mockRejectedValue(Object.assign(new Error('No space'), { code: 'ENOSPC' }));
  expect(await upload()).toMatchObject(refused(507, 'storage_full'));
  expect(await health()).toMatchObject({ status: 'degraded', files: 'The disk is full.' });

  full.mockRestore();
  expect((await upload()).body).toHaveProperty('storageKey');
  expect(await health()).toEqual({
    status: 'ok',
    database: 'ok',
    files: 'ok',
    mail: 'ok',
    printer: 'ok',
  });
});

test('health shows a mail server that is down, until a mail goes again', async () => {
  server.mail.down = true;
  await company.admin.post('/users/invite', { email: 'new.hand@example.com', role: 'crew' });
  await expect
    .poll(health, { timeout: 30_000 })
    .toMatchObject({ status: 'degraded', mail: expect.stringContaining('mail server') });
  server.mail.down = false;
  await expect.poll(health, { timeout: 30_000 }).toMatchObject({ status: 'ok' });
});
