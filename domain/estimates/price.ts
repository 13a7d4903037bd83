import { divideHalfUp, toCents, toDollars, toHundredths } from '../money';

interface Line {
  qty: number;
  cuFtEach: number;
}

interface Charges {
  hourlyRate: number;
  hours: number;
  flatFees: number;
  discountPct: number;
}

/** In dollars. The parts are for show and always add up to the total. */
export interface Price {
  labor: number;
  subtotal: number;
  discount: number;
  total: number;
}

export const countItems = (lines: readonly Pick<Line, 'qty'>[]): number =>
  lines.reduce((count, line) => count + line.qty, 0);

export const volumeOf = (lines: readonly Line[]): number =>
  lines.reduce((sum, line) => sum + line.qty * toHundredths(line.cuFtEach), 0) / 100;

export const weightOf = (cuFt: number, lbsPerCuFt: number): number =>
  (toHundredths(cuFt) * toHundredths(lbsPerCuFt)) / 10_000;

/** (rate × hours + fees) less the discount, rounded half up to the cent once, at the end. */
export function priceOf({ hourlyRate, hours, flatFees, discountPct }: Charges): Price {
  // Both are in hundredths of a cent.
  const labor = BigInt(toCents(hourlyRate)) * BigInt(toHundredths(hours));
  const subtotal = labor + BigInt(toCents(flatFees)) * 100n;

  const subtotalCents = divideHalfUp(subtotal, 100n);
  const totalCents = divideHalfUp(
    subtotal * BigInt(10_000 - toHundredths(discountPct)),
    1_000_000n,
  );
  return {
    labor: toDollars(divideHalfUp(labor, 100n)),
    subtotal: toDollars(subtotalCents),
    discount: toDollars(subtotalCents - totalCents),
    total: toDollars(totalCents),
  };
}

export function totalsOf(estimate: Charges & { lines: readonly Line[]; lbsPerCuFt: number }) {
  const totalCuFt = volumeOf(estimate.lines);
  return {
    totalCuFt,
    weightLbs: weightOf(totalCuFt, estimate.lbsPerCuFt),
    total: priceOf(estimate).total,
  };
}
