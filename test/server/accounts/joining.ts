import { expect, test } from 'vitest';
import { forgetExpired } from '../../../server/auth/forgetExpired';
import { clientFor, refused } from '../../support/client';
import { newCompany, PASSWORD } from '../../support/company';
import { newAddress, takeMail } from '../../support/mail';
import { letMinutesPass, OTHER_PASSWORD, visitorOf } from './visitor';

const WRONG_CODE = refused(400, 'invalid_code');
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

export function joiningTests(server) {
  const visitor = visitorOf(server);

  test('a mailed code opens an account once, and creating a company makes it the admin', async () => {
    const email = newAddress();
    const code = await visitor.signUpCode(` ${email.toUpperCase()} `);
    expect((await visitor.signIn(email)).status).toBe(401);
    expect(JSON.stringify(await server.stores.challenges.listFor(email))).not.toContain(
      `"${code}"`,
    );

    const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
    const { token, user } = (await visitor.post('verify', { email, code: spaced })).body;
    expect(user).toMatchObject({ name: 'Dana', email, companyId: null, role: null, active: true });
    expect(await visitor.post('verify', { email, code })).toMatchObject(WRONG_CODE);
    expect((await server.stores.users.findLogin(email)).passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await server.stores.sessions.listOf(user.id))).not.toContain(token);

    const dana = clientFor(server.url, token);
    expect(await dana.send('GET', '/jobs')).toMatchObject(refused(403, 'forbidden'));
    const company = await dana.post('/companies', { name: 'Acme', timeZone: 'America/Denver' });
    expect(company).toMatchObject({ name: 'Acme', lbsPerCuFt: 7 });
    expect(await dana.get('/jobs')).toEqual({ items: [], nextCursor: null });
    expect(await dana.get('/me')).toMatchObject({ companyId: company.id, role: 'admin' });
  });

  test("registering someone else's address gains nothing and blocks nothing", async () => {
    const email = newAddress();
    await visitor.signUpCode(email, 'Stranger', OTHER_PASSWORD);
    await visitor.signUpCode(email, 'Owner');
    const code = await visitor.signUpCode(email, 'Stranger', OTHER_PASSWORD);

    const mistyped = await visitor.post('verify', { email, code, password: 'pianos go first' });
    expect(mistyped.body.error.fields).toHaveProperty('password');
    const { body } = await visitor.post('verify', { email, code, password: PASSWORD });
    expect(body.user.name).toBe('Owner');
    expect((await visitor.signIn(email, OTHER_PASSWORD)).status).toBe(401);
    expect((await visitor.signIn(email)).status).toBe(200);
  });

  test('no reply tells whether an address has an account', async () => {
    const { sales } = await newCompany(server);
    const { admin } = await newCompany(server);
    const password = OTHER_PASSWORD;
    async function repliesFor(email) {
      const replies = [await admin.send('POST', '/users/invite', { email, role: 'crew' })];
      for (const step of ['login', 'verify', 'reset', 'register', 'forgot'])
        replies.push(await visitor.post(step, { name: 'Eve', email, password, code: '000000' }));
      return replies.map(({ status, body }) => ({ status, body }));
    }
    expect(await repliesFor(sales.email)).toEqual(await repliesFor(newAddress()));

    const mails = await Promise.all([1, 2, 3].map(() => takeMail(server.mail, sales.email)));
    expect(mails.map(({ subject }) => subject)).toContain('You already have a Ladewell account');
    expect((await visitor.signIn(sales.email)).status).toBe(200);
  });

  test('a code dies after five wrong tries, after half an hour, and when a newer one is sent', async () => {
    const { email } = (await newCompany(server)).sales;
    const reset = (code) => visitor.post('reset', { email, code, password: OTHER_PASSWORD });

    const guessedAt = await visitor.resetCode(email);
    await Promise.all([1, 2, 3, 4, 5].map(() => reset(otherThan(guessedAt))));
    expect(await reset(guessedAt)).toMatchObject(WRONG_CODE);

    const old = await visitor.resetCode(email);
    letMinutesPass(server, 31);
    expect(await reset(old)).toMatchObject(WRONG_CODE);

    const replaced = await visitor.resetCode(email);
    const newest = await visitor.resetCode(email);
    expect(await reset(replaced)).toMatchObject(WRONG_CODE);
    expect((await reset(newest)).status).toBe(200);
  });

  test('a short or common password is refused, and the code is not spent on it', async () => {
    const { admin } = await newCompany(server);
    const email = newAddress();
    const code = await visitor.inviteCode(admin, email);
    const join = (password) =>
      visitor.post('accept-invite', { email, code, name: 'Zoë', password });
    for (const password of [
      'eleven long',
      'Password1234!',
      '1qaz2wsx3edc',
      'qwertyuiopasdf',
      '123456789012',
      'aaaaaaaaaaaa',
      'passwordpassword',
      'football2027',
    ])
      expect((await join(password)).body.error?.fields, password).toHaveProperty('password');

    const accented = 'café au lait twice';
    expect((await join(accented.normalize('NFD'))).status).toBe(200);
    expect((await visitor.signIn(email, accented.normalize('NFC'))).status).toBe(200);
  });

  test('an invitation also gives its code in Spanish', async () => {
    const { admin } = await newCompany(server);
    const email = newAddress();
    await admin.post('/users/invite', { email, role: 'crew' });
    expect((await takeMail(server.mail, email)).text).toMatch(
      /Your code is (\d{6})[^]*su código es \1\./,
    );
  });

  test("an invitation comes in the company's name, and can be sent again or withdrawn", async () => {
    const { admin, id } = await newCompany(server);
    const [email, unwanted] = [newAddress(), newAddress()];
    await admin.post('/users/invite', { email, role: 'admin' });
    const { from, text } = await takeMail(server.mail, email);
    const link = new URL(/http\S+\/app\/join\S+/.exec(text)[0]).searchParams;
    expect([from.value[0].name, link.get('email')]).toEqual(['Prairie Van Lines', email]);

    const code = await visitor.inviteCode(admin, email, 'dispatch');
    expect(await visitor.join(email, link.get('code'))).toMatchObject(WRONG_CODE);
    // Signing up alone in the meantime must not cost them the invitation.
    await visitor.post('verify', { email, code: await visitor.signUpCode(email) });
    const { user } = (await visitor.join(email, code)).body;
    expect(user).toMatchObject({ companyId: id, role: 'dispatch' });
    expect((await visitor.signIn(email)).body.user).toEqual(user);

    const withdrawn = await visitor.inviteCode(admin, unwanted);
    const { items } = await admin.get('/invitations');
    expect(items).toMatchObject([{ email: unwanted, role: 'crew', expired: false }]);
    await admin.send('DELETE', `/invitations/${items[0].id}`);
    expect(await visitor.join(unwanted, withdrawn)).toMatchObject(WRONG_CODE);

    const late = await visitor.inviteCode(admin, unwanted);
    letMinutesPass(server, 8 * 24 * 60);
    expect((await admin.get('/invitations')).items).toMatchObject([{ expired: true }]);
    expect(await visitor.join(unwanted, late)).toMatchObject(WRONG_CODE);

    letMinutesPass(server, 29.5 * 24 * 60);
    await forgetExpired(server.parts);
    expect((await admin.get('/invitations')).items).toEqual([]);
  });

  test('an address that does not exist is shown as refused, until the invitation is withdrawn', async () => {
    const { admin } = await newCompany(server);
    const undelivered = async () => (await admin.get('/mails')).items;
    await admin.post('/users/invite', { email: 'marcus@mistyped.invalid', role: 'crew' });
    await expect.poll(undelivered, { timeout: 30_000 }).toMatchObject([{ status: 'refused' }]);

    await admin.send('DELETE', `/invitations/${(await undelivered())[0].aboutId}`);
    expect(await undelivered()).toEqual([]);
  });

  test('a mail server that is down loses nothing, the sender sees it, and the log names nobody', async () => {
    const { admin } = await newCompany(server);
    const email = newAddress();
    const undelivered = async () => (await admin.get('/mails')).items;
    const patiently = { timeout: 30_000 };

    server.mail.down = true;
    await admin.post('/users/invite', { email, role: 'crew' });
    await expect.poll(undelivered, patiently).toMatchObject([{ to: email, status: 'failing' }]);
    server.mail.down = false;

    const code = /\d{6}/.exec((await takeMail(server.mail, email)).text)[0];
    await expect.poll(undelivered, patiently).toEqual([]);
    expect((await admin.get('/invitations')).items[0].mail.status).toBe('sent');
    const { token } = (await visitor.join(email, code)).body;

    const log = server.logLines.join('');
    expect(log).toContain('will be tried again');
    for (const secret of ['@example.com', token, PASSWORD, 'Prairie'])
      expect(log).not.toContain(secret);
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
}
