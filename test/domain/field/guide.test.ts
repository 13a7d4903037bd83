import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { finishBlockers } from '../../../domain/field/finishRule';
import { guideFor, nextTask } from '../../../domain/field/guide';
import { absentFacts } from '../../../domain/field/scanning';
import { stageOf } from '../../../domain/field/stage';
import { STEPS_OF } from '../../../domain/field/steps';
import { storageShortfall } from '../../../domain/field/storage';
import { workOf } from '../../../domain/field/work';
import {
  aPhase,
  assignedJob,
  getReady,
  play,
  received,
  someActs,
  tabletAt,
  tabletOn,
} from './onSite';

const guideOf = ({ job, phase }, capacity = null) => guideFor(job, phase, capacity);
const adviceOf = (tablet, capacity = null) =>
  Object.fromEntries(
    guideOf(tablet, capacity).advice.map(({ kind, items }) => [kind, items.length]),
  );

const photograph = (tablet, itemId = null) =>
  tablet.record({ type: 'photo', mediaId: randomUUID(), itemId });
const photographEach = (tablet, { items }) => items.forEach(({ id }) => photograph(tablet, id));
const confirmPrice = (tablet) =>
  tablet.record({ type: 'form_field', field: 'revisedTotal', value: '$700.00' });

const OBEY = {
  arrival: (tablet) => tablet.arrive(),
  endBreak: (tablet) => tablet.record({ type: 'break_ended' }),
  idFront: (tablet) => tablet.record({ type: 'id_image', side: 'front', mediaId: randomUUID() }),
  idName: (tablet) => tablet.record({ type: 'id_name', name: 'Elena Vasquez' }),
  items: (tablet, { items }) => tablet.scan(items),
  photos: (tablet) => photograph(tablet),
  damageWithoutPhoto: photographEach,
  overEstimate: confirmPrice,
  paperwork: (tablet) => tablet.record({ type: 'form_checked' }),
  hours: (tablet) => tablet.confirmHours(),
  customerSignature: (tablet) => tablet.sign(['customer']),
  crewSignature: (tablet) => tablet.sign(['crew']),
};

test('from any state and step, doing as the guide says ends the phase with nothing done twice', () =>
  fc.assert(
    fc.property(aPhase, someActs, fc.nat(), (phase, acts, start) => {
      const tablet = play(tabletAt(phase), acts);
      const asked = [];
      let task = nextTask(guideOf(tablet), STEPS_OF[phase][start % STEPS_OF[phase].length]);
      while (task.kind !== 'finish') {
        expect(asked).not.toContain(task.kind);
        asked.push(task.kind);
        OBEY[task.kind](tablet, task);
        task = nextTask(guideOf(tablet), task.step);
      }
      expect(stageOf(tablet.finish().job, phase)).toBe('finished');
    }),
  ));

test('it never asks for a signature that unfinished work would void', () => {
  expect(nextTask(guideOf(tabletOn().arrive().showId()), 'signatures').kind).toBe('items');
  expect(nextTask(guideOf(tabletAt('delivery').arrive().scan()), 'signatures').kind).toBe('hours');
});

test('its blockers are the Finish rule, and a step that blocks is never done', () =>
  fc.assert(
    fc.property(aPhase, someActs, someActs, (phase, before, after) => {
      const tablet = play(getReady(play(tabletAt(phase), before)), after);
      const { blockers, steps } = guideOf(tablet);
      expect(blockers.map(({ kind }) => kind)).toEqual(finishBlockers(workOf(tablet.job, phase)));
      expect(steps.filter(({ done, blocks }) => done && blocks)).toEqual([]);
      expect(steps[0]).toMatchObject({ step: 'arrival', done: true });
    }),
  ));

test('60 items without photos are one line, and the damaged and the valuable get their own', () => {
  const tablet = tabletOn(assignedJob([{ name: 'Box', room: '', qty: 60, cuFtEach: 3 }]));
  const [scratched, precious, sold] = tablet.job.items;
  expect(adviceOf(tablet)).toEqual({ noPhoto: 60 });

  const condition = { exceptions: [], packing: [], note: '', highValue: true };
  tablet.scratch(scratched).record({ type: 'condition', itemId: precious.id, condition });
  tablet.record({ type: 'not_picked_up', itemId: sold.id, reason: 'Sold' }).showId();
  expect(adviceOf(tablet)).toEqual({
    damageWithoutPhoto: 1,
    highValueWithoutPhoto: 1,
    noPhoto: 57,
    idBack: 0,
  });
  expect(adviceOf(photograph(tablet, scratched.id))).not.toHaveProperty('damageWithoutPhoto');
});

test('goods more than 10% over the estimate interrupt the scanning until the price is confirmed', () => {
  const tablet = tabletOn().arrive().add('Chair', { cuFt: 10 });
  expect(adviceOf(tablet, 110)).toEqual({ noPhoto: 4 });
  tablet.add('Vase', { cuFt: 0.01 });
  expect(adviceOf(tablet, 110)).toEqual({ overEstimate: 0, overCapacity: 0, noPhoto: 5 });
  expect(nextTask(guideOf(tablet), 'scan').kind).toBe('overEstimate');
  expect(nextTask(guideOf(confirmPrice(tablet)), 'scan').kind).toBe('items');
});

test.each([
  ['Elena Vasquez', 'VÁSQUEZ, ELENA MARÍA', true],
  ['Dan O’Neil', "Daniel J. O'Neil Jr.", true],
  ['Tom & Ann Lee', 'Ann Lee', true],
  ['Dr. Okafor', 'Chidi Okafor', true],
  ['王芳', '王 芳', true],
  ['Elena Vasquez', 'Roberto Vasquez', false],
  ['Elena Vasquez', 'Elena Brandt', false],
])('for a job booked by %s, an ID of %s agrees: %s', (customerName, name, agrees) => {
  const tablet = tabletOn({ ...assignedJob(), customerName }).record({ type: 'id_name', name });
  expect('idNameDiffers' in adviceOf(tablet)).toBe(!agrees);
});

test.each([
  [{ type: 'edited', version: 2, at: '2000-01-01T00:00:00Z' }, false],
  [{ type: 'edited', version: 3, at: '2000-01-01T00:00:00Z' }, true],
  [{ type: 'noted', userId: 'grace', at: '2099-01-01T00:00:00Z' }, true],
  [{ type: 'noted', userId: 'luis', at: '2099-01-01T00:00:00Z' }, false],
])('after arriving on version 2, %o is a change by the office: %s', (event, isChange) => {
  const tablet = tabletOn({ ...assignedJob(), timeline: [event] }).arrive();
  expect('officeChange' in adviceOf(tablet)).toBe(isChange);
});

test('a delivery is told of what is missing and of unphotographed new damage, and of nothing else', () => {
  const tablet = tabletAt('delivery').arrive();
  const [lost, scratched] = tablet.job.items;
  expect(adviceOf(tablet, 1)).toEqual({});
  tablet.record({ type: 'missing', itemId: lost.id, reason: 'Not found' }).scratch(scratched);
  expect(adviceOf(tablet)).toEqual({ missingItems: 1, damageWithoutPhoto: 1 });
});

test('storage is low when a photo of each item would not fit', () => {
  expect(storageShortfall({ itemCount: 100 }, 150 * 2 ** 20)).toBeNull();
  expect(storageShortfall({ itemCount: 100 }, 90 * 2 ** 20)).toEqual({ freeMb: 90, neededMb: 150 });
});

test('an item that was not picked up does not count as photographed', () => {
  const tablet = tabletOn().arrive();
  const { items } = workOf(tablet.job, 'pickup');
  photographEach(tablet, { items });
  tablet.recordAll(absentFacts(items.slice(0, 1), 'pickup', 'Sold'));
  expect(guideOf(tablet).counts).toMatchObject({ items: 3, absent: 1, photographed: 2, photos: 3 });
});

test('an unlabelled item whose number another tablet took is pointed out', () => {
  const job = assignedJob();
  const logs = ['Bike', 'Mirror'].map(
    (name) => tabletOn(job).add(name, { method: 'manual' }).unsent,
  );
  const { advice } = guideFor(received(job, logs.flat()), 'pickup', null);
  expect(advice.find(({ kind }) => kind === 'renumbered').items).toMatchObject([
    { name: 'Mirror', number: 5 },
  ]);
});

test('after a change voids the signatures, signing again is next', () => {
  const tablet = getReady(tabletOn()).add('Vase', { cuFt: 1 });
  expect(nextTask(guideOf(tablet), 'scan').kind).toBe('customerSignature');
});
