import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { STARTING_RATES } from '../../domain/accounts/company';
import { ESTIMATE_STATUSES, priceTermsSchema } from '../../domain/estimates/estimate';
import { BLANK_ESTIMATE, termsInForce } from '../../domain/estimates/form';
import { addLine, anotherRoomLike } from '../../domain/estimates/inventory';
import { countItems, volumeOf } from '../../domain/estimates/price';
import { estimateAllows } from '../../domain/estimates/states';
import { suggestCrewSize, suggestHours, suggestTruck } from '../../domain/estimates/suggestions';

const between = (min, max) => fc.integer({ min, max });
const anyVolume = fc.nat(2_000_000).map((hundredths) => hundredths / 100);
const anyPace = fc.record({
  smallestCrew: between(1, 30),
  cuFtPerMover: between(50, 5_000),
  cuFtPerMoverHour: between(5, 500),
  travelHours: between(0, 1_200).map((hundredths) => hundredths / 100),
  truckFillPct: between(50, 100),
});

test('only a sent estimate can be answered, and an answered one allows nothing', () => {
  const allowing = (action) => ESTIMATE_STATUSES.filter((status) => estimateAllows(status, action));
  expect(['edit', 'send', 'accept', 'decline'].map(allowing)).toEqual([
    ['draft', 'sent'],
    ['draft', 'sent'],
    ['sent'],
    ['sent'],
  ]);
});

describe('suggestions', () => {
  test('can always be saved, and never shrink as the load grows', () => {
    fc.assert(
      fc.property(anyVolume, anyVolume, anyPace, (cuFt, more, pace) => {
        const crewSize = suggestCrewSize(cuFt, pace);
        const hours = suggestHours(cuFt, crewSize, pace);
        priceTermsSchema.partial().parse({ crewSize, hours });
        expect(hours % 0.5).toBe(0);
        expect(suggestCrewSize(cuFt + more, pace)).toBeGreaterThanOrEqual(crewSize);
        expect(suggestHours(cuFt + more, crewSize, pace)).toBeGreaterThanOrEqual(hours);
        expect(suggestHours(cuFt, crewSize + 1, pace)).toBeLessThanOrEqual(hours);
      }),
    );
  });

  test('round the hours up, but not an exact half hour', () => {
    expect(suggestHours(675, 3, STARTING_RATES)).toBe(5.5);
    expect(suggestHours(675.01, 3, STARTING_RATES)).toBe(6);
  });

  test('name the smallest truck in service that takes the fewest loads', () => {
    const fleet = fc.array(fc.record({ capacityCuFt: between(100, 2_000), active: fc.boolean() }));
    fc.assert(
      fc.property(between(1, 5_000), fleet, anyPace, (cuFt, trucks, pace) => {
        const takers = (loads) =>
          trucks
            .filter(
              ({ active, capacityCuFt }) =>
                active && capacityCuFt * pace.truckFillPct * loads >= cuFt * 100,
            )
            .map((truck) => truck.capacityCuFt);
        const fit = suggestTruck(cuFt, trucks, pace);
        expect(Boolean(fit)).toBe(trucks.some((truck) => truck.active));
        if (!fit) return;
        expect(takers(fit.loads - 1)).toEqual([]);
        expect(fit.truck.capacityCuFt).toBe(Math.min(...takers(fit.loads)));
      }),
    );
  });

  test('never overwrite what the rep typed', () => {
    const typed = fc.stringMatching(/^[\d.,]{1,5}$/);
    const someTerms = fc.record(
      { hourlyRate: typed, hours: typed, crewSize: typed },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(someTerms, anyVolume, anyPace, (terms, cuFtEach, pace) => {
        const form = { ...BLANK_ESTIMATE, ...terms, lines: [{ qty: 1, cuFtEach }] };
        expect(termsInForce(form, { ...STARTING_RATES, ...pace })).toMatchObject({ ...terms });
      }),
    );
  });

  test('give the hours and the rate of the crew that the rep typed', () => {
    const rates = { ...STARTING_RATES, crewRates: [{ crewSize: 4, hourlyRate: 240 }] };
    const form = { ...BLANK_ESTIMATE, lines: [{ qty: 1, cuFtEach: 800 }] };
    expect(termsInForce(form, rates)).toMatchObject({
      crewSize: '3',
      hours: '6.5',
      hourlyRate: '150.00',
    });
    expect(termsInForce({ ...form, crewSize: '4' }, rates)).toMatchObject({
      hours: '5',
      hourlyRate: '240.00',
    });
  });
});

test('adding lines keeps every item, on one line for each kind in each room', () => {
  const line = fc.record({
    name: fc.constantFrom('Sofa', 'Box'),
    room: fc.constantFrom('Kitchen', ''),
    cuFtEach: fc.constantFrom(3, 4.5),
    qty: between(1, 9),
  });
  fc.assert(
    fc.property(fc.array(line), (added) => {
      const lines = added.map((each) => ({ ...each, id: randomUUID() })).reduce(addLine, []);
      expect([countItems(lines), volumeOf(lines)]).toEqual([countItems(added), volumeOf(added)]);
      expect(lines).toHaveLength(
        new Set(added.map(({ name, room, cuFtEach }) => name + room + cuFtEach)).size,
      );
    }),
  );
});

test('another room of a kind takes the next free number', () => {
  expect(anotherRoomLike('Bedroom 2', ['Bedroom', 'Bedroom 2'])).toBe('Bedroom 3');
});
