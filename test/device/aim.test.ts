import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Aim, type Sighting } from '../../src/device/aim';

const frame = { x: 150, y: 150, width: 300, height: 300 };
const at = (code: string, x = 300, y = 300): Sighting => ({ code, centre: { x, y } });

/** Plays a scene to a camera, and gives what it reported and when. */
function film(lengthMs: number, scene: (ms: number) => Sighting[], frameMs = 50) {
  const aim = new Aim();
  const looks = Array.from({ length: lengthMs / frameMs }, (_, index) => {
    const ms = index * frameMs;
    return { ms, ...aim.look(scene(ms), frame, ms) };
  });
  const scans = looks.filter((look) => look.code !== null);
  return {
    codes: scans.map((scan) => scan.code),
    times: scans.map((scan) => scan.ms),
    crowded: looks.some((look) => look.crowded),
  };
}

test('a held label is reported once, a tenth of a second after it is first read', () => {
  expect(film(10_000, () => [at('A')])).toEqual({ codes: ['A'], times: [100], crowded: false });
});

test('a shaking hand and missed frames still give one report', () => {
  const scene = (ms: number) => (ms % 600 < 300 ? [at('A', 300 + 12 * Math.sin(ms))] : []);
  expect(film(10_000, scene).codes).toEqual(['A']);
});

test('a slow decoder does not take a held label for a new one', () => {
  expect(film(15_000, () => [at('A')], 1500).codes).toEqual(['A']);
});

test('a label that leaves the view and comes back is reported again', () => {
  expect(film(4000, (ms) => (ms < 1000 || ms > 2500 ? [at('A')] : [])).codes).toEqual(['A', 'A']);
});

test('a label that only slips out of the frame is not', () => {
  expect(film(6000, (ms) => [at('A', ms < 1000 || ms > 4000 ? 300 : 50)]).codes).toEqual(['A']);
});

test('box after box is reported, with no pause between them', () => {
  expect(film(3000, (ms) => [at(`${Math.floor(ms / 1000)}`)]).codes).toEqual(['0', '1', '2']);
});

test('of several labels in view, only the one in the frame counts', () => {
  const scene = () => [at('LEFT', 60), at('AIMED'), at('BELOW', 300, 540)];
  expect(film(3000, scene)).toMatchObject({ codes: ['AIMED'], crowded: false });
});

test('two labels in the frame give neither, even if one is read only now and then', () => {
  const scene = (ms: number) => (ms % 400 === 0 ? [at('A', 220), at('B', 380)] : [at('A', 220)]);
  expect(film(5000, scene)).toMatchObject({ codes: [], crowded: true });
});

test('sweeping over an unpeeled sheet reports nothing, from any distance', () => {
  const pitches = fc.integer({ min: 60, max: 290 });
  const pointsPerSecond = fc.integer({ min: 80, max: 2000 });
  fc.assert(
    fc.property(pitches, pointsPerSecond, (pitch, speed) => {
      const scene = (ms: number) =>
        Array.from({ length: 10 }, (_, row) => 600 + row * pitch - (speed * ms) / 1000).flatMap(
          (y, row) => (y > 0 && y < 600 ? [at(`L${row}`, 300, y), at(`R${row}`, 580, y)] : []),
        );
      expect(film(45_000, scene).codes).toEqual([]);
    }),
  );
});
