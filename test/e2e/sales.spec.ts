import { takeMail } from '../support/mail';
import { pdfText } from '../support/pdf';
import { expectAccessible } from './support/accessibility';
import { editorOn } from './support/estimateEditor';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, screenOf, SIZES } from './support/pages';

const HANNAH = { Name: 'Hannah Lindqvist', Phone: '(312) 555-0147' };

test('a two-bedroom home is quoted, e-mailed and booked in 15 taps', async ({
  server,
  company,
  openAs,
}) => {
  const address = `hannah.${company.id}@example.com`;
  await company.admin.patch('/rates', { crewRates: [{ crewSize: 3, hourlyRate: 185.55 }] });
  await company.addTruck({ name: 'Box 16', capacityCuFt: 800 });
  const page = await openAs(company.sales, 'estimates');
  const editor = editorOn(page);

  await editor.tap('New');
  await editor.addCustomer({ ...HANNAH, 'E-mail': address });
  await editor.describeMove(company.today);
  await editor.tap(/^2 bedrooms/);
  await expect(editor.price).toContainText('Suggested: 3 movers, 5.5 h');
  await expect(editor.price).toContainText('Fits Box 16');
  await expect(editor.total).toContainText('$1,020.53');
  await expectAccessible(page);

  await editor.tap('Mark sent', 'E-mail and mark sent', 'Accept', 'Accept and book');
  await expect(screenOf(page)).toContainText('Booked as job #1001');
  expect(editor.taps).toBeLessThanOrEqual(15);

  const { attachments } = await takeMail(server.mail, address);
  expect(await pdfText(attachments[0].content)).toContain('$1,020.53');
  await expect(screenOf(page)).toContainText(`E-mailed to ${address}`);
  const [{ total, jobId }] = (await company.sales.get('/estimates')).items;
  expect(total).toBe(1020.53);
  const { items } = await company.sales.get(`/jobs/${jobId}`);
  expect(items).toContainEqual(expect.objectContaining({ name: 'Bed, full', room: 'Bedroom 2' }));
});

test('with no signal, a half-typed estimate outlives a kill, and books on reconnecting', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.sales, 'estimates/new', {
    viewport: SIZES.phone,
    serviceWorkers: 'allow',
  });
  const editor = editorOn(page);
  await editor.button('Typical home').waitFor();
  await goOffline(page);

  await editor.addCustomer(HANNAH);
  // The suggestion is 2 as well, until the inventory grows.
  await editor.type({ Origin: '1846 W Rosc', 'Crew size': '2', Discount: '1,' });
  await editor.tap('Typical home', /^3 bedrooms/, 'Access notes');
  await editor.type({ 'Access at origin': 'Third floor, no elevator' });
  await editor.tap('Back', /^Hannah Lindqvist/);

  for (const restart of [() => page.reload(), () => page.goto('')]) {
    await expect(screenOf(page)).toContainText('Changes kept on this device');
    const before = await screenOf(page).ariaSnapshot();
    expect(before).toContain('Third floor, no elevator');
    await restart();
    await expect.poll(() => screenOf(page).ariaSnapshot()).toBe(before);
  }

  await page.setViewportSize(SIZES.wide);
  await editor.describeMove(company.today);
  await editor.type({ Discount: '' });
  await editor.tap('Mark sent', 'Only mark sent', 'Accept', 'Accept and book');
  await expect(screenOf(page)).toContainText('Booking pending');

  await goOnline(page);
  await expect(screenOf(page)).toContainText('Booked as job #1001');
  const { items: jobs } = await company.sales.get('/jobs');
  expect(jobs).toHaveLength(1);
  expect(await company.sales.get(`/jobs/${jobs[0].id}`)).toMatchObject({
    customerName: HANNAH.Name,
    crewSize: 2,
    originAccess: 'Third floor, no elevator',
  });
});

test('on a phone, an item search scrolls its matches into view', async ({ company, openAs }) => {
  const editor = editorOn(await openAs(company.sales, 'estimates/new', { viewport: SIZES.phone }));
  await editor.button('Typical home').waitFor();

  await editor.search.fill('fridge');
  await expect(editor.button(/^Add Mini fridge/)).toBeInViewport({ ratio: 1 });
});

for (const [timezoneId, offset] of [
  ['Pacific/Pago_Pago', '-11:00'],
  ['Pacific/Tongatapu', '+13:00'],
]) {
  test(`a date picked around midnight at UTC${offset} is the same day everywhere`, async ({
    company,
    openAs,
  }) => {
    const { id } = await company.sentEstimate();
    const page = await openAs(company.sales, `estimates/${id}`, { timezoneId });
    const editor = editorOn(page);

    for (const [time, moveDate, printed] of [
      ['00:30', '2031-06-01', 'Sun, Jun 1, 2031'],
      ['23:30', '2031-05-31', 'Sat, May 31, 2031'],
    ]) {
      await page.clock.setSystemTime(`${moveDate}T${time}${offset}`);
      await editor.date.fill(moveDate);
      await editor.tap('Save changes');
      await expect.poll(() => company.sales.get(`/estimates/${id}`)).toMatchObject({ moveDate });
      await editor.tap('More actions', /^Preview/);
      await expect(page.frameLocator('iframe').locator('body')).toContainText(printed);
      await editor.tap('Close');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }

    await editor.tap('Accept', 'Accept and book');
    await expect(screenOf(page)).toContainText('Booked as job');
    await expect(screenOf(page)).toContainText('Sat, May 31, 2031');
    expect((await company.sales.get('/jobs')).items).toMatchObject([{ date: '2031-05-31' }]);
  });
}

test("a declined estimate is quoted again from the keyboard, with the admin's new item", async ({
  company,
  openAs,
}) => {
  const { id } = await company.sentEstimate();
  const page = await openAs(company.admin, 'settings/cube-sheet');
  const editor = editorOn(page);
  await editor.tap('Add item');
  await expect(editor.field('Item name')).toBeFocused();
  await editor.type({ 'Item name': 'Concert harp', Volume: '35' });
  await page.keyboard.press('Enter');
  await editor.button(/^Concert harp/).waitFor();

  await page.goto(`estimates/${id}`);
  await editor.tap('Decline', 'Price too high', 'Mark declined', 'Duplicate');
  await editor.search.fill('harp');
  await page.keyboard.press('Enter');
  await editor.button('Name fees').press('Enter');
  await editor.button('Stairs').press('Enter');
  await expect(editor.field('Amount of fee 2')).toBeFocused();
  await page.keyboard.type('75\n');
  await editor.button('Save draft').press('Enter');

  await expect
    .poll(async () => (await company.sales.get('/estimates')).items)
    .toMatchObject([
      {
        status: 'draft',
        flatFees: 125,
        fees: [{ amount: 50 }, { name: 'Stairs', amount: 75 }],
        lines: [{}, {}, { name: 'Concert harp', room: 'Bedroom', cuFtEach: 35 }],
      },
      { id, status: 'declined', declineReason: 'Price too high' },
    ]);
});
