import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entrySchema } from '../../../domain/field/entry';
import { linesOf, searchLines, sectionsOf } from '../../../domain/field/lines';
import {
  addedFacts,
  readCode,
  readTyped,
  undoScanFacts,
  withdrawnFacts,
} from '../../../domain/field/scanning';
import { handlingOf, workOf } from '../../../domain/field/work';
import { applyEdit } from '../../../domain/jobs/applyEdit';
import { aPhase, assignedJob, onPaper, play, someActs, tabletAt, tabletOn } from './onSite';

function add(tablet, name, code = null, qty = 1) {
  const tag = code && { code, method: 'camera' };
  addedFacts(tablet.job, { name, room: '', cuFt: 1, qty }, tag, randomUUID).forEach(tablet.record);
  return tablet.job.items.at(-1);
}

test('a code is expected once, then a repeat; another job’s is named', () => {
  const tablet = tabletOn();
  const [bed] = tablet.job.items;
  expect(readCode(tablet.job, 'pickup', ` ${bed.label.toLowerCase()}\r`)).toEqual({
    kind: 'expected',
    item: bed,
  });
  expect(readCode(tablet.scan([bed]).job, 'pickup', bed.label).kind).toBe('repeat');
  expect(readCode(tablet.job, 'pickup', `JOB-1038-${bed.id}`)).toEqual({
    kind: 'otherJob',
    jobNumber: 1038,
  });
});

test('an item that the office removed, or that was never loaded, is not counted unasked', () => {
  const job = assignedJob();
  const [bed] = job.items;
  expect(readCode(applyEdit(job, { removeItemIds: [bed.id] }).job, 'pickup', bed.label).kind).toBe(
    'unexpected',
  );
  expect(readCode(job, 'delivery', bed.label).kind).toBe('unexpected');
});

test('a label’s number is read as people type it, but never out of a scanned code', () => {
  const job = assignedJob();
  const { id, label } = job.items[1];
  for (const typed of [
    '2',
    ' 002 ',
    '#2',
    '2 of 3',
    '2/3',
    'Item 2',
    'no. 2',
    id.toLowerCase(),
    label,
  ]) {
    expect(readTyped(job, 'pickup', typed), typed).toMatchObject({ item: { id } });
  }
  expect(readTyped(job, 'pickup', '4')).toEqual({ kind: 'unknown', code: '4' });
  expect(readCode(job, 'pickup', '2').kind).toBe('unknown');
});

test('any unknown code can be added, and then reads as that item', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.constantFrom(1, 500), (text, times) => {
      const tablet = tabletOn();
      const code = `\0tag ${text.repeat(times)}`;
      const item = add(tablet, 'Lamp', readCode(tablet.job, 'pickup', code).code);
      expect(entrySchema.parse(tablet.unsent[0]).label).toBe(item.label);
      expect(readCode(tablet.job, 'pickup', code)).toEqual({ kind: 'repeat', item });
    }),
  ));

test('a spare label keeps its id, and after Undo can go on something else', () => {
  const tablet = tabletOn();
  const spare = 'JOB-1042-SPARE234';
  withdrawnFacts([add(tablet, 'Lamp', spare)]).forEach(tablet.record);
  expect(readCode(tablet.job, 'pickup', spare).kind).toBe('unknown');
  expect(add(tablet, 'Vase', spare)).toMatchObject({ id: 'SPARE234', name: 'Vase', scanned: true });
  expect(tablet.job.itemCount).toBe(4);
});

test('several items with no code are numbered on, and recorded as ticked by hand', () => {
  const tablet = tabletOn();
  add(tablet, 'Tote', null, 2);
  expect(tablet.job.items.slice(3)).toMatchObject(
    [4, 5].map((number) => ({ number, scanMethod: 'manual' })),
  );
});

test('Undo leaves the paper as it was before the scan', () =>
  fc.assert(
    fc.property(aPhase, someActs, (phase, acts) => {
      const tablet = play(tabletAt(phase), acts);
      const before = tablet.job;
      const unscanned = before.items.filter((item) => !handlingOf(item, phase).scanned);
      undoScanFacts(unscanned, phase).forEach(tablet.scan(unscanned).record);
      expect(onPaper(tablet.job, phase)).toEqual(onPaper(before, phase));
    }),
  ));

test('the list shows every item once, and is searched by words or by number', () => {
  fc.assert(
    fc.property(someActs, (acts) => {
      const { items } = workOf(play(tabletOn(), acts).job, 'pickup');
      const shown = sectionsOf(linesOf(items)).flatMap(({ lines }) =>
        lines.flatMap((line) => line.items),
      );
      expect(shown.sort((a, b) => a.number - b.number)).toEqual(items);
    }),
  );
  const lines = linesOf(workOf(assignedJob(), 'pickup').items);
  const found = (typed) => searchLines(lines, typed).map(({ name }) => name);
  expect(['ROOM', 'living so', '#2', 'piano'].map(found)).toEqual([
    ['Bed', 'Sofa'],
    ['Sofa'],
    ['Bed'],
    [],
  ]);
});
