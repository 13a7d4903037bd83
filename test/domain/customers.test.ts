import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysBetween, shiftDate, toLocalNoon } from '../../domain/calendar';
import { keptAsText, withoutTextMark } from '../../domain/csvText';
import { findLayout } from '../../domain/customerImport/layout';
import { RowSorter } from '../../domain/customerImport/RowSorter';
import { customerFieldsSchema } from '../../domain/customers/customer';
import { likenessOf } from '../../domain/customers/duplicates';
import { dialable, formatPhone, phoneKey } from '../../domain/customers/phone';
import { nearSpellings } from '../../domain/customers/spelling';
import { PERIODS, weeksOf } from '../../domain/reports/periods';
import { matchesSearch, searchTerms } from '../../domain/search';

const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');

test('any one slip of the fingers is forgiven', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: letter, minLength: 4 }),
      fc.nat(),
      letter,
      (word, place, wrong) => {
        const at = place % (word.length - 1);
        const [before, here, next, rest] = [
          word.slice(0, at),
          word[at],
          word[at + 1],
          word.slice(at + 2),
        ];
        for (const slip of [next, wrong + next, wrong + here + next, next + here]) {
          const typed = before + slip + rest;
          expect([typed, ...nearSpellings(typed)]).toContain(word);
        }
      },
    ),
  );
});

test('a phone is found, and known for the same, however either was written', () => {
  const style = fc.constantFrom(
    '$1$2$3',
    '($1) $2-$3',
    '$1.$2.$3',
    '+1 $1 $2 $3',
    '1-$1-$2-$3',
    '+1$1$2$3',
    '1$1$2$3',
    '$1/$2-$3',
  );
  fc.assert(
    fc.property(fc.integer({ min: 2e9, max: 1e10 - 1 }), style, style, (number, one, other) => {
      const [phone, typed] = [one, other].map((way) =>
        String(number).replace(/(...)(...)(....)/, way),
      );
      expect(matchesSearch(searchTerms(typed), { name: 'Ann Lee', phone })).toBe(true);
      expect(phoneKey(phone)).toBe(String(number));
    }),
  );
});

test.each([
  ['Cell: (312) 555-0142 x12', '3125550142'],
  ['312-555-0142 / 773-555-0199', '3125550142'],
  ['312-555-0142 (9 to 5)', '3125550142'],
  ['+44 20 7946 0958', '+442079460958'],
])('%s is dialled as %s', (phone, dialled) => expect(dialable(phone)).toBe(dialled));

test.each([
  [{ phone: '+1 312.555.0142' }, 'phone'],
  [{ email: ' Elena@Example.com' }, 'email'],
  [{ name: 'vasquez, elena' }, 'name'],
  [{ name: 'Elena Vazquez' }, 'name'],
  [{ name: 'Elena' }, undefined],
  [{ name: 'Marco Vásquez', phone: '312' }, undefined],
])('typing %j resembles a customer by %s', (typed, likeness) => {
  const known = { name: 'Elena Vásquez', phone: '(312) 555-0142', email: 'elena@example.com' };
  expect(likenessOf({ name: '', phone: '', email: '', ...typed }, known)).toBe(likeness);
});

test('no exported text starts as a formula does, and the mark comes off again exactly', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."=+-@'\t\r 01a") }), (text) => {
      expect(keptAsText(text)).not.toMatch(/^\s*[=+\-@]|^[\t\r]/);
      expect(withoutTextMark(keptAsText(text))).toBe(text);
    }),
  );
});

test('an import accounts for every row that is not blank, and lets in only valid customers', () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', 'Ann Lee', 'Total', '312-555-0142', 'a@example.com'),
  );
  fc.assert(
    fc.property(fc.array(fc.array(cell, { maxLength: 5 })), (rows) => {
      const sorter = new RowSorter(findLayout([['Name', 'Phone', 'Email', 'Notes']]).columns);
      rows.forEach((cells, at) => sorter.take(cells, at + 2));
      const { customers, duplicates, problems, ignored } = sorter;
      expect([customers, duplicates, problems, ignored].flat()).toHaveLength(
        rows.filter((cells) => cells.join('').trim()).length,
      );
      for (const customer of customers)
        expect(customerFieldsSchema.parse(customer)).toEqual(customer);
    }),
  );
});

test('a report’s weeks cover its period once, each from a Monday', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(100), (start, length) => {
      const from = shiftDate('2024-01-01', start);
      const weeks = weeksOf({ from, to: shiftDate(from, length) });
      expect(weeks.reduce((days, week) => days + daysBetween(week.from, week.to) + 1, 0)).toBe(
        length + 1,
      );
      weeks.slice(1).forEach((week, at) => {
        expect([toLocalNoon(week.from).getDay(), daysBetween(weeks[at].to, week.from)]).toEqual([
          1, 1,
        ]);
      });
    }),
  );
  expect(PERIODS.lastMonth('2028-03-31')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(PERIODS.lastYear('2027-01-01')).toEqual({ from: '2026-01-01', to: '2026-12-31' });
  expect(weeksOf(PERIODS.twelveWeeks('2027-01-10'))).toHaveLength(12);
});

test.each([
  ['3125550142', '(312) 555-0142'],
  ['+13125550142', '(312) 555-0142'],
  ['312 555 0142', '(312) 555-0142'],
  ['1-312-555-0142', '(312) 555-0142'],
  ['312.555.0142 x7', '312.555.0142 x7'],
  ['+4930123456', '+4930123456'],
])('the phone %j is displayed as %j', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each(['Mrs. Vasquez', 'ms vasquez', 'Dr. Vasquez'])(
  'a search ignores the honorific in %j',
  (query) => {
    expect(matchesSearch(searchTerms(query), { name: 'Elena Vasquez' })).toBe(true);
  },
);
