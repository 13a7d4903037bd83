import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startMailCatcher } from '../../dev/mail/mailCatcher';
import { openPostgres } from '../../server/db/postgres';
import { createLog } from '../../server/log';
import { spawnServer } from '../support/builtServer';
import { clientFor } from '../support/client';
import { newCompany } from '../support/company';
import { takeMail } from '../support/mail';
import { scratchDatabase } from '../support/scratchDatabase';
import { picture, tabletFor, uploadForm } from '../support/tablet';
import { FILE_SETTINGS } from './fileSettings';
import { startRelay } from './relay';

const folder = mkdtempSync(join(tmpdir(), 'ladewell-processes-'));
const waitUntil = (check) => vi.waitFor(check, { timeout: 40_000 });
const via = (server, person) => clientFor(server.url, person.token);
let scratch, mail, mailRelay, databaseRelay, settings, direct, company, first, second;

beforeAll(async () => {
  scratch = await scratchDatabase();
  mail = await startMailCatcher();
  mailRelay = await startRelay({ host: '127.0.0.1', port: new URL(mail.url).port });
  const { host, port } = new Client(scratch.url);
  databaseRelay = await startRelay(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const relayed = new URL(scratch.url);
  relayed.host = `127.0.0.1:${databaseRelay.port}`;
  relayed.searchParams.delete('host');

  settings = {
    DATABASE_URL: relayed.href,
    SMTP_URL: `smtp://127.0.0.1:${mailRelay.port}`,
    MEDIA_DIR: join(folder, 'media'),
    TMPDIR: folder,
    ...FILE_SETTINGS.S3,
  };
  // Both start together on an empty database.
  [first, second] = await Promise.all([spawnServer(settings), spawnServer(settings)]);
  direct = (await openPostgres(scratch.url, createLog())).database;
  company = await newCompany({ url: second.url, stores: direct.stores });
});

afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), direct.close()]);
  for (const relay of [mailRelay, databaseRelay]) relay.close();
  await Promise.all([mail.close(), scratch.drop()]);
  rmSync(folder, { recursive: true });
});

async function expectUpdatesToCross() {
  const listener = via(first, company.service);
  const { cursor } = await listener.get('/changes');
  const heard = listener.get(`/changes?since=${cursor}`);
  const { id } = await company.addCustomer();
  expect(JSON.stringify(await heard)).toContain(id);
}

/** Sends the first half of a photo to the first process, and waits until that is taking it in. */
async function halfAnUpload() {
  const job = await company.assignedJob();
  const [mediaId, bytes] = [randomUUID(), await picture()];
  await tabletFor(company.crew, job)
    .arrive()
    .record({ type: 'photo', mediaId, itemId: null })
    .send();

  const form = uploadForm(bytes, { mediaId, kind: 'photo' });
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const path = `/jobs/${job.id}/media`;
  const headers = {
    Authorization: `Bearer ${company.crew.token}`,
    'Content-Type': encoded.headers.get('Content-Type'),
  };
  const upload = request(first.url + path, { method: 'POST', headers });
  const status = once(upload, 'response').then(
    ([reply]) => reply.resume().statusCode,
    ({ code }) => code,
  );
  upload.write(body.subarray(0, 1000));
  await waitUntil(() => expect(readdirSync(folder).join()).toContain('ladewell-upload-'));
  return { job, mediaId, bytes, path, form, status, finish: () => upload.end(body.subarray(1000)) };
}

test('a change made through one process is heard through the other', expectUpdatesToCross);

test('when PostgreSQL goes away, health says so, and when it is back all works again', async () => {
  databaseRelay.mode = 'refuse';
  databaseRelay.cut();
  expect(await clientFor(first.url).send('GET', '/health')).toMatchObject({
    status: 503,
    body: { status: 'down' },
  });

  databaseRelay.mode = 'pass';
  for (const { url } of [first, second]) await waitUntil(() => clientFor(url).get('/health'));
  await expectUpdatesToCross();
  await company.admin.post('/users/invite', { email: 'after.restart@example.com', role: 'crew' });
  expect((await takeMail(mail, 'after.restart@example.com')).text).toMatch(/\d{6}/);
});

test('a task that ends while PostgreSQL is down does not crash its process, and is retried', async () => {
  mailRelay.mode = 'hold';
  const smtpConnection = mailRelay.nextConnection();
  await company.admin.post('/users/invite', { email: 'during.outage@example.com', role: 'crew' });
  await smtpConnection;

  databaseRelay.mode = 'refuse';
  databaseRelay.cut();
  mailRelay.mode = 'pass';
  mailRelay.cut();
  await waitUntil(() =>
    expect([...first.logLines, ...second.logLines].join()).toContain('A task failed'),
  );

  databaseRelay.mode = 'pass';
  expect((await takeMail(mail, 'during.outage@example.com')).text).toMatch(/\d{6}/);
  for (const { url } of [first, second]) await waitUntil(() => clientFor(url).get('/health'));
});

test('a process that is told to stop first finishes the upload under way', async () => {
  const { mediaId, bytes, status, finish } = await halfAnUpload();
  const stopped = first.stop();
  await waitUntil(() => expect(fetch(`${first.url}/health`)).rejects.toThrow());
  finish();
  expect(await status).toBeLessThan(300);
  await stopped;
  expect(await company.admin.get(`/media/${mediaId}`)).toEqual(bytes);
});

test('a process killed in mid-upload loses nothing: the file stays pending and the other takes it', async () => {
  first = await spawnServer(settings);
  const { job, mediaId, bytes, path, form, status } = await halfAnUpload();
  await first.stop('SIGKILL');
  expect(await status).toBe('ECONNRESET');
  expect(await company.admin.get(`/jobs/${job.id}`)).toMatchObject({ pendingUploads: 1 });

  await company.crew.post(path, form);
  first = await spawnServer(settings);
  expect(await via(first, company.admin).get(`/media/${mediaId}`)).toEqual(bytes);
});

test('a task whose process is killed is done by another', async () => {
  await first.stop();
  mailRelay.mode = 'hold';
  const sending = mailRelay.nextConnection();
  await company.admin.post('/users/invite', { email: 'new.hand@example.com', role: 'crew' });
  await sending;
  await second.stop('SIGKILL');

  mailRelay.mode = 'pass';
  first = await spawnServer(settings);
  expect((await takeMail(mail, 'new.hand@example.com')).text).toMatch(/\d{6}/);
});

test('each mistake in the settings is one clear line', async () => {
  await expect(
    spawnServer({ ...settings, SMTP_URL: 'mail.example.com', OPEN_SIGNUP: 'maybe' }),
  ).rejects.toThrow(/^SMTP_URL must be an address such as \S+\nOPEN_SIGNUP must be true or false$/);
  databaseRelay.mode = 'refuse';
  await expect(spawnServer(settings)).rejects.toThrow(/^Cannot use PostgreSQL at [^\n]+$/);
});
