import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { bodyOf } from '../../server/files/FileStore';
import { openFileStore } from '../../server/files/openFileStore';
import { FILE_SETTINGS } from './fileSettings';

const MEDIA_DIR = mkdtempSync(join(tmpdir(), 'ladewell-media-'));
afterAll(() => rmSync(MEDIA_DIR, { recursive: true }));

const newKey = () => `${randomUUID()}/job/photo.jpg`;

describe.each(Object.entries(FILE_SETTINGS))('files on %s', async (_, settings) => {
  const files = await openFileStore({ MEDIA_DIR, ...settings });

  test.each([
    ['a large file', randomBytes(9_000_000)],
    ['one that would compress well', Buffer.from('box '.repeat(50_000))],
  ])('%s comes back byte for byte', async (_, content) => {
    const key = newKey();
    await files.put(key, bodyOf(content));
    const { stream, bytes } = await files.open(key);
    expect(bytes).toBe(content.length);
    expect((await buffer(stream)).equals(content)).toBe(true);
  });

  test('a removed file is gone, and can be removed again', async () => {
    const key = newKey();
    await files.put(key, bodyOf(Buffer.from('id')));
    await files.remove(key);
    await files.remove(key);
    expect(await files.open(key)).toBeUndefined();
  });

  test('a put that breaks off fails, and leaves the earlier file whole', async () => {
    const key = newKey();
    await files.put(key, bodyOf(Buffer.from('signed')));
    async function* breaking() {
      yield randomBytes(100_000);
      throw new Error('The signal dropped');
    }
    await expect(
      files.put(key, { stream: Readable.from(breaking()), bytes: 200_000 }),
    ).rejects.toThrow();
    expect(String(await buffer((await files.open(key)).stream))).toBe('signed');
  });
});

test('what a killed process left on the disk is cleared once it is old', async () => {
  const files = await openFileStore({ MEDIA_DIR });
  const folder = join(MEDIA_DIR, '.unfinished');
  for (const name of ['old', 'under way']) writeFileSync(join(folder, name), 'half an ID');
  utimesSync(join(folder, 'old'), 0, 0);
  await files.tidy();
  expect(readdirSync(folder)).toEqual(['under way']);
});

test('half an S3 set-up is refused, not replaced by the disk', async () => {
  const settings = {
    MEDIA_DIR,
    S3_BUCKET: 'moves',
    S3_ACCESS_KEY_ID: 'a',
    S3_SECRET_ACCESS_KEY: 'b',
  };
  await expect(openFileStore(settings)).rejects.toThrow('S3_ENDPOINT must be given');
});
