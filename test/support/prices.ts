import fc from 'fast-check';

/** A decimal with two places, kept as its digits so that an oracle needs no floating point. */
const digits = (min, max) =>
  fc
    .oneof(fc.integer({ min, max }), fc.integer({ min, max: Math.min(max, 40_000) }))
    .map(
      (hundredths) =>
        `${Math.floor(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`,
    );

export const anyCharges = fc.record({
  hourlyRate: digits(0, 10_000_000),
  hours: digits(50, 2_400),
  flatFees: digits(0, 100_000_000),
  discountPct: digits(0, 10_000),
});

export const asNumbers = (charges) =>
  Object.fromEntries(Object.entries(charges).map(([name, value]) => [name, Number(value)]));

const fraction = (decimal) => [BigInt(decimal.replace('.', '')), 100n];
const times = ([a, b], [c, d]) => [a * c, b * d];
const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];

/** The total in exact fractions, rounded half up to the cent, as in "1190.25". */
export function exactTotal({ hourlyRate, hours, flatFees, discountPct }) {
  const subtotal = plus(times(fraction(hourlyRate), fraction(hours)), fraction(flatFees));
  const share = plus([1n, 1n], times(fraction(discountPct), [-1n, 100n]));
  const [over, under] = plus(times(times(subtotal, share), [100n, 1n]), [1n, 2n]);
  const cents = over / under;
  return `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
}

export const asDollars = (decimal) => `$${decimal.replace(/\B(?=(\d{3})+\.)/g, ',')}`;
