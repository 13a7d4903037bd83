import { randomUUID } from 'node:crypto';

// JSON.stringify can write neither of these, so they are put in afterwards.
const RAW = { '"<deep>"': '['.repeat(20_000) + ']'.repeat(20_000), '"<infinite>"': '1e999' };

export const asJson = (value) => JSON.stringify(value).replace(/"<\w+>"/g, (mark) => RAW[mark]);

const UNSTORABLE = ['a\u0000b', 'a\ud800b'];
const NO_SUCH_DAY = ['2027-02-30', '0000-01-01', '2027-13-01'];

/** Values that no field of a type can take. */
function wrongFor({ type, format }) {
  const byType = {
    string: [7, '<deep>', ...UNSTORABLE],
    number: ['7', 1e308, -1e308, '<infinite>'],
    integer: ['7', 0.5, 2 ** 53, -(2 ** 31) - 1],
    boolean: ['true', 1],
    array: ['a', { length: 1 }, [null], '<deep>'],
    object: ['a', '<deep>'],
  };
  const byFormat = { date: NO_SUCH_DAY, 'date-time': NO_SUCH_DAY.map((day) => `${day}T10:00:00Z`) };
  return [...(byType[[type].flat()[0]] ?? []), ...(byFormat[format] ?? [])];
}

/** Values of the right type that may or may not make sense. */
function oddFor({ type, format, minimum = 0, maximum = 2 ** 31 }, value) {
  const byType = {
    string: ['', "'; drop table jobs; -- \\%_"],
    number: [minimum, maximum],
    integer: [minimum, maximum],
    array: [[], [value ?? [], value ?? []].flat()],
    object: [{}],
  };
  const byFormat = {
    uuid: [randomUUID()],
    date: ['2000-01-01', '2099-12-31'],
    'date-time': ['1000-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999999Z'],
  };
  return byFormat[format] ?? byType[[type].flat()[0]] ?? [];
}

function resolve(schema, value, schemas) {
  if (schema.$ref) return resolve(schemas[schema.$ref.split('/').at(-1)], value, schemas);
  const choices = (schema.oneOf ?? schema.anyOf)?.map((each) => resolve(each, value, schemas));
  if (!choices) return schema;
  const named = choices.find(({ properties }) => properties?.type?.enum?.includes(value?.type));
  return named ?? choices[0];
}

/** Every documented field that a value holds or could hold, with a way to put something else there. */
export function* fieldsOf(given, value, schemas, path = 'body', put = (other) => other) {
  const schema = resolve(given, value, schemas);
  yield { path, put, wrong: wrongFor(schema), odd: oddFor(schema, value) };
  if (Array.isArray(value)) {
    // Items of one kind are checked alike, so one of each is sent, alone.
    for (const at of new Map(value.map((item, index) => [item?.type, index])).values())
      yield* fieldsOf(schema.items, value[at], schemas, `${path}.${at}`, (other) => put([other]));
  } else if (value) {
    for (const [name, inner] of Object.entries(schema.properties ?? {}))
      yield* fieldsOf(inner, value[name], schemas, `${path}.${name}`, (other) =>
        put({ ...value, [name]: other }),
      );
  }
}

export const BROKEN_BODIES = ['', '{', 'null', '{"a":1}{"b":2}', '\ufeff\u0000'];

export const BAD_TEXTS = [
  '\u0000',
  '%',
  '\\',
  '-1',
  '1e308',
  '9'.repeat(30),
  '2147483648',
  'x'.repeat(3_000),
  ...NO_SUCH_DAY,
];

const SORT_KEYS = [
  ...UNSTORABLE,
  'a',
  '2027-02-30',
  '2027-01-01',
  '2027-01-01T00:00:00.000Z',
  '0000-01-01T00:00:00.000Z',
  2 ** 31,
  1e308,
  -1,
];

export const FORGED_CURSORS = [
  '<deep>',
  ...SORT_KEYS.flatMap((key) => [[key], [key, randomUUID()], [key, 2 ** 31], [key, 'a']]),
].map((key) => Buffer.from(asJson(key).slice(0, 1_200)).toString('base64url'));
