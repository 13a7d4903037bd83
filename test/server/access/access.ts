import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { EXPECTED } from './expected';
import { sampleFor, sendAs } from './requests';
import { documentedRoutes } from './scene';

/** What must not show up in any reply to a caller. */
function keptFrom(caller, scene) {
  const { company, customer, truck, job, invitee, estimateId } = scene;
  const all = ['$argon2', 'tokenHash'];
  const admins = [...all, invitee, company.admin.email];
  const selling = [...admins, estimateId];
  const theJob = [...selling, job.id, job.origin, customer.id, customer.name, customer.email];
  const everything = [...theJob, company.id, company.crew.id, truck.name];
  const kept = {
    admin: all,
    sales: admins,
    service: admins,
    dispatch: selling,
    crew: selling,
    idle: theJob,
  };
  return kept[caller] ?? everything;
}

function textOf({ body, headers }) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  const isZip = headers.get('Content-Type').includes('zip');
  return (isZip ? Buffer.concat(Object.values(unzipSync(body))) : body).toString();
}

export function accessTests(scene) {
  test('the table has a row for every route, and the document names every route served', async () => {
    const documented = Object.keys((await documentedRoutes(scene.server)).routes).sort();
    expect([...new Set(EXPECTED.map(({ route }) => route))].sort()).toEqual(documented);

    const served = scene.server.app.routes
      .filter(
        ({ method, path }) => method !== 'ALL' && !path.includes('*') && path !== '/openapi.json',
      )
      .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);
    expect([...new Set(served)].sort()).toEqual(documented);
  });

  test.each(EXPECTED)('$name', async (row) => {
    const callers = await scene.callersFor(row);
    const names = Object.keys(row.statusFor);
    const replies = {};

    const turnedAway = names.filter((name) => row.statusFor[name] >= 400);
    const request = turnedAway.length > 0 && (await sampleFor(row, scene, callers[turnedAway[0]]));
    const before = await scene.stored();
    for (const name of turnedAway) replies[name] = await sendAs(callers[name], request);
    expect.soft(await scene.stored()).toEqual(before);

    await Promise.all(
      names
        .filter((name) => !turnedAway.includes(name))
        .map(async (name) => {
          replies[name] = await sendAs(callers[name], await sampleFor(row, scene, callers[name]));
        }),
    );

    expect(Object.fromEntries(names.map((name) => [name, replies[name].status]))).toEqual(
      row.statusFor,
    );
    for (const [name, reply] of Object.entries(replies)) {
      const text = textOf(reply);
      expect(
        keptFrom(name, scene).filter((secret) => text.includes(secret)),
        name,
      ).toEqual([]);
      expect(Object.fromEntries(reply.headers)).toMatchObject({
        'cache-control': expect.stringMatching(/^(no-store|private)/),
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        'x-content-type-options': 'nosniff',
      });
    }
  });
}
