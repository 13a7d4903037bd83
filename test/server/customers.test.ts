import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { uploadForm } from '../support/tablet';
import { onBothStores } from './onBothStores';

const names = ({ items }) => items.map((customer) => customer.name);

onBothStores('customers', (server) => {
  test('search ignores case, accents and how a phone number is written', async () => {
    const { sales, addCustomer } = await newCompany(server);
    await addCustomer({ name: 'Đặng Nguyễn', phone: '312.555.0142' });
    await addCustomer({ name: "Sean O'Neil", phone: '(773) 555-0199' });
    const search = async (q) => names(await sales.get(`/customers?${new URLSearchParams({ q })}`));

    expect(await search('dang NGUYEN')).toEqual(['Đặng Nguyễn']);
    expect(await search('(312) 555-01')).toEqual(['Đặng Nguyễn']);
    expect(await search('oneil')).toEqual(["Sean O'Neil"]);
    expect(await search('%')).toEqual([]);
  });

  test('search forgives a typo, but only when nobody is called what was typed', async () => {
    const { sales, addCustomer } = await newCompany(server);
    await (await newCompany(server)).addCustomer({ name: 'Jhon Vasqeuz' });
    await addCustomer({ name: 'John Smith', phone: '3125550142', email: 'js@example.com' });
    for (const name of ['Joan Smyth', 'Elena Vásquez-Ortiz', 'Abe Johnson', '张伟'])
      await addCustomer({ name });
    const found = {
      john: ['John Smith', 'Abe Johnson'],
      'Smith, John': ['John Smith'],
      'jhon smiht': ['John Smith'],
      smth: ['Joan Smyth', 'John Smith'],
      vasqeuz: ['Elena Vásquez-Ortiz'],
      'elenna vazq': ['Elena Vásquez-Ortiz'],
      o: ['Elena Vásquez-Ortiz'],
      伟: ['张伟'],
      '+1 (312) 555-0142': ['John Smith'],
      '1-312-555': ['John Smith'],
      'JS@example': ['John Smith'],
      zachary: [],
      '-': [],
    };
    for (const [q, expected] of Object.entries(found)) {
      expect(names(await sales.get(`/customers?${new URLSearchParams({ q })}`)), q).toEqual(
        expected,
      );
    }
  });

  test('jobs and estimates are found by number, label, name or phone, the numbered job first', async () => {
    const { service, addCustomer, bookedJob } = await newCompany(server);
    const job = await bookedJob();
    await bookedJob({
      customerId: (await addCustomer({ name: 'Bo Lee', phone: '312-555-1001' })).id,
    });
    const found = {
      1001: [1001, 1002],
      '#1001': [1001],
      'Job 1002': [1002],
      [job.items[0].label]: [1001],
      vaquez: [1001],
      '312.555.1001': [1002],
      '#9999999999': [],
    };
    for (const [q, numbers] of Object.entries(found)) {
      for (const list of ['jobs', 'estimates']) {
        const { items } = await service.get(`/${list}?${new URLSearchParams({ q })}`);
        expect(
          items.map((row) => row.number ?? row.jobNumber),
          `${list} ${q}`,
        ).toEqual(numbers);
      }
    }
  });

  test.each([
    ['most', 0],
    ['a small share', 20_000],
  ])(
    'a name of 450 customers, who are %s of all, finds only their records',
    async (_, otherCount) => {
      const { service, addCustomer, bookedJob } = await newCompany(server);
      const customer = await addCustomer({ name: 'Ann Lee' });
      await server.stores.customers.addMany(
        [...Array(449).fill('Pat Lee'), ...Array(otherCount).fill('Sam Roe')].map((name) => ({
          ...customer,
          name,
          id: randomUUID(),
        })),
      );
      await bookedJob({ customerId: customer.id });
      await bookedJob({ customerId: (await addCustomer({ name: 'Sam Roe' })).id });

      for (const list of ['jobs', 'estimates']) {
        const { items } = await service.get(`/${list}?q=lee`);
        expect(
          items.map((row) => row.customerName),
          list,
        ).toEqual(['Ann Lee']);
      }
    },
  );

  test.each([30, 50, 70])(
    'a search pages through %i names that start with it, then the rest',
    async (leading) => {
      const { sales } = await newCompany(server);
      const all = Array.from({ length: 120 }, (_, n) =>
        n < leading ? `Lee ${100 + n}` : `Ann Lee ${100 + n}`,
      );
      await sales.post(
        '/customers/import',
        uploadForm(`Name,Phone\n${all.map((name) => `${name},3125550142`).join('\n')}`, {}),
      );
      const listed = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await sales.get(`/customers?q=lee&cursor=${cursor}`);
        listed.push(...names(page));
        cursor = page.nextCursor;
      }
      expect(listed).toEqual(all);
    },
  );

  test('pages hold 50 and miss nobody, even among equal names', async () => {
    const { sales, addCustomer } = await newCompany(server);
    const added = await Promise.all(
      Array.from({ length: 53 }, () => addCustomer({ name: 'Pat Lee' })),
    );
    const first = await sales.get('/customers');
    const second = await sales.get(`/customers?cursor=${first.nextCursor}`);

    expect([first.items.length, second.nextCursor]).toEqual([50, null]);
    expect(new Set([...first.items, ...second.items])).toEqual(new Set(added));
    expect(await sales.send('GET', '/customers?cursor=nonsense')).toMatchObject(
      refused(400, 'invalid_input'),
    );
  });

  test('an edit changes only its fields, and a stale one gets the newer record', async () => {
    const { sales, service, addCustomer } = await newCompany(server);
    const customer = await addCustomer({ notes: 'Has a piano' });
    const current = await service.patch(`/customers/${customer.id}`, {
      version: 1,
      phone: '312-555-0100',
    });
    expect(current).toEqual({ ...customer, phone: '312-555-0100', version: 2 });

    const stale = await sales.send('PATCH', `/customers/${customer.id}`, {
      version: 1,
      name: 'Other',
    });
    expect(stale).toMatchObject(refused(409, 'version_conflict'));
    expect(stale.body.current).toEqual(current);
  });

  test('the list counts jobs', async () => {
    const { sales, addCustomer, bookedJob } = await newCompany(server);
    const { id: customerId } = await addCustomer();
    await bookedJob({ customerId });
    await bookedJob({ customerId });
    expect((await sales.get('/customers')).items).toMatchObject([{ jobCount: 2 }]);
  });
});
