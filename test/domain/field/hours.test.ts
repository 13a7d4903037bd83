import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeWorked, typedHoursSchema, workedHoursSchema } from '../../../domain/field/hours';
import { tabletOn } from './onSite';

const at = (hour) => new Date(Date.UTC(2027, 4, 13) + Math.round(hour * 60) * 60_000).toISOString();
const stop = (arrived, finished, ...breaks) => ({
  arrivedAt: arrived && at(arrived),
  finishedAt: finished && at(finished),
  breaks: breaks.map(([from, to]) => ({ startedAt: at(from), endedAt: to && at(to) })),
});
const move = (pickup, delivery, deliveryDate = null) => ({ pickup, delivery, deliveryDate });

test('hours run from the first arrival to now, less breaks, to the nearest quarter', () => {
  const job = move(stop(8, 11, [9.5, 9.75]), stop(12.5, null, [11.5, 12]));
  expect(timeWorked(job, at(14.1))).toEqual({
    loading: 165,
    driving: 60,
    unloading: 96,
    breaks: 45,
    total: 321,
    suggestedHours: 5.25,
  });
});

test('neither a night nor the wait for a separate trip is a drive', () => {
  expect(timeWorked(move(stop(8, 11), stop(32, 34)), at(40)).suggestedHours).toBe(5);
  expect(timeWorked(move(stop(8, 11), stop(15, 17), '2027-05-13'), at(40)).suggestedHours).toBe(5);
});

test('the clock stands still during a break, and Finish ends one left open', () => {
  expect(timeWorked(move(stop(8, null, [9, null]), stop(null, null)), at(10))).toMatchObject({
    total: 60,
    breaks: 60,
  });
  const tablet = tabletOn()
    .prepare()
    .record({ type: 'break_started', at: at(9) });
  expect(tablet.finish({ at: at(10) }).job.pickup.breaks).toEqual([
    { startedAt: at(9), endedAt: at(10) },
  ]);
});

test('whatever the clocks say, no part is negative and the suggestion can be confirmed', () => {
  const hour = fc.integer({ min: 1, max: 50_000 }).map((minutes) => minutes / 60);
  const aStop = fc
    .tuple(
      fc.option(hour),
      fc.option(hour),
      fc.array(fc.tuple(hour, fc.option(hour)), { maxLength: 3 }),
    )
    .map(([arrived, finished, breaks]) => stop(arrived, finished, ...breaks));
  fc.assert(
    fc.property(aStop, aStop, hour, (pickup, delivery, now) => {
      const worked = timeWorked(move(pickup, delivery), at(now));
      expect(Math.min(...Object.values(worked))).toBeGreaterThanOrEqual(0);
      expect(workedHoursSchema.safeParse(worked.suggestedHours).success).toBe(true);
    }),
  );
});

test.each([
  ['3.5', 3.5],
  ['3:30', 3.5],
  ['3 h 20 min', 3.33],
  ['3:75', undefined],
  ['3:5', undefined],
])('the typed hours "%s" are parsed as %s', (typed, expected) => {
  expect(typedHoursSchema.safeParse(typed).data).toBe(expected);
});
