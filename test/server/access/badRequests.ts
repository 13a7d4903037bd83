import { beforeAll, expect, test } from 'vitest';
import { EXPECTED } from './expected';
import { sampleFor, sendAs } from './requests';
import { documentedRoutes } from './scene';
import { asJson, BAD_TEXTS, BROKEN_BODIES, fieldsOf, FORGED_CURSORS } from './spoil';

let documented;

/** Spoils a good request in one place at a time. `mayPass` marks those that could still be valid. */
function* spoiled(good) {
  const { parameters = [], requestBody } = documented.routes[good.route];
  const vary = (what, changes, mayPass = false) => ({
    what,
    request: { ...good, ...changes },
    mayPass,
  });

  for (const { name, in: place } of parameters) {
    for (const text of name === 'cursor' ? [...BAD_TEXTS, ...FORGED_CURSORS] : BAD_TEXTS) {
      const what = `${name}=${text}`;
      if (place === 'query') yield vary(what, { query: { ...good.query, [name]: text } }, true);
      if (name === 'cursor' && good.query.q) yield vary(what, { query: { cursor: text } }, true);
    }
    if (place === 'header') yield vary(name, { headers: { [name]: 'x'.repeat(3_000) } });
    for (const text of place === 'path' ? ['%00', '%ED%A0%80', '7'] : [])
      yield vary(`${name}=${text}`, { params: { ...good.params, [name]: text } });
  }
  if (!requestBody) return;

  for (const body of BROKEN_BODIES) yield vary(`body ${body}`, { body, file: undefined });
  for (const type of ['text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x'])
    yield vary(type, { body: '--x\r\nbroken', file: undefined, headers: { 'Content-Type': type } });

  const { 'application/json': json, 'multipart/form-data': form } = requestBody.content;
  if (form) {
    for (const file of ['', '\u0000\u0001', 'PK\u0003\u0004'])
      yield vary(`file ${file}`, { file }, true);
    for (const name of Object.keys(form.schema.properties))
      for (const text of BAD_TEXTS)
        yield vary(`${name}=${text}`, { body: { ...good.body, [name]: text } }, true);
    return;
  }

  for (const { path, put, wrong } of fieldsOf(json.schema, good.body, documented.schemas))
    for (const value of wrong)
      yield vary(`${path}=${JSON.stringify(value)}`, { body: asJson(put(value)) });
}

/** Bodies that are well typed, and so reach the rules and the database. */
function oddBodies({ route, body }) {
  const schema = documented.routes[route].requestBody?.content['application/json']?.schema;
  return [...(schema ? fieldsOf(schema, body, documented.schemas) : [])].flatMap(
    ({ path, put, odd }) =>
      odd.map((value) => ({ what: `${path}=${JSON.stringify(value)}`, body: put(value) })),
  );
}

const ROWS = EXPECTED.filter(({ name }) => !/:(stale|identity|thumbnail)/.test(name));

export function badRequestTests(scene) {
  beforeAll(async () => void (documented = await documentedRoutes(scene.server)));

  test.each(ROWS)('$name refuses bad input and stores none of it', async (row) => {
    const callers = await scene.callersFor(row);
    const who = Object.keys(row.statusFor).find((name) => row.statusFor[name] < 300) ?? 'admin';
    const faults = [];

    async function attempt({ what, request, mayPass }) {
      const { status, body } = await sendAs(callers[who], request);
      const isClearRefusal = status >= 400 && status < 500 && body.error?.message;
      if (!isClearRefusal && !(mayPass && status < 300))
        faults.push(`${status} for ${what.slice(0, 120)}`);
      return status < 300;
    }

    let good = await sampleFor(row, scene, callers[who]);
    let before = await scene.stored();
    for (const bad of spoiled(good)) {
      if ((await attempt(bad)) && good.file) before = await scene.stored();
    }
    expect(faults).toEqual([]);
    expect(await scene.stored()).toEqual(before);

    for (const at of oddBodies(good).keys()) {
      const { what, body } = oddBodies(good)[at];
      const request = { ...good, body: asJson(body) };
      if (await attempt({ what, request, mayPass: true })) {
        good = await sampleFor(row, scene, callers[who]);
        before = await scene.stored();
      } else {
        expect(await scene.stored(), what).toEqual(before);
      }
    }
    expect(faults).toEqual([]);
  });
}
