import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { totalsOf } from '../../../domain/estimates/price';
import { foldJob, withEntries } from '../../../domain/field/foldJob';
import { isAccountedFor } from '../../../domain/field/handling';
import { absentFacts } from '../../../domain/field/scanning';
import { workOf } from '../../../domain/field/work';
import { itemsFromLines } from '../../../domain/jobs/item';
import { asDeliveryFields } from '../../../domain/schedule/trips';
import { tabletFor } from '../../support/tablet';

const BEDS_AND_SOFA = [
  { name: 'Bed', room: 'Bedroom', qty: 2, cuFtEach: 25 },
  { name: 'Sofa', room: 'Living room', qty: 1, cuFtEach: 50 },
];

const TERMS = {
  hourlyRate: 150,
  hours: 4,
  crewSize: 2,
  flatFees: 0,
  discountPct: 0,
  lbsPerCuFt: 7,
};

/** As much of an assigned job as the field's rules read, with no server. */
export function assignedJob(lines = BEDS_AND_SOFA) {
  const booking = {
    ...{ id: randomUUID(), number: 1042, status: 'assigned', closedAt: null, timeline: [] },
    ...{ version: 2, scopeVersion: 1, reviewedVersion: 0, customerName: 'Elena Vasquez' },
    ...{ truckId: 'truck', crewIds: ['marcus', 'luis'], leadId: 'marcus' },
    ...{ date: '2027-05-13', moveType: 'local', origin: '1 Oak St', dest: '2 Ash St' },
    ...asDeliveryFields(null),
  };
  const folded = foldJob(booking, {
    listed: itemsFromLines(1042, lines, randomUUID),
    entries: [],
    stored: [],
  });
  return { ...booking, ...folded, quote: { ...TERMS, ...totalsOf({ ...TERMS, lines }) } };
}

export const tabletOn = (job = assignedJob(), id = 'marcus') => tabletFor({ id }, job);

/** The job once the server has these entries, in this order. */
export const received = (job, entries, filing = {}) =>
  withEntries(
    job,
    entries.map((entry) => ({ ...entry, receivedAt: '2027-05-14T00:00:00.000Z', ...filing })),
  );

const itemsOf = (tablet) => workOf(tablet.job, tablet.phase).items;

const ACTS = {
  scan: (tablet, item) => tablet.scan([item]),
  unscan: (tablet, item) => tablet.record({ type: 'unscanned', itemId: item.id }),
  leave: (tablet, item, n) =>
    tablet.record(absentFacts([item], tablet.phase, [null, 'Sold', 'Gone'][n % 3])[0]),
  scratch: (tablet, item) => tablet.scratch(item),
  mend: (tablet, item) => tablet.record({ type: 'condition', itemId: item.id, condition: null }),
  add: (tablet, _, n) => tablet.add('Lamp', { label: `TAG-${n % 2}` }),
  withdraw: (tablet, item) => tablet.record({ type: 'item_withdrawn', itemId: item.id }),
  photograph: (tablet, item) =>
    tablet.record({ type: 'photo', mediaId: randomUUID(), itemId: item.id }),
  write: (tablet, _, n) =>
    tablet.record({ type: 'form_field', field: 'customerRemarks', value: [null, 'a', 'b'][n % 3] }),
  rest: (tablet, _, n) => tablet.record({ type: n % 2 ? 'break_started' : 'break_ended' }),
};

export const anAct = fc.tuple(fc.constantFrom(...Object.keys(ACTS)), fc.nat(11), fc.nat(5));
export const someActs = fc.array(anAct, { maxLength: 12 });

export function play(tablet, acts) {
  for (const [name, which, variant] of acts) {
    const { items } = tablet.job;
    ACTS[name](tablet, items[which % items.length], variant);
  }
  return tablet;
}

/** Does whatever Finish still needs in the tablet's phase, signatures last. */
export function getReady(tablet) {
  tablet.arrive().scan(itemsOf(tablet).filter((item) => !isAccountedFor(item)));
  return (tablet.phase === 'pickup' ? tablet.showId() : tablet.confirmHours()).sign();
}

/** A tablet at the start of either phase. */
export function tabletAt(phase, job = assignedJob()) {
  const tablet = tabletOn(job);
  return phase === 'pickup' ? tablet : getReady(tablet).finish().atDelivery();
}

export const aPhase = fc.constantFrom('pickup', 'delivery');

/** What the paper says, worked out apart from the fingerprint under test. */
export function onPaper(job, phase) {
  const { items, record } = workOf(job, phase);
  return {
    items: items.map(({ label, scanned, absentReason, condition }) => ({
      label,
      scanned,
      absentReason,
      condition,
    })),
    form: record.formFields,
    hours: record.hours?.actual,
  };
}
