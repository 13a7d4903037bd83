import { Client } from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createServer } from '../../../server/createServer';
import { openPostgres } from '../../../server/db/postgres';
import { listen } from '../../../server/http/listen';
import { networkOf, subnetList } from '../../../server/http/networks';
import { SessionMemory } from '../../../server/sessions/SessionMemory';
import { clientFor, refused } from '../../support/client';
import { newCompany, PASSWORD } from '../../support/company';
import { newAddress } from '../../support/mail';
import { serverOn } from '../onBothStores';
import { visitorOf } from './visitor';

// Two servers that share nothing but the database. Only the second stands behind a proxy.
const options = { publicUrl: 'http://localhost', openSignup: false };
const direct = serverOn('postgres', { options });
const proxied = {};

beforeAll(async () => {
  const server = await createServer({
    ...direct.parts,
    ...(await openPostgres(direct.databaseUrl, direct.parts.log)),
    options: { ...options, trustedProxies: subnetList(['127.0.0.1']) },
  });
  const listener = await listen(server.app, '127.0.0.1', 0);
  Object.assign(proxied, { url: listener.url, stop: () => server.stop(listener) });
});
afterAll(() => proxied.stop());

const from = (server, forwardedFor) => visitorOf(server, { 'X-Forwarded-For': forwardedFor });
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, at) => act(at)));
const howMany = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('sign-up closes with the first company, also for a founder who came second', async () => {
  const visitor = visitorOf(direct);
  const founders = await times(2, async (at) => {
    const email = newAddress();
    const { body } = await visitor.post('verify', { email, code: await visitor.signUpCode(email) });
    return clientFor([direct, proxied][at].url, body.token);
  });
  expect(await founders[0].get('/server')).toMatchObject({ signupOpen: true, empty: true });

  const company = { name: 'Acme', timeZone: 'America/Denver' };
  const replies = await times(2, (at) => founders[at].send('POST', '/companies', company));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 403]);
  expect(
    await visitor.post('register', { name: 'Late', email: newAddress(), password: PASSWORD }),
  ).toMatchObject(refused(403, 'signup_closed'));
});

test('a new role, sign-out and deactivation hold from the next request on the other server', async () => {
  const { admin, sales, service } = await newCompany(direct);
  const statusThere = async ({ token }) =>
    (await clientFor(proxied.url, token).send('GET', '/customers')).status;

  for (const [person, act, before, after] of [
    [sales, () => admin.patch(`/users/${sales.id}`, { role: 'crew' }), 200, 403],
    [sales, () => sales.post('/auth/logout'), 403, 401],
    [service, () => admin.patch(`/users/${service.id}`, { active: false }), 200, 401],
  ]) {
    expect(await statusThere(person)).toBe(before);
    await act();
    expect(await statusThere(person)).toBe(after);
  }
});

test('a process that hears no notices spares the database, yet drops a session in time', async () => {
  const { sales } = await newCompany(direct);
  const { sessions } = direct.stores;
  let lookUps = 0;
  const memory = new SessionMemory({
    stamp: sessions.stamp,
    findByToken: async () => ++lookUps && (await sessions.listOf(sales.id))[0],
  });

  for (let request = 0; request < 1_000; request++) await memory.find('token');
  expect(lookUps).toBe(1);

  await sessions.removeAllOf(sales.id);
  expect(await memory.find('token')).toBeUndefined();
});

test('wrong passwords are counted across servers, whatever address a guesser claims', async () => {
  const { sales, crew } = await newCompany(direct);
  const guesses = await times(14, (at) =>
    (at % 2 ? from(direct, `203.0.113.${at}`) : visitorOf(proxied)).signIn(
      sales.email,
      `guess ${at}`,
    ),
  );
  expect([howMany(guesses, 401), howMany(guesses, 429)]).toEqual([10, 4]);

  const locked = await visitorOf(direct).signIn(sales.email);
  expect(locked).toMatchObject(refused(429, 'rate_limited'));
  expect(Number(locked.headers.get('Retry-After'))).toBeGreaterThan(600);
  expect(
    (await from(proxied, '198.51.100.7, 127.0.0.2, 127.0.0.1').signIn(sales.email)).status,
  ).toBe(200);

  const owner = visitorOf(direct);
  const { email } = sales;
  await owner.post('reset', { email, code: await owner.resetCode(email), password: PASSWORD });
  expect((await owner.signIn(email)).status).toBe(200);

  // The same office, all at once.
  expect(howMany(await times(12, () => visitorOf(direct).signIn(crew.email)), 200)).toBe(12);
});

test('nobody can flood a mailbox, and trying leaves its owner able to ask', async () => {
  const { admin, sales } = await newCompany(direct);
  const ask = (forwardedFor) => from(proxied, forwardedFor).post('forgot', { email: sales.email });
  expect(howMany(await times(20, (at) => ask(`192.0.2.${at}, 203.0.113.9`)), 200)).toBe(5);
  expect((await ask('198.51.100.7')).status).toBe(200);

  const invitation = { email: newAddress(), role: 'crew' };
  expect(howMany(await times(7, () => admin.send('POST', '/users/invite', invitation)), 429)).toBe(
    2,
  );
});

test('the database holds no password, token or mailed code in plain text', async () => {
  const { sales } = await newCompany(direct);
  const code = await visitorOf(direct).resetCode(sales.email);
  const database = new Client(direct.databaseUrl);
  await database.connect();
  onTestFinished(() => database.end());

  const { rows } = await database.query("select database_to_xml(true, false, '')::text as dump");
  const [{ dump }] = rows;
  expect(dump).toContain(sales.email);
  expect(dump).toContain('$argon2id$');
  expect(dump).not.toContain(PASSWORD);
  expect(dump).not.toContain(sales.token);
  // The lookbehind skips the microseconds of a timestamp, which are also six digits.
  expect(dump).not.toMatch(new RegExp(`(?<![\\w.])${code}\\b`));
});

test.each([
  ['203.0.113.9', '198.51.100.7', '203.0.113.9'],
  ['::ffff:10.0.0.2', '192.0.2.1, 198.51.100.7:4711, 10.1.1.1', '198.51.100.7'],
  ['10.0.0.2', 'unknown', '10.0.0.2'],
  ['10.0.0.2', '[2001:DB8::7]:443', '2001:db8:0:0'],
  ['2001:db8:0:0:1:2:3:4', undefined, '2001:db8:0:0'],
])('a request from %s, forwarded for %s, counts against %s', (peer, forwardedFor, network) => {
  expect(networkOf(peer, forwardedFor, subnetList(['10.0.0.0/8']))).toBe(network);
});
