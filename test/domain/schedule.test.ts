import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shiftDate, weekOf } from '../../domain/calendar';
import { scheduleProblems, withFields } from '../../domain/jobs/edit';
import { summarizeRoute } from '../../domain/jobs/routeSummary';
import { dayTotals } from '../../domain/schedule/dayTotals';
import { droppedStart, outcomeOf } from '../../domain/schedule/drop';
import { planDay } from '../../domain/schedule/plan/planDay';
import { rankCrewCandidates, withSomeWindow } from '../../domain/schedule/suggestions';
import { fieldsFor, isLate, isUnassigned, tripOf } from '../../domain/schedule/trips';
import { truckDays } from '../../domain/schedule/truckDays';
import { DAY, EVE, jobOn, scheduleOf, unplannedDay, windowOf } from '../support/days';
import { mostThatFit } from '../support/exhaustivePlan';

const from = (hour, hours = 2) => windowOf(hour * 60, hours * 60);
const pickupOf = (job) => tripOf(job, 'pickup');
const warningsOn = (day, n = 0) => scheduleOf(day).warningsOf(pickupOf(day.jobs[n]));

/** What the wall clock shows at each minute of the days around a date, straight from Intl. */
function minutesAround(date, timeZone) {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const first = Date.parse(`${shiftDate(date, -2)}T00:00Z`);
  return Array.from({ length: 6 * 1440 }, (_, n) => clock.format(first + n * 60_000));
}

function busyMinutesOf({ date, windowStart, windowEnd, hours }, shown) {
  const busy = new Set();
  let closed = false;
  for (let n = shown.findIndex((wall) => wall >= `${date} ${windowStart}`); ; n++) {
    closed ||= shown[n] >= `${date} ${windowEnd}`;
    if (closed && busy.size >= hours * 60) return busy;
    busy.add(n);
  }
}

describe('conflicts', () => {
  test.each([
    ['an ordinary day', 'America/Chicago', '2031-05-13'],
    ['the day the clocks go forward', 'America/Chicago', '2031-03-09'],
    ['the day the clocks go back', 'America/Chicago', '2031-11-02'],
    ['a day with no midnight', 'America/Havana', '2031-03-09'],
    ['a day that gains half an hour', 'Australia/Lord_Howe', '2031-04-06'],
  ])('equal a minute-by-minute check around %s', (_, timeZone, date) => {
    const shown = minutesAround(date, timeZone);
    const anyTrip = fc.record({
      day: fc.constantFrom(-1, 0, 0, 0, 1),
      // Mostly on a quarter in the small hours, where ends meet starts and the clocks change.
      start: fc.oneof(fc.nat(1438), { weight: 3, arbitrary: fc.nat(24).map((n) => n * 15) }),
      length: fc.constantFrom(1, 30, 60, 120, 240),
      hours: fc.constantFrom(0.5, 1, 1.25, 2, 4, 9, 24),
      truckId: fc.constantFrom(null, 't0', 't1'),
      crewIds: fc.subarray(['p0', 'p1', 'p2']),
    });
    fc.assert(
      fc.property(fc.array(anyTrip, { minLength: 6, maxLength: 8 }), (drawn) => {
        const jobs = drawn.map(({ day, start, length, ...rest }, n) =>
          jobOn(n, { ...rest, date: shiftDate(date, day), ...windowOf(start, length) }),
        );
        const { diary } = scheduleOf({ jobs, timeZone });
        const busy = jobs.map((job) => busyMinutesOf(job, shown));
        const wanted = (job) => [...job.crewIds, job.truckId].filter(Boolean);
        for (const job of jobs) {
          const expected = jobs
            .filter(
              (other) =>
                other !== job && [...busy[job.number]].some((n) => busy[other.number].has(n)),
            )
            .flatMap((other) =>
              wanted(job)
                .filter((id) => wanted(other).includes(id))
                .map((id) => `${id} ${other.id}`),
            );
          const found = diary.conflictsOf(pickupOf(job)).map(({ id, jobId }) => `${id} ${jobId}`);
          expect(found.sort()).toEqual(expected.sort());
        }
      }),
      { numRuns: 50 },
    );
  });

  test('8 to 12 and 12 to 16 do not clash, unless the first takes longer', () => {
    const day = (hours) => ({
      jobs: [
        jobOn(1, { ...from(12, 4), crewIds: ['p0', 'p1'] }),
        jobOn(2, { ...from(8, 4), hours, crewIds: ['p0', 'p2'] }),
      ],
    });
    expect(warningsOn(day(4))).toEqual([]);
    expect(warningsOn(day(4.5))).toMatchObject([{ id: 'p0', jobNumber: 2, until: '12:30' }]);
  });
});

describe('the board', () => {
  const crewed = { truckId: 't0', crewIds: ['p0', 'p1'] };

  test('warns of time off, too great a load, a short crew and a crew of helpers', () => {
    const day = {
      jobs: [jobOn(1, { ...from(8), truckId: 't0', crewIds: ['p0'], totalCuFt: 1001 })],
      signers: [false],
      timeOff: [{ userId: 'p0', from: EVE.date, to: DAY }],
    };
    expect(warningsOn(day).map(({ kind }) => kind)).toEqual([
      'timeOff',
      'overloaded',
      'shortCrew',
      'noSignIn',
    ]);
  });

  test("a truck's load is the most at one time, with goods that wait aboard", () => {
    const peak = (first) =>
      truckDays(
        scheduleOf({
          jobs: [jobOn(1, { ...crewed, ...first }), jobOn(2, { ...crewed, ...from(12) })],
        }),
        DAY,
      )[0].peakLoad;
    const later = {
      deliveryTruckId: 't0',
      deliveryWindowStart: '17:00',
      deliveryWindowEnd: '18:00',
    };
    expect([peak(from(8)), peak(from(10)), peak({ ...from(8), ...later })]).toEqual([
      400, 800, 800,
    ]);
  });

  test('a job that runs past midnight shows on the next day too', () => {
    const schedule = scheduleOf({
      jobs: [jobOn(1, { ...crewed, ...from(22, 1), date: EVE.date })],
    });
    expect(truckDays(schedule, DAY)[0]).toMatchObject({
      trips: [],
      stints: [{ start: 0, end: 120 }],
    });
  });

  test("a day's totals count a clashing pair once, and leave out those who are off", () => {
    const jobs = [
      jobOn(1, { ...crewed, ...from(8) }),
      jobOn(2, { ...crewed, ...from(9) }),
      jobOn(3),
    ];
    const timeOff = [{ userId: 'p3', from: DAY, to: DAY }];
    expect(dayTotals(scheduleOf({ jobs, timeOff }), DAY)).toMatchObject({
      ...{ assigned: 2, conflicts: 1, cuFt: 1200, off: 1 },
      hours: { trucks: { booked: 12, capacity: 20 }, crew: { booked: 24, capacity: 30 } },
    });
    expect(weekOf('2031-05-18')).toMatchObject({ 0: '2031-05-12', 6: '2031-05-18' });
  });

  test("a drop brings the truck's crew, asks for one, or takes both away", () => {
    const jobs = [
      jobOn(1, { truckId: 't1', crewIds: ['p2'], ...from(9, 1) }),
      jobOn(2, { ...crewed, ...from(8) }),
    ];
    const drop = (target) =>
      outcomeOf(scheduleOf({ jobs, capacities: [900, 900, 900] }), pickupOf(jobs[0]), target);
    const onto = (truckId) => drop({ kind: 'truck', truckId, date: DAY, start: 13 * 60 });
    expect(onto('t0')).toMatchObject({ trip: { ...crewed, ...from(13, 1) }, warnings: [] });
    expect(onto('t1').trip.crewIds).toEqual(['p2']);
    expect(onto('t2').needsCrew).toBe(true);
    expect(drop({ kind: 'unassigned' }).trip).toMatchObject({
      status: 'booked',
      crewIds: [],
      ...from(9, 1),
    });
  });

  test('a promised window holds while the card is over it, and a card on the grid moves in half hours', () => {
    const trip = pickupOf(jobOn(1, from(8.25)));
    expect([480, 700, 790].map((minute) => droppedStart(trip, minute, null))).toEqual([
      495, 495, 780,
    ]);
    expect([610, 660, -900].map((minute) => droppedStart(trip, minute, 600))).toEqual([
      495, 555, 0,
    ]);
  });

  test('a job delivered early releases its truck, its crew and its load', () => {
    const delivered = {
      ...jobOn(2, { ...crewed, ...from(8), totalCuFt: 900 }),
      status: 'delivered',
    };
    expect(warningsOn({ jobs: [jobOn(1, { ...crewed, ...from(10) }), delivered] })).toEqual([]);
  });

  test.each([
    [EVE, '08:00'],
    [{ date: DAY, time: '06:15' }, '08:00'],
    [{ date: DAY, time: '13:10' }, '13:30'],
    [{ date: DAY, time: '23:45' }, '23:30'],
  ])('at %o, a job with no window is offered one from %s', (now, expectedStart) => {
    expect(withSomeWindow(jobOn(1), 'pickup', now).windowStart).toBe(expectedStart);
  });

  test('candidates rank as the current crew, free crew, free admins, then busy people', () => {
    const jobs = [
      jobOn(1, { ...from(8), crewIds: ['p3'] }),
      jobOn(2, { ...from(8), crewIds: ['p0'] }),
    ];
    const ranks = rankCrewCandidates(scheduleOf({ jobs, adminIds: ['p1'] }), pickupOf(jobs[0]));
    expect(Object.fromEntries(ranks)).toEqual({ p3: 0, p2: 1, p1: 2, p0: 3 });
  });

  test.each([
    ['810 Hinman Ave, Apt 2, Evanston, IL 60202', 'Chicago', 'Evanston'],
    ['1021 S Elmwood Ave, Oak Park IL 60304', 'Chicago', 'Oak Park'],
    ['342 Jenifer St, Madison, WI, USA', 'Chicago', 'Madison'],
    ['1469 W 18th Pl, chicago, il', 'N Sawyer Ave', 'W 18th Pl'],
    ['5th Street Storage, Unit B', 'N Sawyer Ave', '5th Street Storage'],
  ])('a move from Chicago to "%s" reads %s to %s', (dest, origin, destination) => {
    const job = { origin: '2606 N Sawyer Ave, Chicago, IL 60647', dest };
    expect(summarizeRoute(job)).toEqual({ origin, destination });
  });

  test('a trip is late once its window has closed with nobody there', () => {
    const late = (time, status) =>
      isLate(pickupOf({ ...jobOn(1, from(8)), status }), { date: DAY, time });
    expect([
      late('10:00', 'assigned'),
      late('10:01', 'assigned'),
      late('10:01', 'in_progress'),
    ]).toEqual([false, true, false]);
  });
});

describe('a plan', () => {
  const anyAssignment = fc.record({
    date: fc.constantFrom(DAY, DAY, DAY, EVE.date),
    window: fc.option(fc.nat(46), { freq: 2 }),
    truckId: fc.constantFrom(null, null, null, 't0', 't1'),
    crewIds: fc.oneof(fc.constant([]), fc.subarray(['p0', 'p1', 'p2', 'p3'], { maxLength: 2 })),
  });
  const assigning = (phase, { window, ...rest }) =>
    fieldsFor(phase, {
      windowStart: null,
      windowEnd: null,
      ...rest,
      ...(window !== null && from(window / 2)),
    });

  test('adds no conflict or warning, keeps what was settled and accounts for every trip', () => {
    fc.assert(
      fc.property(
        unplannedDay({ trucks: [2, 4], people: [4, 10], jobs: [8, 8] }),
        fc.array(fc.tuple(anyAssignment, fc.option(anyAssignment, { freq: 2 })), { maxLength: 6 }),
        fc.subarray(['p4', 'p5']),
        (day, settled, offIds) => {
          const jobs = day.jobs.map((job, n) => {
            const [pickup, delivery] = settled[n] ?? [];
            const begun = pickup ? withFields(job, assigning('pickup', pickup)) : job;
            const split = delivery ? withFields(begun, assigning('delivery', delivery)) : begun;
            return Object.keys(scheduleProblems(split)).length > 0 ? begun : split;
          });
          const timeOff = offIds.map((userId) => ({ userId, from: DAY, to: DAY }));
          let schedule = scheduleOf({ ...day, jobs, timeOff });
          const { proposals, leftOut } = planDay(schedule, DAY, EVE);
          const keys = (trips) => trips.map(({ key }) => key).sort();
          expect(keys([...proposals, ...leftOut].map(({ trip }) => trip))).toEqual(
            keys(schedule.tripsOn(DAY).filter(isUnassigned)),
          );

          const latest = ({ key }) => schedule.trips.find((trip) => trip.key === key);
          for (const { trip, assignment } of proposals) {
            schedule = schedule.with(
              withFields(latest(trip).job, fieldsFor(trip.phase, assignment)),
            );
          }
          for (const { trip: before } of proposals) {
            const after = latest(before);
            expect(schedule.warningsOf(after).filter(({ kind }) => kind !== 'overloaded')).toEqual(
              [],
            );
            expect(scheduleProblems(after.job)).toEqual({});
            expect(after).toMatchObject({
              status: 'assigned',
              crewIds: expect.arrayContaining(before.crewIds),
              ...(before.windowStart && {
                windowStart: before.windowStart,
                windowEnd: before.windowEnd,
              }),
            });
            const { id, capacityCuFt } = schedule.fleet.find((truck) => truck.id === after.truckId);
            expect(
              before.truckId ? id === before.truckId : capacityCuFt >= after.job.totalCuFt,
            ).toBe(true);
          }
        },
      ),
      { numRuns: 120 },
    );
  });

  test('places as many jobs as exhaustive search on tiny days', () => {
    fc.assert(
      fc.property(unplannedDay({ trucks: [1, 2], people: [3, 5], jobs: [3, 4] }), (day) => {
        expect(planDay(scheduleOf(day), DAY, EVE).proposals).toHaveLength(mostThatFit(day));
      }),
    );
  });

  const planCrews = (jobs) =>
    planDay(scheduleOf({ jobs, adminIds: ['p0'] }), DAY, EVE).proposals.map(
      ({ assignment }) => assignment.crewIds,
    );

  test('leaves an admin out when the crew can do every job', () => {
    const crews = planCrews([jobOn(1), jobOn(2)]);
    expect(crews).toHaveLength(2);
    expect(crews.flat()).not.toContain('p0');
  });

  test('includes an admin when a job would otherwise be left out', () => {
    expect(planCrews([jobOn(1, from(8)), jobOn(2, from(8))]).flat()).toContain('p0');
  });

  test('says why each job is left out', () => {
    const jobs = [
      jobOn(1, from(8)),
      jobOn(2, { ...from(12), totalCuFt: 1200 }),
      jobOn(3, { ...from(12), crewSize: 5 }),
      jobOn(4, { ...from(12), truckId: 't0', crewIds: ['p0'] }),
      jobOn(5, { ...from(13), totalCuFt: 900 }),
      jobOn(6, { ...from(13), crewIds: ['p0'] }),
      jobOn(7),
    ];
    const plan = planDay(scheduleOf({ jobs, capacities: [1000, 500] }), DAY, {
      date: DAY,
      time: '10:10',
    });
    expect(plan.leftOut.map(({ reason }) => reason)).toEqual([
      'noTime',
      'tooBig',
      'noCrew',
      'noTruck',
      'clash',
    ]);
    expect(plan.proposals).toMatchObject([{ assignment: { truckId: 't1', windowStart: '10:30' } }]);
  });
});
