import { beforeAll, expect, test } from 'vitest';
import { EXPECTED } from './expected';
import { sampleFor, sendAs } from './requests';
import { documentedRoutes } from './scene';
import { asJson, BAD_TEXTS, BROKEN_BODIES, fieldsOf, FORGED_CURSORS } from './spoil';

/** The route with the most fields takes about a thousand requests. */
const ROUTE_TIMEOUT_MS = 180_000;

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

/** Well-typed boundary values, which pass validation and so reach the rules and the database. */
function listBoundaryCases({ route, body }) {
  const schema = documented.routes[route].requestBody?.content['application/json']?.schema;
  return [...(schema ? fieldsOf(schema, body, documented.schemas) : [])].flatMap(
    ({ path, put, odd }) => odd.map((value) => ({ path, put, value })),
  );
}

const isClearRefusal = ({ status, body }) =>
  status >= 400 && status < 500 && Boolean(body.error?.message);

const ROWS = EXPECTED.filter(({ name }) => !/:(stale|identity|thumbnail)/.test(name));

export function badRequestTests(scene) {
  beforeAll(async () => void (documented = await documentedRoutes(scene.server)));

  async function findAllowedCaller(row) {
    const callers = await scene.callersFor(row);
    return callers[Object.keys(row.statusFor).find((name) => row.statusFor[name] < 300) ?? 'admin'];
  }

  test.each(ROWS)(
    '$name refuses bad input and stores none of it',
    async (row) => {
      const caller = await findAllowedCaller(row);
      let good = await sampleFor(row, scene, caller);
      let before = await scene.stored();
      const faults = [];

      for (const { what, request, mayPass } of spoiled(good)) {
        const reply = await sendAs(caller, request);
        const isAccepted = mayPass && reply.status < 300;
        if (!isAccepted && !isClearRefusal(reply))
          faults.push(`${reply.status} for ${what.slice(0, 120)}`);
        if (isAccepted && (good.file || good.body)) before = await scene.stored();
      }
      expect(faults).toEqual([]);
      expect(await scene.stored()).toEqual(before);

      let cases = listBoundaryCases(good);
      for (const index of cases.keys()) {
        const { path, put, value } = cases[index];
        const reply = await sendAs(caller, { ...good, body: asJson(put(value)) });
        if (reply.status < 300) {
          // An accepted write uses up the sample's ids and version.
          good = await sampleFor(row, scene, caller);
          cases = listBoundaryCases(good);
          before = await scene.stored();
        } else {
          const description = `${reply.status} for ${path}=${JSON.stringify(value)}`;
          expect(isClearRefusal(reply), description).toBe(true);
          expect(await scene.stored(), description).toEqual(before);
        }
      }
    },
    ROUTE_TIMEOUT_MS,
  );
}
