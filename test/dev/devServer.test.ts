import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { emailOf, SAMPLE_PASSWORD } from '../../dev/sample/staff';
import { startDevServer } from '../../dev/startDevServer';
import { ESTIMATE_STATUSES } from '../../domain/estimates/estimate';
import { JOB_STATUSES } from '../../domain/jobs/states';
import { createLog } from '../../server/log';
import { freePort } from '../support/builtServer';
import { clientFor } from '../support/client';
import { scratchDatabase } from '../support/scratchDatabase';

async function startServerAsAdmin(overrides = {}) {
  const PORT = await freePort();
  // An invalid CHROMIUM_PATH skips printing the sample's PDFs, which these tests do not read.
  const settings = { HOST: '127.0.0.1', PORT, APP_PORT: 8081, CHROMIUM_PATH: 'none', ...overrides };
  const stop = await startDevServer(settings, createLog({ write: () => undefined }));
  const url = `http://127.0.0.1:${PORT}`;
  const credentials = { email: emailOf('Dana'), password: SAMPLE_PASSWORD };
  const { token } = await clientFor(url).post('/auth/login', credentials);
  return { stop, admin: clientFor(url, token) };
}

const collectStatuses = (page) => new Set(page.items.map(({ status }) => status));

describe('without DATABASE_URL', () => {
  let server;
  beforeAll(async () => {
    server = await startServerAsAdmin();
  });
  afterAll(() => server.stop());

  test('the sample company has jobs and estimates in every status', async () => {
    expect(collectStatuses(await server.admin.get('/jobs'))).toEqual(new Set(JOB_STATUSES));
    expect(collectStatuses(await server.admin.get('/estimates'))).toEqual(
      new Set(ESTIMATE_STATUSES),
    );
  });

  test('no sample job has a review, a pending upload or a conflict', async () => {
    const { items } = await server.admin.get('/jobs');
    const flaggedJobs = items.filter(
      (job) => job.needsReview || job.pendingUploads > 0 || job.conflicts.length > 0,
    );
    expect(flaggedJobs).toEqual([]);
  });

  test('sent mail appears on the inbox page', async () => {
    await server.admin.post('/users/invite', { email: 'new.hand@example.com', role: 'crew' });
    await expect
      .poll(async () => String(await server.admin.get('/inbox')), { timeout: 30_000 })
      .toContain('new.hand@example.com');
  });
});

test('a missing database is created and seeded only once', async () => {
  const database = await scratchDatabase();
  await database.drop();
  const settings = {
    DATABASE_URL: database.url,
    MEDIA_DIR: mkdtempSync(join(tmpdir(), 'ladewell-media-')),
  };
  onTestFinished(() => rmSync(settings.MEDIA_DIR, { recursive: true }));
  onTestFinished(database.drop);

  const firstServer = await startServerAsAdmin(settings);
  await firstServer.admin.post('/trucks', { name: 'Truck 6', capacityCuFt: 900 });
  await firstServer.stop();
  const secondServer = await startServerAsAdmin(settings);
  onTestFinished(secondServer.stop);
  expect((await secondServer.admin.get('/trucks')).items).toHaveLength(6);
});

test('an unreachable database gives a one-line error without the password', async () => {
  const DATABASE_URL = `postgres://mover:secret@127.0.0.1:${await freePort()}/ladewell`;
  await expect(startServerAsAdmin({ DATABASE_URL })).rejects.toThrow(
    /^Cannot use PostgreSQL at 127(?!.*secret).*$/,
  );
});
