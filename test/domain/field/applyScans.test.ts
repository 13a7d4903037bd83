import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyScans } from '../../../domain/field/applyScans';
import { withEntries } from '../../../domain/field/foldJob';
import { aPhase, getReady, play, someActs, tabletAt, tabletOn } from './onSite';

/** Returns the tablet's job before `act`, and the entries that `act` records. */
function captureEntries(tablet, act) {
  const { job } = tablet;
  const entryCount = tablet.unsent.length;
  act(tablet);
  return { job, entries: tablet.unsent.slice(entryCount) };
}

const ENDINGS = {
  unsigned: (tablet) => tablet,
  signedEarly: (tablet) => tablet.sign(),
  finished: (tablet) => getReady(tablet).finish(),
};
const anEnding = fc.constantFrom('unsigned', 'unsigned', 'signedEarly', 'finished');
const someScans = fc.array(fc.tuple(fc.constant('scan'), fc.nat(11)), { maxLength: 2 });
const aFiling = fc.constantFrom({}, {}, { heldFor: 'taken_off' }, { seq: 0 });

test('agrees with the fold whenever it gives a result', () =>
  fc.assert(
    fc.property(
      fc.record({
        phase: aPhase,
        earlierActs: someActs,
        ending: anEnding,
        acts: fc.oneof(someScans, someActs),
        filing: aFiling,
      }),
      ({ phase, earlierActs, ending, acts, filing }) => {
        const tablet = ENDINGS[ending](play(tabletAt(phase), earlierActs));
        const { job, entries } = captureEntries(tablet, () => play(tablet, acts));
        const filedEntries = entries.map((entry) => ({ ...entry, ...filing }));
        const expected = withEntries(job, filedEntries);
        expect(applyScans(job, filedEntries) ?? expected).toEqual(expected);
      },
    ),
    { numRuns: 400 },
  ));

test.each(['pickup', 'delivery'])('handles an ordinary scan at the %s', (phase) => {
  const tablet = tabletAt(phase).arrive();
  const { job, entries } = captureEntries(tablet, () => tablet.scan([tablet.job.items[0]]));
  expect(applyScans(job, entries)).toEqual(tablet.job);
});

test('returns the same job for entries that it already holds', () => {
  const tablet = tabletOn().arrive().scan();
  expect(applyScans(tablet.job, tablet.unsent)).toBe(tablet.job);
});
