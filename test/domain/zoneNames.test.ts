import { afterEach, expect, test, vi } from 'vitest';
import { wallClock } from '../../domain/zones';

afterEach(() => vi.restoreAllMocks());

test.for([
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
])('%s reaches Intl as %s', ([deprecatedName, currentName]) => {
  const { DateTimeFormat } = Intl;
  const constructor = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (...args) {
    return new DateTimeFormat(...args);
  });

  const clock = wallClock('2027-07-01T12:05:00Z', deprecatedName);

  expect(clock).toEqual({ date: '2027-07-01', time: '08:05' });
  expect(constructor.mock.lastCall[1].timeZone).toBe(currentName);
});
