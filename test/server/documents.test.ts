import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { signedFact } from '../../domain/field/signing';
import { printDocuments } from '../../server/documents/printDocuments';
import { deleteOldIds } from '../../server/media/deleteOldIds';
import { chromiumPrinter } from '../../server/printer/chromiumPrinter';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { takeMail } from '../support/mail';
import { fillIn } from '../support/paperwork';
import { pdfText, pictureWidths } from '../support/pdf';
import { picture, tabletFor, uploadForm } from '../support/tablet';
import { onBothStores } from './onBothStores';

const PRINT_TIMEOUT = { timeout: 45_000 };

onBothStores('signed documents and ID images', (server) => {
  async function createScenario() {
    const company = await newCompany(server);
    const job = await company.assignedJob();
    const getJob = () => company.service.get(`/jobs/${job.id}`);
    return {
      ...{ ...company, job, getJob },
      tablet: tabletFor(company.crew, job),
      listPdfs: async () => (await getJob()).media.filter(({ kind }) => kind === 'document_pdf'),
      listMails: async () => (await company.service.get(`/mails?aboutId=${job.id}`)).items,
      runTask: () => printDocuments(server.parts, `${company.id}/${job.id}`),
      upload: (bytes, fields) =>
        company.crew.post(`/jobs/${job.id}/media`, uploadForm(bytes, fields)),
    };
  }

  test('the PDF waits for the signatures and a printer, is stored once, and is mailed once', async () => {
    const { service, job, tablet, listPdfs, listMails, runTask } = await createScenario();
    const { printer } = server.parts;
    const workingPrinter = { ...printer };
    Object.assign(printer, chromiumPrinter('no-such-browser'));
    await fillIn(tablet, 'customerEmail', `given.${job.customerEmail}`).prepare().finish().send();
    await runTask();
    await tablet.uploadAll();
    await expect.poll(() => server.logLines.join(), PRINT_TIMEOUT).toContain('printDocuments');
    expect([tablet.job.status, await listPdfs(), await listMails()]).toEqual(['picked_up', [], []]);
    expect((await service.send('GET', `/jobs/${job.id}/evidence`)).body.error.message).toMatch(
      /Chromium was not found/,
    );

    Object.assign(printer, workingPrinter);
    const { attachments } = await takeMail(server.mail, `given.${job.customerEmail}`);
    const [mail] = await listMails();
    await runTask();
    await tablet.atDelivery().arrive().send();
    const [stored, ...others] = await listPdfs();
    expect([others, await listMails()]).toMatchObject([[], [{ id: mail.id }]]);
    expect(attachments).toMatchObject([{ filename: `Bill of lading ${job.number}.pdf` }]);
    expect(attachments[0].content.equals(await service.get(`/media/${stored.id}`))).toBe(true);

    const to = `again.${job.customerEmail}`;
    await service.post(`/jobs/${job.id}/copies`, { phase: 'pickup', to });
    expect((await takeMail(server.mail, to)).attachments[0].checksum).toBe(attachments[0].checksum);
  });

  test('the PDF says what was signed, and its mail waits for the review of a later change', async () => {
    const { service, job, tablet, listPdfs, listMails, getJob } = await createScenario();
    tablet.prepare().finish();
    await service.patch(`/jobs/${job.id}`, { version: job.version, dest: '9 Changed Court' });
    await tablet.send();
    await tablet.uploadAll();
    await expect.poll(listPdfs, PRINT_TIMEOUT).toHaveLength(1);
    expect(await listMails()).toEqual([]);
    expect(
      await service.send('POST', `/jobs/${job.id}/copies`, {
        phase: 'pickup',
        to: job.customerEmail,
      }),
    ).toMatchObject(refused(409, 'invalid_state'));

    await service.post(`/jobs/${job.id}/review`, {
      version: (await getJob()).version,
      decision: 'accept',
    });
    const text = await pdfText(
      (await takeMail(server.mail, job.customerEmail)).attachments[0].content,
    );
    expect(text).toContain('1127 Hinman Ave');
    expect(text).not.toContain('Changed Court');
  });

  test('a signed text that cannot be read ends its task, and an ID is never printed as a signature', async () => {
    const unreadable = await createScenario();
    unreadable.tablet.arrive().showId().scan();
    for (const signer of ['customer', 'crew']) {
      const signature = {
        signer,
        name: 'Someone',
        mediaId: randomUUID(),
        snapshot: '{"format":99}',
      };
      unreadable.tablet.record(signedFact(unreadable.tablet.job, 'pickup', signature));
    }
    const idAsSignature = await createScenario();
    await idAsSignature.upload(await picture(), {
      kind: 'id_front',
      mediaId: idAsSignature.tablet.prepare().job.pickup.customerSigId,
    });

    for (const { tablet, runTask, listPdfs, listMails } of [unreadable, idAsSignature]) {
      await tablet.finish().send();
      await tablet.uploadAll();
      await runTask();
      expect([tablet.job.status, await listPdfs(), await listMails()]).toEqual([
        'picked_up',
        [],
        [],
      ]);
    }
  });

  test('the evidence file tells both ends of the move, for the job or one item, and holds no ID', async () => {
    const { service, job, tablet, upload } = await createScenario();
    const [bed, lost, sofa] = job.items;
    // Each picture is known in the PDF by its width.
    async function addPicture(width, kind, fact) {
      const mediaId = randomUUID();
      tablet.record({ ...fact, mediaId });
      await upload(
        await sharp(await picture())
          .resize(width)
          .toBuffer(),
        { mediaId, kind, itemId: fact.itemId ?? '' },
      );
    }
    await addPicture(101, 'photo', { type: 'photo', itemId: sofa.id });
    await addPicture(102, 'photo', { type: 'photo', itemId: bed.id });
    await addPicture(103, 'id_back', { type: 'id_image', side: 'back' });
    tablet.prepare().finish().atDelivery().arrive().scan([bed, sofa]).scratch(sofa);
    await addPicture(104, 'photo', { type: 'photo', itemId: sofa.id });
    tablet.record({ type: 'missing', itemId: lost.id, reason: 'Not on the truck' });
    await tablet.confirmHours().sign().finish().scratch(bed).send();

    const whole = await service.get(`/jobs/${job.id}/evidence`);
    const text = await pdfText(whole);
    expect(text).toMatch(
      /No\. 3: Sofa .*?New damage .*?Scanned: Marcus Bell, .*?No damage noted .*?Scanned: Marcus Bell, .*?Scratched: top/,
    );
    expect(text).toContain('Missing: Not on the truck (Marcus Bell');
    expect(text).toContain('Not in the signed document: Scratched: top');
    for (const { hash } of tablet.job.entries.filter(({ type }) => type === 'signed'))
      expect(text).toContain(`signed text: ${hash}`);
    expect(await pictureWidths(whole)).toEqual([101, 104, 102]);

    const single = await service.get(`/jobs/${job.id}/evidence?itemId=${sofa.id}`);
    expect(await pictureWidths(single)).toEqual([101, 104]);
    expect((await service.send('GET', `/jobs/${job.id}/evidence?itemId=ABCDEFGH`)).status).toBe(
      404,
    );
  });

  test('each opening of an ID is logged, its thumbnail too, and no other file’s', async () => {
    const { admin, service, sales, job, upload } = await createScenario();
    const back = await upload(await picture(), { kind: 'id_back' });
    const photo = await upload(await picture(), { kind: 'photo' });
    await sales.send('GET', `/media/${back.mediaId}`);
    await service.get(`/media/${photo.mediaId}`);
    await service.get(`/media/${back.mediaId}`);
    expect(
      (await service.send('GET', `/media/${back.mediaId}?size=thumb`)).headers.get('Cache-Control'),
    ).toBe('no-store');

    const opening = { userId: service.id, event: { jobNumber: job.number, side: 'back' } };
    const { items } = await admin.get('/audit');
    expect(items.filter(({ event }) => event.type === 'idOpened')).toMatchObject([
      opening,
      opening,
    ]);
  });

  test.each(['deliver', 'cancel'])(
    '90 days after "%s", ID images go, retakes and late ones too',
    async (ending) => {
      const { service, job, tablet, upload, getJob } = await createScenario();
      await tablet
        .arrive()
        .showId()
        .showId()
        .record({ type: 'photo', mediaId: randomUUID(), itemId: null })
        .send();
      await tablet.uploadAll();
      if (ending === 'deliver') await tablet.scan().sign().finish().send();
      const closed = await service.post(`/jobs/${job.id}/${ending}`, {
        version: tablet.job.version,
      });
      const listStoredKinds = () =>
        [...server.files.contents.keys()].flatMap(
          (key) => key.split(`${job.id}/`)[1]?.split('-')[0] ?? [],
        );
      async function runRetentionAfter(days) {
        await server.stores.jobs.update({
          ...closed,
          closedAt: subDays(closed.closedAt, days).toISOString(),
        });
        await deleteOldIds(server.parts);
      }

      await runRetentionAfter(89);
      expect(listStoredKinds().filter((kind) => kind === 'id_front')).toHaveLength(4);
      vi.spyOn(server.files, 'remove').mockRejectedValueOnce(new Error('The file store is down'));
      await expect(runRetentionAfter(91)).rejects.toThrow('The file store is down');
      await runRetentionAfter(91);
      const { idFrontId } = closed.pickup;
      expect(await service.send('GET', `/media/${idFrontId}`)).toMatchObject(
        refused(404, 'not_found'),
      );

      for (const mediaId of [idFrontId, randomUUID()]) {
        expect(await upload(await picture(), { mediaId, kind: 'id_front' })).toMatchObject({
          mediaId,
        });
      }
      expect(listStoredKinds()).toEqual(['photo', 'photo']);
      expect((await getJob()).pendingUploads).toBe(closed.pendingUploads);
    },
  );
});
