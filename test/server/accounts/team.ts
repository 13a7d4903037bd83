import { expect, test } from 'vitest';
import { refused } from '../../support/client';
import { newCompany } from '../../support/company';
import { visitorOf } from './visitor';

export function teamTests(server) {
  test('the last admin stays, even when two remove each other at once', async () => {
    const { id, admin, hire } = await newCompany(server);
    for (const change of [{ role: 'sales' }, { active: false }]) {
      expect(await admin.send('PATCH', `/users/${admin.id}`, change)).toMatchObject(
        refused(409, 'invalid_state'),
      );
    }

    const partner = await hire('admin', 'Pat Whitlock');
    await Promise.all([
      admin.send('PATCH', `/users/${partner.id}`, { active: false }),
      partner.send('PATCH', `/users/${admin.id}`, { role: 'crew' }),
    ]);
    const team = await server.stores.users.list(id);
    expect(team.filter(({ role, active }) => role === 'admin' && active)).toHaveLength(1);
  });

  test('reactivating lets someone sign in again, but revives no session', async () => {
    const { admin, crew } = await newCompany(server);
    await admin.patch(`/users/${crew.id}`, { active: false });
    expect((await visitorOf(server).signIn(crew.email)).status).toBe(401);
    await admin.patch(`/users/${crew.id}`, { active: true });
    expect((await crew.send('GET', '/jobs')).status).toBe(401);
    expect((await visitorOf(server).signIn(crew.email)).status).toBe(200);
  });

  test('the log says who changed roles and rates, newest first, and only what changed', async () => {
    const { admin, sales } = await newCompany(server);
    await admin.patch('/rates', { defaultHourlyRate: 185.5, lbsPerCuFt: 7 });
    await admin.patch('/rates', { lbsPerCuFt: 7 });
    await admin.patch(`/users/${sales.id}`, { role: 'service' });

    const { items } = await admin.get('/audit');
    expect(items.map(({ userName, event }) => [userName, event])).toEqual([
      [admin.name, { type: 'roleChanged', name: sales.name, from: 'sales', to: 'service' }],
      [
        admin.name,
        {
          type: 'ratesChanged',
          from: { defaultHourlyRate: 150 },
          to: { defaultHourlyRate: 185.5 },
        },
      ],
    ]);

    for (let rate = 1; rate <= 50; rate++) await admin.patch('/rates', { defaultHourlyRate: rate });
    const { nextCursor } = await admin.get('/audit?topic=rates');
    expect(await admin.get(`/audit?topic=rates&cursor=${nextCursor}`)).toEqual({
      items: [items[1]],
      nextCursor: null,
    });
  });

  test("a person's language follows them to the next device", async () => {
    const { crew } = await newCompany(server);
    await crew.patch('/me', { language: 'es' });
    const { user } = (await visitorOf(server).signIn(crew.email)).body;
    expect(user).toMatchObject({ name: crew.name, language: 'es' });
  });
}
