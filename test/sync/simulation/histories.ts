import fc from 'fast-check';
import { ASIDES } from './crewSteps';
import { OFFICE_EDITS } from './officeSteps';

const DAY_MS = 24 * 60 * 60_000;

const tablet = fc.constantFrom('tabletA', 'tabletB');
const clerk = fc.constantFrom('office', 'rep');
const device = fc.oneof(tablet, clerk);
/** Mostly the first, so that people get in each other's way. */
const job = fc.constantFrom(0, 0, 0, 1);
const upTo = (max) => fc.integer({ min: 1, max });
const officeEdit = fc.constantFrom('notes', 'notes', 'customer', ...Object.keys(OFFICE_EDITS));

/** How often each step is taken, and what it needs. Each is the function of that name. */
const STEPS = {
  work: [20, { device: tablet, job, count: upTo(8) }],
  workAside: [6, { device: tablet, job, what: fc.constantFrom(...Object.keys(ASIDES)) }],
  workConcurrently: [1, { device: tablet }],
  sell: [5, { device: fc.constant('rep'), count: upTo(5) }],
  edit: [14, { device: clerk, job, what: officeEdit }],
  editAtDesk: [6, { job, what: officeEdit }],
  settleRefusal: [5, { device: clerk, reapplies: fc.boolean() }],
  review: [3, { device: fc.constant('office'), decision: fc.constantFrom('accept', 'set_aside') }],
  askForIds: [2, { device }],
  deactivate: [1, { device: tablet }],
  swapUser: [2, { device: tablet }],
  signInAgain: [4, { device }],
  setSignal: [
    14,
    {
      device,
      signal: fc.constantFrom(
        'delivered',
        'flaky',
        'flaky',
        'noSignal',
        'replyLost',
        'portal',
        'hangs',
      ),
      isReported: fc.boolean(),
    },
  ],
  killAtWrite: [7, { device, writes: upTo(8), lands: fc.boolean() }],
  fillDisk: [3, { device, forMs: upTo(10_000) }],
  wipeSmallStorage: [3, { device, relaunches: fc.boolean() }],
  expireToken: [2, { device }],
  skewClock: [2, { device, ms: fc.integer({ min: -30 * DAY_MS, max: 30 * DAY_MS }) }],
  upsetServer: [2, {}],
};

const pauseMs = fc.constantFrom(0, 0, 30, 200, 1_000, 1_000, 4_000, 25_000);

const step = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight, needs]]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...needs, pauseMs }, { noNullPrototype: true }),
  })),
);

/** `luck` seeds what is left to chance: a flaky link's faults and the app's jitter. */
export const histories = fc.record(
  {
    luck: fc.noShrink(fc.nat()),
    steps: fc.array(fc.noShrink(step), { maxLength: 70, size: 'max' }),
  },
  { noNullPrototype: true },
);
