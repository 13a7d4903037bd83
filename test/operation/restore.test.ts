import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { signatureOf } from '../../domain/field/signing';
import { sha256Hex } from '../../domain/hash';
import { readSnapshot } from '../../domain/paperwork/snapshot';
import { startBuiltServer } from '../support/builtServer';
import { clientFor } from '../support/client';
import { PASSWORD } from '../support/company';
import { scratchDatabase } from '../support/scratchDatabase';
import { backUpSignedJob } from './backup';

const BACKUP_FIXTURES = 'test/fixtures/backups';

async function restoreBackup(directory) {
  const database = await scratchDatabase();
  execFileSync('pg_restore', [
    '--no-owner',
    '--dbname',
    database.url,
    join(directory, 'ladewell.dump'),
  ]);
  const server = await startBuiltServer({}, database);
  onTestFinished(server.stop);
  cpSync(join(directory, 'media'), server.settings.MEDIA_DIR, { recursive: true });

  const email = execFileSync(
    'psql',
    ['-XAtc', "select email from users where role = 'admin'", database.url],
    { encoding: 'utf8' },
  );
  const { token } = await clientFor(server.url).post('/auth/login', { email, password: PASSWORD });
  return clientFor(server.url, token);
}

async function expectSignedJob(admin) {
  const [{ id }] = (await admin.get('/jobs?q=vasquez')).items;
  const job = await admin.get(`/jobs/${id}`);
  expect(job).toMatchObject({
    number: 1001,
    status: 'picked_up',
    scannedCount: 3,
    pendingUploads: 0,
    needsReview: false,
  });
  expect(job.items[0].condition.exceptions).toEqual([{ damage: ['SC'], locations: ['top'] }]);

  const { snapshot, hash, mediaId } = signatureOf(job, 'pickup', 'customer');
  expect(sha256Hex(snapshot)).toBe(hash);
  expect(readSnapshot(snapshot)).toMatchObject({ jobNumber: 1001 });
  expect(await sharp(await admin.get(`/media/${mediaId}`)).metadata()).toMatchObject({
    format: 'png',
  });
  const pdf = await admin.get(`/media/${job.media.find(({ kind }) => kind === 'document_pdf').id}`);
  expect(String(pdf)).toMatch(/^%PDF/);

  expect(await admin.post(`/jobs/${id}/deliver`, { version: job.version })).toMatchObject({
    status: 'delivered',
  });
}

test('a backup restores onto a new server, where the signed job opens', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'ladewell-backup-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  await backUpSignedJob(directory);
  await expectSignedJob(await restoreBackup(directory));
});

test.each(readdirSync(BACKUP_FIXTURES))('a backup from version %s still opens', async (version) => {
  await expectSignedJob(await restoreBackup(join(BACKUP_FIXTURES, version)));
});
