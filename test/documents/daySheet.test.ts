import { expect, test } from 'vitest';
import { daySheets } from '../../documents/daySheet';
import { tripsOf } from '../../domain/schedule/trips';
import { startingCompany } from '../../server/companies/createCompany';
import { DAY, jobOn, windowOf } from '../support/days';

test("each truck's sheet holds its own trips, with typed text kept as text", () => {
  const [pickup, delivery] = tripsOf(
    jobOn(1042, {
      ...{ customerName: 'Ann <b>Lee</b>', customerPhone: '(312) 555-0142', itemCount: 64 },
      ...{ origin: '1 Elm St', originAccess: 'Third floor', dest: '9 Oak Ave', destAccess: '' },
      ...{ notes: 'Gate code 4411', ...windowOf(480, 120), crewIds: ['Marcus', 'Luis'] },
      deliveryCrewIds: ['Rosa'],
    }),
  );
  const [, first, second] = daySheets({
    company: startingCompany({ name: 'Prairie Van Lines', timeZone: 'America/Chicago' }),
    date: DAY,
    trucks: [
      { name: 'Truck 1', trips: [pickup] },
      { name: 'Truck 2', trips: [delivery] },
    ],
    nameOf: (id) => id,
  }).split('<section');

  expect(first).toMatch(
    /Truck 1.*8:00 AM – 10:00 AM.*pickup only.*Ann &lt;b&gt;Lee.*1 Elm St.*Third floor.*Marcus \(lead\), Luis.*Gate code 4411/s,
  );
  expect(first).not.toContain('9 Oak Ave');
  expect(second).toMatch(/Truck 2.*No window.*delivery only.*9 Oak Ave.*Rosa \(lead\).*2 hours/s);
});

test('a delivery goes to the address that the crew corrected at the pickup', () => {
  const job = jobOn(1042, {
    dest: '9 Oak Ave',
    correctedDest: '7 Birch Rd',
    notes: '',
    itemCount: 1,
  });
  const html = daySheets({
    company: startingCompany({ name: 'Prairie Van Lines', timeZone: 'America/Chicago' }),
    date: DAY,
    trucks: [{ name: 'Truck 1', trips: tripsOf(job) }],
    nameOf: (id) => id,
  });

  expect(html).toMatch(/Deliver to.*7 Birch Rd/s);
  expect(html).not.toContain('9 Oak Ave');
});
