import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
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
