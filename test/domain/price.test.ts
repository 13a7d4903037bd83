import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { STARTING_RATES } from '../../domain/accounts/company';
import { feesAgree, settleFees, sumOfFees } from '../../domain/estimates/fees';
import { BLANK_ESTIMATE, termsInForce, typedTermsSchema } from '../../domain/estimates/form';
import { priceOf, volumeOf, weightOf } from '../../domain/estimates/price';
import { divideHalfUp, sumExactly, toCents, toDollars } from '../../domain/money';
import { anyCharges, asDollars, asNumbers, exactTotal } from '../support/prices';

const anyCents = fc.integer({ min: 0, max: 100_000_000 });

describe('the price', () => {
  test('equals exact rational arithmetic', () => {
    fc.assert(
      fc.property(
        anyCharges,
        (charges) => priceOf(asNumbers(charges)).total === Number(exactTotal(charges)),
      ),
      { numRuns: 5_000 },
    );
  });

  test.each([
    [{ hourlyRate: 150, hours: 4, flatFees: 50, discountPct: 10 }, 585],
    // In binary fractions this is just under 1.005.
    [{ hourlyRate: 2.01, hours: 0.5, flatFees: 0, discountPct: 0 }, 1.01],
    // Rounding the labor first would give 25.01.
    [{ hourlyRate: 100.01, hours: 0.5, flatFees: 0, discountPct: 50 }, 25],
    [{ hourlyRate: 185, hours: 24, flatFees: 9, discountPct: 100 }, 0],
  ])('of %o is %d', (charges, total) => {
    expect(priceOf(charges).total).toBe(total);
  });

  test('is the same when its terms are typed into the editor', () => {
    fc.assert(
      fc.property(anyCharges, (charges) => {
        const form = {
          ...BLANK_ESTIMATE,
          hourlyRate: asDollars(charges.hourlyRate),
          hours: ` ${charges.hours} `,
          flatFees: asDollars(charges.flatFees),
          discountPct: `${charges.discountPct}%`,
        };
        const terms = typedTermsSchema.parse(termsInForce(form, STARTING_RATES));
        expect(priceOf(terms).total).toBe(Number(exactTotal(charges)));
      }),
    );
  });

  test('has parts that add up to the cent', () => {
    fc.assert(
      fc.property(anyCharges.map(asNumbers), (charges) => {
        const { labor, subtotal, discount, total } = priceOf(charges);
        expect(sumExactly([labor, charges.flatFees])).toBe(subtotal);
        expect(sumExactly([total, discount])).toBe(subtotal);
        expect(discount).toBeGreaterThanOrEqual(0);
      }),
    );
  });
});

test('volume and weight carry no binary drift', () => {
  const line = fc.record({ qty: fc.integer({ min: 1, max: 999 }), each: fc.nat(100_000) });
  fc.assert(
    fc.property(fc.array(line), fc.integer({ min: 100, max: 10_000 }), (lines, factor) => {
      const hundredths = lines.reduce((sum, { qty, each }) => sum + BigInt(qty * each), 0n);
      const cuFt = volumeOf(lines.map(({ qty, each }) => ({ qty, cuFtEach: each / 100 })));
      expect(cuFt).toBe(Number(`${hundredths}e-2`));
      expect(weightOf(cuFt, factor / 100)).toBe(Number(`${hundredths * BigInt(factor)}e-4`));
    }),
  );
});

describe('money', () => {
  test('cents survive the trip through dollars and JSON', () => {
    fc.assert(
      fc.property(
        anyCents,
        (cents) => toCents(JSON.parse(JSON.stringify(toDollars(cents)))) === cents,
      ),
    );
  });

  test('a sum is exact', () => {
    fc.assert(
      fc.property(fc.array(anyCents), (all) => {
        expect(sumExactly(all.map(toDollars))).toBe(toDollars(all.reduce((a, b) => a + b, 0)));
      }),
    );
  });

  test('division gives the nearest whole number, and the higher of two', () => {
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 15n), fc.bigInt(1n, 20n), (dividend, divisor) => {
        const twiceTheError = 2n * (BigInt(divideHalfUp(dividend, divisor)) * divisor - dividend);
        return -divisor < twiceTheError && twiceTheError <= divisor;
      }),
    );
  });
});

test('after any run of changes, named fees add up to the flat fees that were asked for', () => {
  const amount = fc.nat(50_000).map(toDollars);
  const change = fc
    .record(
      {
        flatFees: amount,
        fees: fc.array(fc.record({ name: fc.constant('Stairs'), amount }), { maxLength: 3 }),
      },
      { requiredKeys: [] },
    )
    .filter(feesAgree);
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      changes.reduce((before, given) => {
        const after = settleFees(given, before);
        expect(feesAgree(after)).toBe(true);
        expect(after.flatFees).toBe(
          given.flatFees ?? (given.fees?.length ? sumOfFees(given.fees) : before.flatFees),
        );
        return after;
      }, settleFees({}));
    }),
  );
});
