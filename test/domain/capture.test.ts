import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { conditionKey, DAMAGE_CODES, exceptionCode, LOCATIONS } from '../../domain/field/condition';
import { exceptionInWords } from '../../domain/paperwork/conditionWords';
import { isSignature } from '../../domain/paperwork/ink';
import { nameOnLicence } from '../../domain/paperwork/licence';
import { licenceText } from '../support/licence';

describe('a licence barcode', () => {
  test.each([
    [
      ['DAQV220-5551', 'DCSVASQUEZ', 'DDEN', 'DACELENA', 'DADMARIA', 'DBB01021980'],
      'Elena Maria Vasquez',
    ],
    [["DCSO'NEIL-MCADAMS", 'DACJO   ', 'DADNONE'], "Jo O'Neil-McAdams"],
    [['DCSNGUYEN', 'DCTTHOMAS,VAN'], 'Thomas Van Nguyen'],
    [['DABBRANDT', 'DACDANIEL'], 'Daniel Brandt'],
    [['DAAHALE,GREGORY,P', 'DAG12 DCS ROAD'], 'Gregory P Hale'],
    [['DAQ123', 'DAG9 MIDDACRE LN'], null],
  ])('%j gives %s and nothing else', (fields, name) => {
    expect(nameOnLicence(licenceText(...fields))).toBe(name);
  });

  test('is told from another barcode of its kind', () => {
    expect(nameOnLicence('M1VASQUEZ/ELENA\nDCSORD')).toBeNull();
  });
});

describe('a signature', () => {
  const pointWithin = (max) =>
    fc.record({ x: fc.integer({ min: 0, max }), y: fc.integer({ min: 0, max }) });

  test('is not a blank pad, any number of taps, or a smudge on one spot', () => {
    const taps = fc.array(pointWithin(800).map((point) => [point]));
    const smudge = fc.array(fc.array(pointWithin(20), { maxLength: 200 }));
    fc.assert(
      fc.property(fc.oneof(taps, smudge), (strokes) => !isSignature(strokes)),
      { examples: [[[]]] },
    );
  });

  test('can be a small X', () => {
    const line = (x, toX) => [
      { x, y: 0 },
      { x: toX, y: 25 },
    ];
    expect([isSignature([line(0, 25)]), isSignature([line(0, 25), line(25, 0)])]).toEqual([
      false,
      true,
    ]);
  });
});

describe('a mark of damage', () => {
  test('has the trade’s code and reads as people say it', () => {
    const mark = { damage: ['SC'], locations: ['leg', 'left', 'front'] };
    expect([exceptionCode(mark), exceptionInWords(mark)]).toEqual([
      'SC-4,5,6',
      'Scratched: front left leg',
    ]);
    expect(exceptionInWords({ damage: ['G', 'CH'], locations: ['corner', 'top'] })).toBe(
      'Chipped, gouged: top corner',
    );
  });

  test('is the same in whatever order its words were tapped, and differs by any one word', () => {
    const keyOf = (damage, locations) =>
      conditionKey({
        exceptions: [{ damage, locations }],
        packing: [],
        note: '',
        highValue: false,
      });
    const some = (words) => fc.shuffledSubarray([...words], { minLength: 1 });
    fc.assert(
      fc.property(some(DAMAGE_CODES), some(LOCATIONS), (damage, locations) => {
        const key = keyOf(damage, locations);
        expect(keyOf(damage.toReversed(), locations.toReversed())).toBe(key);
        expect([
          keyOf(damage.slice(1), locations),
          keyOf(damage, locations.slice(1)),
        ]).not.toContain(key);
      }),
    );
  });
});
