import fc from 'fast-check';
import { toTime } from '../../domain/calendar';
import { withFields } from '../../domain/jobs/edit';
import { Schedule } from '../../domain/schedule/Schedule';
import { asDeliveryFields } from '../../domain/schedule/trips';

export const DAY = '2031-05-13';
export const EVE = { date: '2031-05-12', time: '17:00' };

export const windowOf = (start, minutes) => ({
  windowStart: toTime(start),
  windowEnd: toTime(Math.min(start + minutes, 1439)),
});

/** As much of a job as the schedule reads. */
export const jobOn = (number, fields = {}) =>
  withFields(
    {
      ...{ id: `job-${number}`, number, status: 'booked', date: DAY, hours: 4, crewSize: 2 },
      ...{ windowStart: null, windowEnd: null, truckId: null, crewIds: [], leadId: null },
      ...{ totalCuFt: 400, deliveryArrivedAt: null, ...asDeliveryFields(null) },
    },
    fields,
  );

/** Trucks are t0, t1… by capacity; people are p0, p1… by whether they sign in. */
export const scheduleOf = ({
  jobs,
  capacities = [1000, 1000],
  signers = [true, true, true, true],
  adminIds = [],
  timeOff = [],
  timeZone = 'America/Chicago',
}) =>
  new Schedule(jobs, {
    trucks: capacities.map((capacityCuFt, n) => ({ id: `t${n}`, capacityCuFt, active: true })),
    team: signers.map((signsIn, n) => ({
      id: `p${n}`,
      role: adminIds.includes(`p${n}`) ? 'admin' : 'crew',
      active: true,
      signsIn,
    })),
    timeOff,
    timeZone,
  });

const some = (each, [minLength, maxLength]) =>
  fc.array(each, { minLength, maxLength, size: 'max' });
const halfHours = (min, max) => fc.integer({ min: min * 2, max: max * 2 }).map((n) => n * 30);

/** A day of unassigned jobs, half of them with a promised window. Each count is a range. */
export const unplannedDay = ({ trucks, people, jobs }) =>
  fc.noBias(
    fc.record({
      capacities: some(fc.constantFrom(800, 1200, 1700), trucks),
      signers: some(fc.constantFrom(true, true, false), people),
      jobs: some(
        fc.record({
          minutes: halfHours(2, 7),
          crewSize: fc.constantFrom(2, 2, 3, 4),
          totalCuFt: fc.integer({ min: 100, max: 1400 }),
          promised: fc.oneof(fc.constant(null), halfHours(8, 15)),
        }),
        jobs,
      ).map((drawn) =>
        drawn.map(({ minutes, promised, ...fields }, n) =>
          jobOn(n + 1, {
            ...fields,
            hours: minutes / 60,
            ...(promised && windowOf(promised, 120)),
          }),
        ),
      ),
    }),
  );
