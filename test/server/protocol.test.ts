import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '../../domain/limits';
import { clientFor, refused } from '../support/client';
import { newCompany } from '../support/company';
import { onBothStores } from './onBothStores';

const PAT = { name: 'Pat Lee', phone: '312-555-0100' };

onBothStores('the protocol', (server) => {
  test('a repeated Idempotency-Key applies nothing, and names the version that it produced', async () => {
    const { sales, service, addCustomer } = await newCompany(server);
    const path = `/customers/${(await addCustomer()).id}`;
    const key = { 'Idempotency-Key': randomUUID() };
    await sales.send('PATCH', path, { version: 1, notes: 'Mine' }, key);
    await service.patch(path, { version: 2, notes: 'Theirs' });

    const repeat = await sales.send('PATCH', path, { version: 1, notes: 'Mine' }, key);
    expect(repeat).toMatchObject({ status: 200, body: { notes: 'Theirs', version: 3 } });
    expect(repeat.headers.get('Produced-Version')).toBe('2');
    expect(await sales.send('POST', '/customers', PAT, key)).toMatchObject(
      refused(400, 'invalid_input'),
    );
  });

  test('a key belongs to one user, and is kept only on success', async () => {
    const { sales, service } = await newCompany(server);
    const key = { 'Idempotency-Key': 'same' };
    await sales.send('PATCH', `/customers/${randomUUID()}`, { version: 1 }, key);
    await Promise.all(
      [sales, sales, service].map((person) => person.send('POST', '/customers', PAT, key)),
    );
    expect((await sales.get('/customers')).items).toHaveLength(2);
  });

  test('a waiting poll wakes with only what the caller may read, or could', async () => {
    const { dispatch, crew, otherCrew, assignedJob, addTruck } = await newCompany(server);
    const job = await assignedJob();
    const { cursor } = await crew.get('/changes');
    const [takenOff, bystander, office] = [crew, otherCrew, dispatch].map((person) =>
      person.get(`/changes?since=${cursor}&rows=true`),
    );
    await dispatch.patch(`/jobs/${job.id}`, { version: job.version, crewIds: [] });

    const [row] = (await dispatch.get('/jobs')).items;
    expect((await takenOff).changes).toEqual([{ kind: 'job', id: job.id, gone: true }]);
    expect((await office).changes).toEqual([{ kind: 'job', id: job.id, gone: false, row }]);
    const truck = await addTruck();
    expect((await bystander).changes).toEqual([{ kind: 'truck', id: truck.id, gone: false }]);
    const { changes } = await dispatch.get('/changes?since=0');
    expect(new Set(changes.map(({ kind }) => kind))).toEqual(new Set(['job', 'truck']));
  });

  test('broken and oversized bodies get a clear refusal', async () => {
    const { sales } = await newCompany(server);
    expect(await sales.send('POST', '/customers', '{"name":')).toMatchObject(
      refused(400, 'invalid_input'),
    );
    expect(await sales.send('POST', '/customers')).toMatchObject(refused(400, 'invalid_input'));
    expect(await sales.send('GET', '/jobs/1042')).toMatchObject(refused(404, 'not_found'));
    const huge = await sales.send('POST', '/customers', {
      ...PAT,
      notes: 'x'.repeat(LIMITS.jsonBytes),
    });
    expect(huge).toMatchObject({
      status: 413,
      body: { error: { message: expect.stringContaining('4 MB') } },
    });
  });

  test.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', null],
  ])('a large job is sent to a client that accepts %s as %s', async (accepted, expected) => {
    const { dispatch, bookedJob } = await newCompany(server);
    const { id } = await bookedJob({ lines: [{ name: 'Box', qty: 50, cuFtEach: 3 }] });
    const headers = { 'Accept-Encoding': accepted };
    const reply = await dispatch.send('GET', `/jobs/${id}`, undefined, headers);
    expect(reply.headers.get('Content-Encoding')).toBe(expected);
    expect(reply.body.items).toHaveLength(50);
  });

  test('health and the OpenAPI document need no session', async () => {
    const nobody = clientFor(server.url);
    expect(await nobody.get('/health')).toMatchObject({ status: 'ok', database: 'ok' });
    const { paths } = await nobody.get('/openapi.json');
    expect(paths['/estimates/{id}/accept'].post.security).toEqual([{ session: [] }]);
    expect(await nobody.send('GET', '/jobs')).toMatchObject(refused(401, 'unauthorized'));
  });
});
