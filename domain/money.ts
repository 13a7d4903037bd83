/** Exact for any value with two decimal places, which is all that the schemas let in. */
export const toHundredths = (value: number): number => Math.round(value * 100);

export const toCents = (dollars: number): number => toHundredths(dollars);
export const toDollars = (cents: number): number => cents / 100;

export const divideHalfUp = (dividend: bigint, divisor: bigint): number =>
  Number((2n * dividend + divisor) / (2n * divisor));

/** Adds two-place decimals without the drift of binary fractions. */
export const sumExactly = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + toHundredths(value), 0) / 100;
