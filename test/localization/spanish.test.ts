import { beforeAll, expect, test } from 'vitest';
import { problem, problemInEnglish, problemTexts, readProblem } from '../../domain/problems';
import { invalidInput, invalidState } from '../../server/errors';
import { createI18n } from '../../src/localization/createI18n';
import { english } from '../../src/localization/english';
import { createFormats } from '../../src/localization/formats/createFormats';
import { FOR_PRINT, languageFor } from '../../src/localization/languages';
import { loadLanguage } from '../../src/localization/loadLanguage';
import { spanish } from '../../src/localization/spanish';
import { Refused } from '../../src/services/errors';

const i18n = createI18n();
let format;

beforeAll(async () => {
  await loadLanguage(i18n, 'es');
  await i18n.changeLanguage('es');
  format = createFormats('es', i18n.t, 'America/Chicago');
});

const listPlaceholders = (text) =>
  Array.from(text.matchAll(/{{(.*?)}}/g), ([, name]) => name).sort();

/** The same tree, with each text replaced by its placeholder names. */
const mapToPlaceholders = (texts) =>
  typeof texts === 'string'
    ? listPlaceholders(texts)
    : Object.fromEntries(
        Object.entries(texts).map(([key, value]) => [key, mapToPlaceholders(value)]),
      );

test('every Spanish text has the placeholders of its English one', () => {
  expect(mapToPlaceholders(spanish)).toEqual(mapToPlaceholders(english));
});

test.each([
  [0, 'Sin trabajos'],
  [1, '1 trabajo'],
  [2, '2 trabajos'],
  [1_000_000, '1000000 trabajos'],
])('a count of %i takes a Spanish plural form', (count, expected) => {
  expect(i18n.t('customers.jobCount', { count })).toBe(expected);
});

test.each([
  ['es-MX', 'es'],
  ['es_419', 'es'],
  ['en-US', 'en'],
  ['fr-CA', 'en'],
])('a device set to %s gets the language %s', (tag, expected) => {
  expect(languageFor(tag)).toBe(expected);
});

test('numbers keep American separators', () => {
  expect([format.money(1234.5), format.cuFt(1200)]).toEqual(['$1,234.50', '1,200 pies³']);
});

test('dates have Spanish names and order', () => {
  expect(format.fullDate('2027-01-13')).toMatch(/^mié.* 13 .*ene.* 2027$/);
});

test('every problem is recognized, with its values, from the English that the server sends', () => {
  for (const [code, template] of Object.entries(problemTexts)) {
    const values = Object.fromEntries(
      listPlaceholders(template).map((name) => [name, `(${name})?`]),
    );
    expect(readProblem(problemInEnglish(problem(code, values)))).toEqual({ code, values });
  }
});

test('a refusal by the server is shown in Spanish', () => {
  const { body } = invalidState('jobCancelled', { number: '1042' });
  expect(format.failure(new Refused(body))).toBe(
    'El trabajo #1042 se canceló, así que no admite este cambio.',
  );
});

test('a field error from the server is shown in Spanish', () => {
  const { body } = invalidInput({ putItems: problem('tooManyItems', { max: 2000 }) });
  expect(format.problem(body.error.fields.putItems)).toBe(
    'Un trabajo admite 2,000 artículos como máximo.',
  );
});

test('a preset that is printed stays in English', () => {
  expect(i18n.t('estimates.fees.usual.stairs', FOR_PRINT)).toBe('Stairs');
});
