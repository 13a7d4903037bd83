import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LIMITS } from '../../domain/limits';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { picture, tabletFor, uploadForm } from '../support/tablet';
import { onBothStores } from './onBothStores';

onBothStores('media', (server) => {
  async function onSite() {
    const company = await newCompany(server);
    const job = await company.assignedJob();
    const mediaId = randomUUID();
    const upload = (bytes, fields = {}, person = company.crew) =>
      person.send(
        'POST',
        `/jobs/${job.id}/media`,
        uploadForm(bytes, { mediaId, kind: 'photo', ...fields }),
      );
    const storedKeys = () =>
      [...server.files.contents.keys()].filter((key) => key.includes(job.id));
    return { ...company, job, mediaId, upload, storedKeys };
  }

  test('a promised photo is pending until its file comes, and comes back byte for byte', async () => {
    const { crew, service, job, mediaId, upload } = await onSite();
    const itemId = job.items[0].id;
    await tabletFor(crew, job).record({ type: 'photo', mediaId, itemId }).send();
    expect((await service.get('/jobs')).items).toMatchObject([{ pendingUploads: 1 }]);

    const photo = await picture();
    expect((await upload(photo, { itemId })).body).toEqual({
      mediaId,
      storageKey: expect.any(String),
    });
    expect((await service.get('/jobs')).items).toMatchObject([
      { pendingUploads: 0, version: job.version },
    ]);
    expect((await service.get(`/jobs/${job.id}`)).items[0].photoIds).toEqual([mediaId]);
    expect(photo.equals(await service.get(`/media/${mediaId}`))).toBe(true);
    expect(await sharp(await service.get(`/media/${mediaId}?size=thumb`)).metadata()).toMatchObject(
      { width: 480, height: 360 },
    );
  });

  test('an ID opens only for admin, service and the crew on the job, and is never cached', async () => {
    const site = await onSite();
    await site.upload(await picture(), { kind: 'id_front' });
    const open = (who) => site[who].send('GET', `/media/${site.mediaId}`);
    for (const who of ['sales', 'dispatch', 'otherCrew'])
      expect((await open(who)).status).toBe(403);
    for (const who of ['admin', 'service', 'crew']) {
      const { status, headers } = await open(who);
      expect([status, headers.get('Cache-Control')]).toEqual([200, 'no-store']);
    }
  });

  test("a repeat is harmless, but a media id's kind and bytes never change", async () => {
    const { upload, otherCrew, storedKeys } = await onSite();
    const photo = await picture();
    const [first, repeat] = await Promise.all([upload(photo), upload(photo)]);
    expect(repeat.body).toEqual(first.body);
    const keys = storedKeys();

    expect(await upload(await picture('jpeg', 'navy'))).toMatchObject(
      refused(409, 'invalid_state'),
    );
    expect(await upload(photo, { kind: 'id_front' })).toMatchObject(refused(409, 'invalid_state'));
    expect((await upload(photo, {}, otherCrew)).status).toBe(403);
    expect(storedKeys()).toEqual(keys);
  });

  test('a broken or oversized file is refused and leaves nothing behind', async () => {
    const { service, job, upload, storedKeys } = await onSite();
    for (const bytes of [
      Buffer.alloc(0),
      Buffer.from('<html>Sign in to the Wi-Fi</html>'),
      (await picture()).subarray(0, 1500),
      (await picture('png')).subarray(0, 1500),
      await picture('webp'),
    ]) {
      expect(await upload(bytes)).toMatchObject(refused(400, 'invalid_file'));
    }
    expect(
      await upload(Buffer.from('%PDF-1.7 and no end'), { kind: 'document_pdf' }),
    ).toMatchObject(refused(400, 'invalid_file'));
    expect(await upload(Buffer.alloc(LIMITS.fileBytes + 1))).toMatchObject(
      refused(413, 'too_large'),
    );
    expect([storedKeys(), (await service.get(`/jobs/${job.id}`)).media]).toEqual([[], []]);
  });

  test('an upload that the file store fails is not acknowledged, and works later', async () => {
    const { service, mediaId, upload } = await onSite();
    const photo = await picture();
    server.files.failsOn = (key) => key.includes(mediaId);
    expect((await upload(photo)).status).toBe(500);
    expect((await service.send('GET', `/media/${mediaId}`)).status).toBe(404);
    server.files.failsOn = () => false;
    expect((await upload(photo)).status).toBe(201);
  });
});
