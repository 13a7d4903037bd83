import { Readable } from 'node:stream';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { zipOf } from '../../server/exports/zip';
import { clientFor, refused } from '../support/client';
import { newCompany } from '../support/company';
import { csvRows } from '../support/spreadsheets';
import { tabletFor, uploadForm } from '../support/tablet';
import { onBothStores } from './onBothStores';

onBothStores('exports', (server) => {
  test('a list opens in Excel as it was typed, with its filters and no live formula', async () => {
    const { admin, addCustomer, assignedJob, draftEstimate } = await newCompany(server);
    const { id: customerId } = await addCustomer({
      name: '=HYPERLINK("x")',
      phone: '+1 312 555 0142',
      notes: 'Zoë said:\n"a;=1+1"',
    });
    await assignedJob({}, { customerId, originAddress: '@home' });
    await draftEstimate();

    const file = await admin.get('/customers/export?q=0142');
    expect(file.toString()).toMatch(/^\ufeffName,Phone,Email,Notes,.*\r\n/);
    expect(csvRows(file)).toMatchObject([
      {
        Name: `'=HYPERLINK("x")`,
        Phone: "'+1 312 555 0142",
        Notes: 'Zoë said:\n"a;=1+1"',
        Jobs: '1',
      },
    ]);
    expect(csvRows(await admin.get('/estimates/export?status=draft'))).toMatchObject([
      { Customer: 'Elena Vasquez', 'Total ($)': '585', Rep: 'Priya Nair', Job: '' },
    ]);
    expect(csvRows(await admin.get('/jobs/export'))).toMatchObject([
      { Job: '1001', Origin: "'@home", Truck: 'Truck 1', Crew: 'Marcus Bell' },
    ]);
  });

  test('an address that the crew corrected replaces the booked one', async () => {
    const { admin, crew, assignedJob } = await newCompany(server);
    const job = await assignedJob();
    const correction = { type: 'form_field', field: 'dest', value: '7 Birch Rd' };
    await tabletFor(crew, job).arrive().record(correction).send();

    expect(csvRows(await admin.get('/jobs/export'))).toMatchObject([
      { Origin: job.origin, Destination: '7 Birch Rd' },
    ]);
  });

  test('a list longer than a page is exported whole', async () => {
    const { admin } = await newCompany(server);
    const phones = Array.from({ length: 600 }, (_, n) => String(3125550000 + n));
    await admin.post(
      '/customers/import',
      uploadForm(`Name,Phone\nAnn,${phones.join('\nAnn,')}`, {}),
    );
    expect(
      csvRows(await admin.get('/customers/export'))
        .map(({ Phone }) => Phone)
        .sort(),
    ).toEqual(phones);
  });

  test('the zip holds every record and file of the company, and no ID image', async () => {
    const { admin, crew, assignedJob } = await newCompany(server);
    await (await newCompany(server)).addCustomer({ name: 'A Stranger' });
    const tablet = tabletFor(crew, await assignedJob()).prepare();
    await tablet.send();
    await tablet.uploadAll();
    const job = await admin.get(`/jobs/${tablet.job.id}`);
    const [kept, lost] = job.media.filter(({ kind }) => kind === 'signature');
    await server.files.remove(lost.storageKey);

    const zip = unzipSync(await admin.get('/company/export'));
    const pathOf = ({ id }) => `files/job-1001/signature-${id}.png`;
    expect(job.media.some(({ kind, uploaded }) => kind === 'id_front' && uploaded)).toBe(true);
    expect(Object.keys(zip).filter((name) => name.startsWith('files/'))).toEqual([pathOf(kept)]);
    expect(Buffer.from(zip[pathOf(kept)])).toEqual(await admin.get(`/media/${kept.id}`));
    expect(strFromU8(zip['missing-from-storage.txt'])).toBe(pathOf(lost));
    expect(JSON.parse(strFromU8(zip['records/jobs.jsonl']))).toEqual(job);
    expect(JSON.parse(strFromU8(zip['records/company.json'])).team).toHaveLength(6);
    expect(csvRows(zip['customers.csv'])).toMatchObject([{ Name: 'Elena Vasquez' }]);
    expect(strFromU8(zip['records/log.jsonl'])).toContain('"exported"');
    expect(
      Object.values(zip)
        .map((bytes) => strFromU8(bytes))
        .join(),
    ).not.toMatch(/argon2|A Stranger/);
  });

  test('a ticket downloads the zip once, within a minute, and only for someone still an admin', async () => {
    const { admin, hire } = await newCompany(server);
    const ticketOf = (user) => user.post('/company/export/ticket');
    const download = ({ ticket }) =>
      clientFor(server.url).send('GET', `/company/export/download?ticket=${ticket}`);

    const once = await ticketOf(admin);
    expect(Object.keys(unzipSync((await download(once)).body))).toContain('jobs.csv');
    expect(await download(once)).toMatchObject(refused(401, 'unauthorized'));

    const late = await ticketOf(admin);
    server.advanceClock(61_000);
    expect(await download(late)).toMatchObject(refused(401, 'unauthorized'));

    const partner = await hire('admin', 'Lee Park');
    const revoked = await ticketOf(partner);
    await admin.patch(`/users/${partner.id}`, { role: 'sales' });
    expect(await download(revoked)).toMatchObject(refused(403, 'forbidden'));
  });
});

test('a zip breaks off when a file fails, and lets go of its file when the reader leaves', async () => {
  async function* only(stream) {
    yield { name: 'photo.jpg', stream, compress: false };
  }
  const failing = new Readable({ read: () => failing.destroy(new Error('The disk is gone')) });
  await expect(Readable.from(zipOf(only(failing))).toArray()).rejects.toThrow('The disk is gone');

  const endless = new Readable({ read: () => endless.push(Buffer.alloc(65_536)) });
  const zip = zipOf(only(endless));
  await zip.next();
  await zip.return(undefined);
  expect(endless.destroyed).toBe(true);
});
