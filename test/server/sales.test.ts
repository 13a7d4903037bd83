import fc from 'fast-check';
import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { takeMail } from '../support/mail';
import { pdfText } from '../support/pdf';
import { anyCharges, asNumbers, exactTotal } from '../support/prices';
import { onBothStores } from './onBothStores';

const STAIRS_AND_PIANO = [
  { name: 'Stairs', amount: 70.1 },
  { name: 'Piano <upright>', amount: 200.2 },
];

onBothStores('the sales desk', (server) => {
  test('the stored total equals exact rational arithmetic', async () => {
    const { sales, addCustomer, draftEstimate } = await newCompany(server);
    const customerId = (await addCustomer()).id;
    await fc.assert(
      fc.asyncProperty(anyCharges, async (charges) => {
        const { id } = await draftEstimate({ customerId, ...asNumbers(charges) });
        expect((await sales.get(`/estimates/${id}`)).total).toBe(Number(exactTotal(charges)));
      }),
      { numRuns: 30 },
    );
  });

  test('named fees make up the flat fees, and give way to a new bare sum', async () => {
    const { sales, draftEstimate } = await newCompany(server);
    const { id, ...named } = await draftEstimate({ flatFees: undefined, fees: STAIRS_AND_PIANO });
    expect(named).toMatchObject({ flatFees: 270.3, total: 783.27, fees: STAIRS_AND_PIANO });

    const atOdds = { version: 1, flatFees: 5, fees: STAIRS_AND_PIANO };
    expect(await sales.send('PATCH', `/estimates/${id}`, atOdds)).toMatchObject(
      refused(400, 'invalid_input'),
    );
    expect(await sales.patch(`/estimates/${id}`, { version: 1, hours: 5 })).toMatchObject({
      fees: STAIRS_AND_PIANO,
    });
    expect(await sales.patch(`/estimates/${id}`, { version: 2, flatFees: 50 })).toMatchObject({
      fees: [],
      total: 720,
    });
  });

  test('sending with an address mails the PDF, and the sender can see that it went', async () => {
    const { sales, draftEstimate } = await newCompany(server);
    const { id } = await draftEstimate({
      flatFees: 270.3,
      fees: STAIRS_AND_PIANO,
      moveDate: '2027-05-29',
    });
    const emailTo = `${id}@example.com`;
    await sales.post(`/estimates/${id}/send`, { version: 1, emailTo });

    const mail = await takeMail(server.mail, emailTo);
    expect(mail.replyTo.text).toBe(sales.email);
    expect(mail.text).toContain('$783.27');
    const text = await pdfText(mail.attachments[0].content);
    for (const fact of [
      'Non-binding',
      'Sat, May 29, 2027',
      'Piano <upright>',
      '$783.27',
      'At 7 lbs per cu ft',
    ]) {
      expect(text).toContain(fact);
    }
    await expect
      .poll(async () => (await sales.get(`/mails?aboutId=${id}`)).items)
      .toMatchObject([{ status: 'sent', to: emailTo }]);
  });

  test("the pipeline counts this month by the company's calendar", async () => {
    const company = await newCompany(server, 'Pacific/Pago_Pago');
    const { sales, draftEstimate, sentEstimate, bookedJob } = company;
    expect(await sales.get('/pipeline')).toEqual({
      openValue: 0,
      bookedThisMonth: 0,
      winRatePct: null,
    });

    await Promise.all([draftEstimate(), sentEstimate()]);
    await sales.post(`/estimates/${(await sentEstimate()).id}/decline`, { version: 2 });
    const monthStart = Date.parse(`${company.today.slice(0, 7)}-01T00:00-11:00`);
    for (const at of [monthStart - 1, monthStart]) {
      const estimate = await sales.get(`/estimates/${(await bookedJob()).estimateId}`);
      await server.stores.estimates.update({ ...estimate, answeredAt: new Date(at).toISOString() });
    }
    expect(await sales.get('/pipeline')).toEqual({
      openValue: 1170,
      bookedThisMonth: 585,
      winRatePct: 67,
    });
  });

  test("crews read the cube sheet, and an admin's change reaches no other company", async () => {
    const { admin, sales, crew } = await newCompany(server);
    const starter = await crew.get('/cube-sheet');
    const change = { version: starter.version, rooms: starter.rooms.slice(0, 1) };

    expect((await sales.send('PATCH', '/cube-sheet', change)).status).toBe(403);
    await admin.patch('/cube-sheet', change);
    expect(await admin.send('PATCH', '/cube-sheet', starter)).toMatchObject(
      refused(409, 'version_conflict'),
    );
    expect((await crew.get('/cube-sheet')).rooms).toEqual(change.rooms);
    expect(await (await newCompany(server)).crew.get('/cube-sheet')).toEqual(starter);
  });

  test('a crew size has one rate, which outlasts a change to the other rates', async () => {
    const { admin, sales } = await newCompany(server);
    const rate = { crewSize: 3, hourlyRate: 185.5 };
    const reply = await admin.send('PATCH', '/rates', { crewRates: [rate, rate] });
    expect(Object.keys(reply.body.error.fields)).toEqual(['crewRates.1.crewSize']);

    await admin.patch('/rates', { crewRates: [rate] });
    await admin.patch('/rates', { lbsPerCuFt: 8 });
    expect(await sales.get('/rates')).toMatchObject({ crewRates: [rate], lbsPerCuFt: 8 });
  });
});
