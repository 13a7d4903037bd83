import fc from 'fast-check';
import { expect, test } from 'vitest';
import { typedTermsSchema } from '../../domain/estimates/form';
import { problemInEnglish } from '../../domain/problems';
import { typedMoney, typedNumber, typedPercent } from '../../domain/typedNumber';
import { dollarsSchema } from '../../domain/values';

const schema = typedNumber(dollarsSchema);
const complaint = (reader, typed) =>
  problemInEnglish(reader.safeParse(typed).error.issues[0].message);

test.each([
  ['$1,250.50', 1250.5],
  ['10%', 10],
  ['10 %', 10],
  ['4.5', 4.5],
  ['  4 .5 ', 4.5],
  ['$ 1, 250', 1250],
  ['1\u00a0250', 1250],
  ['150$', 150],
  ['.5', 0.5],
  ['7.', 7],
])('%j is read as %d', (typed, meant) => {
  expect(schema.parse(typed)).toBe(meant);
});

test.each([
  ['1,5', 'Did you mean 1.5?'],
  ['0,125', 'Did you mean 0.125?'],
  ['1.250,50', 'Did you mean 1250.50?'],
  ['1 5', 'Enter a number'],
  ['1e3', 'Enter a number'],
  ['0x10', 'Enter a number'],
  ['4:30', 'Enter a number'],
  ['1.2.3', 'Enter a number'],
  ['-5', 'from 0 to'],
  ['1.005', 'two decimal places'],
  [' ', 'Fill this in'],
])('%j is answered with "%s"', (typed, answer) => {
  expect(complaint(schema, typed)).toContain(answer);
});

test('any amount is read back however it is dressed', () => {
  const gap = fc.constantFrom('', ' ', '  ', '\t');
  fc.assert(
    fc.property(
      fc.nat(100_000_000),
      fc.boolean(),
      fc.constantFrom('', '$'),
      gap,
      (cents, useGrouping, sign, space) => {
        const digits = (cents / 100).toLocaleString('en-US', { useGrouping });
        expect(schema.parse([space, sign, space, digits, space].join(''))).toBe(cents / 100);
      },
    ),
  );
});

test('a decimal comma always gets a question', () => {
  fc.assert(
    fc.property(fc.nat(9_999), fc.nat(99), (whole, part) => {
      expect(complaint(schema, `${whole},${part}`)).toContain(`Did you mean ${whole}.${part}?`);
    }),
  );
});

test('dollars are never taken for a percentage, nor a percentage for dollars', () => {
  expect(complaint(typedPercent(dollarsSchema), '$50')).toContain('not dollars');
  expect(complaint(typedMoney(dollarsSchema), '10%')).toContain('not a percentage');
});

test.each([
  ['hourlyRate', '$185/hr', 185],
  ['hourlyRate', '185 per hour ', 185],
  ['hours', '4.5 hrs', 4.5],
  ['crewSize', '3 movers', 3],
  ['lbsPerCuFt', '7lbs', 7],
])('%s accepts its own unit in %j', (field, text, expected) => {
  expect(typedTermsSchema.shape[field].parse(text)).toBe(expected);
});

test.each([
  ['flatFees', '$50/hr', 'Enter a number'],
  ['hours', '20 min', 'Enter a number'],
  ['crewSize', '3 hours', 'Enter a whole number'],
])('%s rejects another unit in %j', (field, text, expected) => {
  expect(complaint(typedTermsSchema.shape[field], text)).toContain(expected);
});
