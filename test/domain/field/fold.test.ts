import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { entrySchema } from '../../../domain/field/entry';
import { finishBlockers } from '../../../domain/field/finishRule';
import { withEntries } from '../../../domain/field/foldJob';
import { workOf } from '../../../domain/field/work';
import { applyEdit } from '../../../domain/jobs/applyEdit';
import { withVerdict } from '../../../domain/jobs/reviewCase';
import {
  anAct,
  aPhase,
  assignedJob,
  getReady,
  onPaper,
  play,
  received,
  someActs,
  tabletAt,
  tabletOn,
} from './onSite';

const forAll = (...property) => fc.assert(fc.property(...property), { numRuns: 50 });
const ENDS_AS = { pickup: 'picked_up', delivery: 'delivered' };
const folded = ({ items, removedItems, pickup, delivery, status }) => ({
  items,
  removedItems,
  pickup,
  delivery,
  status,
});

function wholeMove(tablet, loading, unloading) {
  getReady(play(tablet, loading)).finish().atDelivery();
  return getReady(play(tablet, unloading)).finish();
}

/** Two tablets that start a phase from the same job and then cannot see each other. */
function twoTablets(phase) {
  const start = assignedJob();
  const job = received(start, tabletAt(phase, start).unsent);
  const [first, second] = ['marcus', 'luis'].map((id) =>
    Object.assign(tabletOn(job, id), { phase }),
  );
  return { job, first, second };
}

describe('the fold', () => {
  test('gives the server what the tablet showed, however entries are shuffled and repeated', () =>
    forAll(someActs, someActs, fc.infiniteStream(fc.nat()), (loading, unloading, places) => {
      const job = assignedJob();
      const tablet = wholeMove(tabletOn(job), loading, unloading);
      const jumbled = [...tablet.unsent, ...tablet.unsent]
        .map((entry) => ({
          entry: { ...entry, ...entrySchema.parse(entry) },
          place: places.next().value,
        }))
        .sort((a, b) => a.place - b.place);
      const onServer = received(
        job,
        jumbled.map(({ entry }) => entry),
      );

      expect(onServer).toMatchObject({ status: 'delivered', needsReview: false });
      expect(onServer.entries).toHaveLength(tablet.unsent.length);
      expect(folded(onServer)).toEqual(folded(tablet.job));
      expect(withEntries(onServer, [])).toEqual(onServer);
    }));

  test('pools two tablets with no label or number twice, and no item both scanned and absent', () =>
    forAll(someActs, someActs, (mine, theirs) => {
      const { job, first, second } = twoTablets('pickup');
      const { items } = received(job, [
        ...play(first, mine).unsent,
        ...play(second, theirs).unsent,
      ]);
      expect(new Set(items.map(({ label }) => label)).size).toBe(items.length);
      expect(new Set(items.map(({ number }) => number)).size).toBe(items.length);
      expect(items.filter((item) => item.scanned && item.notPickedUpReason)).toEqual([]);
    }));

  test('keeps a scan that the other tablet had not seen, whatever that one recorded', () =>
    forAll(aPhase, someActs, fc.boolean(), (phase, theirs, scannedFirst) => {
      const { job, first, second } = twoTablets(phase);
      const logs = [first.scan().unsent, play(second, theirs).unsent];
      const pooled = received(job, (scannedFirst ? logs : logs.reverse()).flat());
      const { items } = workOf(pooled, phase);
      expect(items.filter((item) => !item.addedOnSite && !item.scanned)).toEqual([]);
    }));

  test('keeps an added tag when a second, unaware add of it is undone', () => {
    const { job, first, second } = twoTablets('pickup');
    first.add('Lamp', { label: 'TAG-1' });
    const itemId = second.add('Lamp', { label: 'TAG-1' }).job.items.at(-1).id;
    second.record({ type: 'item_withdrawn', itemId });
    const { items } = received(job, [...first.unsent, ...second.unsent]);
    expect(items.at(-1)).toMatchObject({ label: 'TAG-1', scanned: true });
  });

  test('lets a tablet undo the scans of others that it has seen', () => {
    const { job, first, second } = twoTablets('pickup');
    const logs = [first, second].map((tablet) => tablet.add('Lamp', { label: 'TAG-1' }).unsent);
    first.job = received(job, logs.flat());
    first.record({ type: 'unscanned', itemId: first.job.items.at(-1).id });
    expect(first.job.scannedCount).toBe(0);
  });

  test('takes no order from clocks', () =>
    forAll(someActs, (acts) => {
      const job = assignedJob();
      const tablet = play(tabletOn(job), acts);
      const backwards = tablet.unsent.map((entry) => ({
        ...entry,
        at: new Date(2e12 - entry.seq * 6e4).toISOString(),
      }));
      expect(onPaper(received(job, backwards), 'pickup')).toEqual(onPaper(tablet.job, 'pickup'));
    }));

  test('lets nothing done at the delivery change the pickup', () =>
    forAll(someActs, someActs, (loading, unloading) => {
      const tablet = getReady(play(tabletOn(), loading)).finish();
      const { job: loaded } = tablet;
      const { job } = getReady(play(tablet.atDelivery(), unloading)).finish();
      expect(job.pickup).toEqual(loaded.pickup);
      expect(workOf(job, 'pickup').items).toEqual(workOf(loaded, 'pickup').items);
    }));

  test('counts a delivery that overtook its pickup, once the pickup is in', () => {
    const job = assignedJob();
    const loader = getReady(tabletOn(job)).finish();
    const unloader = getReady(tabletOn(loader.job, 'luis').atDelivery()).finish();
    const early = received(job, unloader.unsent);
    expect(early).toMatchObject({ status: 'assigned', unloadedCount: 0, closedAt: null });
    expect(received(early, loader.unsent)).toMatchObject({
      status: 'delivered',
      unloadedCount: 3,
      actualHours: 4,
      closedAt: '2027-05-14T00:00:00.000Z',
    });
  });

  test('expects at the delivery only what was loaded, yet counts what turns up', () => {
    const tablet = tabletOn();
    const [bed, otherBed, sofa] = tablet.job.items;
    getReady(tablet.record({ type: 'not_picked_up', itemId: sofa.id, reason: 'Sold' })).finish();
    const expected = () => workOf(tablet.job, 'delivery').items.map(({ id }) => id);
    tablet.atDelivery().arrive();
    expect(expected()).toEqual([bed.id, otherBed.id]);
    tablet.scan([sofa]);
    expect(expected()).toEqual([bed.id, otherBed.id, sofa.id]);
  });
});

describe('signatures', () => {
  test('are voided by just those entries that change the paper', () =>
    forAll(aPhase, someActs, anAct, (phase, acts, late) => {
      const tablet = getReady(play(tabletAt(phase), acts));
      const signed = onPaper(tablet.job, phase);
      const { job } = play(tablet, [late]);
      const stands = isDeepStrictEqual(onPaper(job, phase), signed);
      expect([job[phase].customerSigId, job[phase].crewSigId].map(Boolean)).toEqual([
        stands,
        stands,
      ]);
    }));

  test('stay void when the change is undone', () => {
    const tablet = play(getReady(tabletOn()), [
      ['scratch', 0],
      ['mend', 0],
    ]);
    expect(tablet.job.signed).toBe(false);
  });

  test('fall with corrected hours, and not with the same hours confirmed again', () => {
    const tablet = getReady(tabletAt('delivery'));
    expect(tablet.confirmHours(4, 4.25).job.delivery.crewSigId).not.toBeNull();
    expect(tablet.confirmHours(5).job.delivery).toMatchObject({
      customerSigId: null,
      crewSigId: null,
    });
  });

  test('never stand over another tablet’s change that they did not show', () =>
    forAll(aPhase, someActs, fc.boolean(), (phase, theirs, signedFirst) => {
      const { job, first, second } = twoTablets(phase);
      const logs = [getReady(first).unsent, play(second, theirs).unsent];
      const pooled = received(job, (signedFirst ? logs : logs.reverse()).flat());
      fc.pre(!isDeepStrictEqual(onPaper(pooled, phase), onPaper(first.job, phase)));
      expect(pooled[phase]).toMatchObject({ customerSigId: null, crewSigId: null });
    }));
});

describe('Finish', () => {
  test('moves the job exactly when the wizard would have allowed it', () =>
    forAll(aPhase, someActs, fc.array(fc.nat(20), { maxLength: 2 }), (phase, acts, skipped) => {
      const { job, first, second } = twoTablets(phase);
      const done = getReady(play(first, acts)).unsent.filter((_, at) => !skipped.includes(at));
      second.job = received(job, done);
      const isAllowed = finishBlockers(workOf(second.job, phase)).length === 0;
      expect(second.finish().job.status === ENDS_AS[phase]).toBe(isAllowed);
    }));

  test('is judged on its own basis, and sends what it missed to review', () =>
    forAll(aPhase, someActs, someActs, fc.boolean(), (phase, mine, theirs, finishedFirst) => {
      const { job, first, second } = twoTablets(phase);
      const logs = [getReady(play(first, mine)).finish().unsent, play(second, theirs).unsent];
      const pooled = received(job, (finishedFirst ? logs : logs.reverse()).flat());
      const signed = onPaper(first.job, phase);
      expect(pooled.status).toBe(ENDS_AS[phase]);
      expect(onPaper(pooled, phase)).toEqual(signed);

      const unsealed = received(job, [...first.unsent.slice(0, -1), ...second.unsent]);
      const differs = !isDeepStrictEqual(onPaper(unsealed, phase), signed);
      expect(pooled.needsReview || !differs).toBe(true);

      const [accepted, setAside] = ['accept', 'set_aside'].map(
        (decision) => withVerdict(pooled, decision).job,
      );
      expect(onPaper(accepted, phase)).toEqual(onPaper(unsealed, phase));
      expect(onPaper(setAside, phase)).toEqual(signed);
      for (const settled of [accepted, setAside]) {
        expect(settled).toMatchObject({ status: ENDS_AS[phase], needsReview: false });
        expect(settled[phase].customerSigId).toBe(first.job[phase].customerSigId);
      }
    }));

  test('holds for a delivery even when another tablet’s pickup was sealed first', () =>
    forAll(someActs, someActs, someActs, (theirs, loading, unloading) => {
      const { job, first, second } = twoTablets('pickup');
      const rival = getReady(play(second, theirs)).finish();
      const pooled = received(job, [
        ...rival.unsent,
        ...wholeMove(first, loading, unloading).unsent,
      ]);
      expect(pooled.status).toBe('delivered');
      expect(pooled.pickup.customerSigId).toBe(rival.job.pickup.customerSigId);
      expect(pooled.delivery.customerSigId).toBe(first.job.delivery.customerSigId);
    }));

  test.each([
    ['a note', () => ({ notes: 'Ring twice' }), []],
    ['an address', () => ({ dest: '9 Elm St' }), ['unseen_edit']],
    [
      'a new item',
      () => ({ putItems: [{ id: 'ABCD2345', name: 'Lamp', room: '', cuFt: 3 }] }),
      ['unseen_edit'],
    ],
    ['a removed item', ({ items }) => ({ removeItemIds: [items[0].id] }), ['unseen_edit']],
  ])('is not blocked by %s from the office that it did not see', (_, edit, reasons) => {
    const job = assignedJob();
    const { unsent } = wholeMove(tabletOn(job), [], []);
    expect(received(applyEdit(job, edit(job)).job, unsent)).toMatchObject({
      status: 'delivered',
      scannedCount: 3,
      unloadedCount: 3,
      review: { reasons },
    });
  });
});

test('work on a cancelled job stays out of the fold, whole, until the office accepts it', () =>
  forAll(someActs, someActs, (loading, unloading) => {
    const job = assignedJob();
    const cancelled = { ...job, status: 'cancelled', closedAt: '2027-05-13T00:00:00.000Z' };
    const tablet = wholeMove(tabletOn(job), loading, unloading);
    const held = received(cancelled, tablet.unsent, { heldFor: 'job_cancelled' });

    expect(held.review.reasons).toEqual(['job_cancelled']);
    expect(folded(held)).toEqual(folded(cancelled));
    expect(folded(withVerdict(held, 'set_aside').job)).toEqual(folded(cancelled));
    expect(folded(withVerdict(held, 'accept').job)).toEqual(folded(tablet.job));
  }));
