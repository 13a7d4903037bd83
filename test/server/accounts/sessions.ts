import { expect, test } from 'vitest';
import { clientFor } from '../../support/client';
import { newCompany, PASSWORD } from '../../support/company';
import { letMinutesPass, OTHER_PASSWORD, visitorOf } from './visitor';

const DAY = 24 * 60;
const IPAD =
  'Mozilla/5.0 (iPad; CPU OS 18_0 like Mac OS X) Version/18.0 Mobile/15E148 Safari/604.1';

const statusOf = async (person) => (await person.send('GET', '/jobs')).status;

export function sessionTests(server) {
  const visitor = visitorOf(server, { 'User-Agent': IPAD });
  const onTablet = async ({ email }) =>
    clientFor(server.url, (await visitor.signIn(email)).body.token);

  test('an admin signs out a lost tablet, which hears of it at once, and no other device', async () => {
    const { admin, crew } = await newCompany(server);
    const tablet = await onTablet(crew);
    const path = `/users/${crew.id}/sessions`;
    const { items } = await crew.get(path);
    expect(items).toMatchObject([{ current: true }, { current: false, device: 'Safari · iPad' }]);

    const waiting = tablet.send('GET', `/changes?since=${(await tablet.get('/changes')).cursor}`);
    await admin.send('DELETE', `${path}/${items[1].id}`);
    expect([(await waiting).status, await statusOf(tablet), await statusOf(crew)]).toEqual([
      401, 401, 200,
    ]);
    expect((await admin.get('/audit')).items[0].event).toEqual({
      type: 'signedOut',
      name: crew.name,
    });
  });

  test("nobody ends another's session by naming it as their own", async () => {
    const { admin, crew } = await newCompany(server);
    const [{ id }] = (await admin.get(`/users/${admin.id}/sessions`)).items;
    expect((await crew.send('DELETE', `/users/${crew.id}/sessions/${id}`)).status).toBe(404);
    expect(await statusOf(admin)).toBe(200);
  });

  test('a new password ends the other sessions, and a reset ends them all', async () => {
    const { sales } = await newCompany(server);
    const { email } = sales;
    const tablet = await onTablet(sales);
    const change = (currentPassword) =>
      sales.send('POST', '/me/password', { currentPassword, password: OTHER_PASSWORD });

    expect((await change('a guess')).body.error.fields).toHaveProperty('currentPassword');
    expect(await statusOf(tablet)).toBe(200);
    await change(PASSWORD);
    expect([await statusOf(sales), await statusOf(tablet)]).toEqual([200, 401]);
    expect((await visitor.signIn(email)).status).toBe(401);

    await visitor.post('reset', {
      email,
      code: await visitor.resetCode(email),
      password: PASSWORD,
    });
    expect(await statusOf(sales)).toBe(401);
    expect((await visitor.signIn(email)).status).toBe(200);
  });

  test('a session lasts 30 days from its last use', async () => {
    const { sales, crew } = await newCompany(server);
    expect(await statusOf(crew)).toBe(200);
    letMinutesPass(server, 29 * DAY);
    expect(await statusOf(sales)).toBe(200);
    letMinutesPass(server, 2 * DAY);
    expect([await statusOf(sales), await statusOf(crew)]).toEqual([200, 401]);
  });
}
