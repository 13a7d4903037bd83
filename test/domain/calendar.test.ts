import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  daysBetween,
  fromLocalDate,
  MINUTES_PER_DAY,
  shiftDate,
  toLocalNoon,
  toMinutes,
  toTime,
} from '../../domain/calendar';
import { wallClock } from '../../domain/zones';

const nthDay = (days) => new Date(Date.UTC(2015, 0, 1 + days)).toISOString().slice(0, 10);
const anyDay = fc.nat(30_000);

// Santiago's clocks change at midnight, so some of its days have no 00:30.
describe.each(['Pacific/Pago_Pago', 'Pacific/Tongatapu', 'America/Santiago'])(
  'on a device in %s',
  (zone) => {
    beforeAll(() => void vi.stubEnv('TZ', zone));
    afterAll(() => void vi.unstubAllEnvs());

    test('a day picked at 00:30 or 23:30 stays that day', () => {
      fc.assert(
        fc.property(anyDay.map(nthDay), fc.constantFrom(0, 23), (day, hour) => {
          const picked = toLocalNoon(day);
          picked.setHours(hour, 30);
          expect(fromLocalDate(picked)).toBe(day);
          expect(wallClock(picked, zone).date).toBe(day);
        }),
      );
    });

    test('days are counted by the calendar', () => {
      fc.assert(
        fc.property(anyDay, fc.integer({ min: -400, max: 400 }), (start, days) => {
          expect(shiftDate(nthDay(start), days)).toBe(nthDay(start + days));
          expect(daysBetween(nthDay(start), nthDay(start + days))).toBe(days);
        }),
      );
    });
  },
);

test('a time survives the trip through minutes, and wraps past midnight', () => {
  fc.assert(
    fc.property(
      fc.nat(3 * MINUTES_PER_DAY),
      (minutes) => toMinutes(toTime(minutes)) === minutes % MINUTES_PER_DAY,
    ),
  );
});
