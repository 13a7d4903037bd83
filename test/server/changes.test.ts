import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { onBothStores } from './onBothStores';

onBothStores('the change feed', (server) => {
  test('a crowd of polls shares its reads, and every one hears', async () => {
    const { admin, addCustomer } = await newCompany(server);
    const { cursor } = await admin.get('/changes');
    const headers = { Authorization: `Bearer ${admin.token}` };
    const reads = vi.spyOn(server.stores.changes, 'since');
    const polls = Array.from({ length: 100 }, async () =>
      (await server.app.request(`/changes?since=${cursor}&rows=true`, { headers })).json(),
    );
    const row = await addCustomer();

    for (const feed of await Promise.all(polls)) expect(feed.changes).toMatchObject([{ row }]);
    expect(reads.mock.calls.length).toBeLessThan(20);
  });

  test('a cursor too far behind, or not this server’s, is told to start again', async () => {
    const { id, admin, addTruck } = await newCompany(server);
    const many = Array.from({ length: 501 }, () => ({ kind: 'customer', id: randomUUID() }));
    await server.parts.database.transaction((stores) => stores.changes.publish(id, many));
    const truck = await addTruck();

    const feeds = await Promise.all(
      [0, 1, 99].map((since) => admin.get(`/changes?since=${since}`)),
    );
    expect(feeds).toMatchObject([
      { cursor: 2, reset: true },
      { cursor: 2, reset: false, changes: [{ id: truck.id }] },
      { cursor: 2, reset: true },
    ]);
  });

  test('only an admin sends for someone, only if they have left, and the log says so', async () => {
    const { admin, sales, service } = await newCompany(server);
    const stranger = (await newCompany(server)).admin;
    const customer = { name: 'Omar Haddad', phone: '(312) 555-0142' };
    const sendAs = (person, path = '/customers') =>
      person.send('POST', path, customer, { 'Sent-For': sales.id });

    expect(await sendAs(admin)).toMatchObject(refused(403, 'forbidden'));
    await admin.patch(`/users/${sales.id}`, { active: false, role: 'admin' });
    expect(await sendAs(service)).toMatchObject(refused(403, 'forbidden'));
    expect(await sendAs(stranger)).toMatchObject(refused(404, 'not_found'));
    expect(await sendAs(admin, '/users/helpers')).toMatchObject(refused(403, 'forbidden'));
    expect((await sendAs(admin)).status).toBe(201);
    expect((await admin.get('/audit')).items[0]).toMatchObject({
      userId: admin.id,
      event: { type: 'sentFor', name: sales.name },
    });
  });
});
