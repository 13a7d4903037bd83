import { expect, test } from 'vitest';
import { shiftDate } from '../../domain/calendar';
import { agendaOf } from '../../domain/jobs/agenda';
import { tripsOfAll } from '../../domain/schedule/trips';
import { concernsOf } from '../../domain/today/concerns';
import { DAY, jobOn } from '../support/days';

const NOON = { date: DAY, time: '12:00' };
const day = (days) => shiftDate(DAY, days);
const job = (number, status, days, fields = {}) => ({
  ...jobOn(number, { date: day(days), needsReview: false, conflicts: [], ...fields }),
  status,
});
const numbers = (trips) => trips.map((trip) => trip.job.number);
const concerns = (role, jobs, timeOff = []) =>
  Object.fromEntries(
    concernsOf(role, tripsOfAll(jobs), NOON, timeOff).map(({ kind, trips }) => [
      kind,
      numbers(trips),
    ]),
  );

const clash = { conflicts: [{ phase: 'pickup' }] };
const JOBS = [
  job(1, 'cancelled', -40, { needsReview: true, deliveryDate: day(-39) }),
  job(2, 'assigned', 0, { windowStart: '09:00', windowEnd: '11:59' }),
  job(3, 'assigned', 0, { windowStart: '09:00', windowEnd: '12:00' }),
  job(4, 'in_progress', 0, { windowStart: '07:00', windowEnd: '08:00' }),
  job(5, 'booked', -1),
  job(6, 'booked', 3),
  job(7, 'booked', 4),
  job(8, 'assigned', 20, clash),
  job(9, 'delivered', 0, clash),
  job(10, 'picked_up', -2),
  job(11, 'picked_up', -1),
  job(12, 'picked_up', -30, { deliveryDate: day(2) }),
  job(13, 'picked_up', -30, { deliveryDate: day(-3) }),
];

test('each concern starts at its boundary and not before', () => {
  expect(concerns('admin', JOBS)).toEqual({
    review: [1],
    late: [5, 2],
    conflict: [8],
    unassigned: [12, 6],
    undelivered: [13, 10],
  });
});

test("a job that has not started is raised when it falls on a crew member's day off", () => {
  const crew = { crewIds: ['p0', 'p1'] };
  const jobs = [
    job(1, 'in_progress', 0, crew),
    job(2, 'assigned', 1, crew),
    job(3, 'assigned', 2, crew),
  ];
  const timeOff = [{ userId: 'p1', from: DAY, to: day(1) }];
  expect(concerns('dispatch', jobs, timeOff)).toEqual({ dayOff: [2] });
});

test('a role is shown only what it can put right', () => {
  expect(concerns('dispatch', JOBS)).toEqual(concerns('admin', JOBS));
  expect(Object.keys(concerns('service', JOBS))).toEqual(['review', 'late', 'undelivered']);
  expect(concerns('sales', JOBS)).toEqual({});
});

test("a crew's day starts with work under way, and keeps what earlier days left open", () => {
  const trips = tripsOfAll([
    job(1, 'delivered', -1),
    job(2, 'delivered', 0),
    job(3, 'picked_up', -1),
    job(4, 'assigned', 0),
    job(5, 'in_progress', -1),
    job(6, 'picked_up', -1, { deliveryDate: day(2) }),
    job(7, 'assigned', 1),
  ]);
  const { today, upcoming } = agendaOf(trips, DAY, 'UTC');
  expect(numbers(today)).toEqual([5, 4, 3, 2]);
  expect(numbers(upcoming)).toEqual([7, 6]);
});

test("yesterday's job comes first if it was loaded today or is being unloaded", () => {
  const loadedYesterday = { pickedUpAt: `${day(-1)}T23:00:00Z` };
  const trips = tripsOfAll([
    job(1, 'assigned', 0),
    job(2, 'picked_up', -1, loadedYesterday),
    job(3, 'picked_up', -1, { pickedUpAt: `${DAY}T00:10:00Z` }),
    job(4, 'picked_up', -1, { ...loadedYesterday, deliveryArrivedAt: `${day(-1)}T23:40:00Z` }),
  ]);
  expect(numbers(agendaOf(trips, DAY, 'UTC').today)).toEqual([3, 4, 1, 2]);
});
