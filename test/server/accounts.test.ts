import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { clientFor, refused } from '../support/client';
import { newCompany, PASSWORD } from '../support/company';
import { takeCode } from '../support/mail';
import { onBothStores } from './onBothStores';

const newAddress = () => `${randomUUID()}@example.com`;

onBothStores('accounts', (server) => {
  const nobody = () => clientFor(server.url);

  test('a mailed code opens an account, and creating a company makes it the admin', async () => {
    const email = newAddress();
    await nobody().post('/auth/register', {
      name: 'Dana',
      email: ` ${email.toUpperCase()} `,
      password: PASSWORD,
    });
    const code = await takeCode(server.mail, email);
    const { token, user } = await nobody().post('/auth/verify', { email, code });
    expect(user).toEqual({
      id: user.id,
      name: 'Dana',
      email,
      companyId: null,
      role: null,
      active: true,
      language: null,
    });
    expect(await nobody().send('POST', '/auth/verify', { email, code })).toMatchObject(
      refused(400, 'invalid_code'),
    );

    const dana = clientFor(server.url, token);
    expect(await dana.send('GET', '/jobs')).toMatchObject(refused(403, 'forbidden'));
    const company = await dana.post('/companies', { name: 'Acme', timeZone: 'America/Denver' });
    expect(company).toMatchObject({ name: 'Acme', lbsPerCuFt: 7 });
    expect(await dana.get('/me')).toMatchObject({ companyId: company.id, role: 'admin' });
    expect(await dana.get('/jobs')).toEqual({ items: [], nextCursor: null });
  });

  test('an invitation by mail gives the invited role', async () => {
    const { admin, id } = await newCompany(server);
    const email = newAddress();
    await admin.post('/users/invite', { email, role: 'dispatch' });
    const code = await takeCode(server.mail, email);
    const { user } = await nobody().post('/auth/accept-invite', {
      email,
      code,
      name: 'Tom',
      password: PASSWORD,
    });
    expect(user).toMatchObject({ companyId: id, role: 'dispatch' });
    expect((await nobody().post('/auth/login', { email, password: PASSWORD })).user).toEqual(user);
  });

  test('signing out, a reset and deactivation each end a session at once', async () => {
    const { admin, sales, service, crew } = await newCompany(server);
    await sales.post('/auth/logout');
    await admin.patch(`/users/${crew.id}`, { active: false });
    await nobody().post('/auth/forgot', { email: service.email });
    const code = await takeCode(server.mail, service.email);
    await nobody().post('/auth/reset', {
      email: service.email,
      code,
      password: 'blankets before straps',
    });

    for (const person of [sales, crew, service]) {
      expect(await person.send('GET', '/me')).toMatchObject(refused(401, 'unauthorized'));
    }
  });

  test('only an admin changes rates, roles and trucks, and the last admin stays', async () => {
    const { admin, sales } = await newCompany(server);
    expect(await admin.patch('/rates', { defaultHourlyRate: 185.5 })).toMatchObject({
      defaultHourlyRate: 185.5,
      lbsPerCuFt: 7,
    });
    expect((await sales.send('PATCH', '/rates', { lbsPerCuFt: 8 })).status).toBe(403);
    expect((await sales.send('PATCH', `/users/${sales.id}`, { role: 'admin' })).status).toBe(403);
    expect((await sales.send('POST', '/trucks', { name: 'Van', capacityCuFt: 400 })).status).toBe(
      403,
    );
    expect(await admin.send('PATCH', `/users/${admin.id}`, { role: 'sales' })).toMatchObject(
      refused(409, 'invalid_state'),
    );
  });
});
