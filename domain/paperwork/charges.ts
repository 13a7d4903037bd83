import { priceOf } from '../estimates/price';
import type { Job, Quote } from '../jobs/job';
import { toCents, toDollars } from '../money';
import { typedNumber } from '../typedNumber';
import { dollarsSchema } from '../values';
import { printed } from './printed';

export const typedDollars = typedNumber(dollarsSchema);

type Priced = Pick<Job, 'quote' | 'pickup'>;

/** The estimate's total, unless both sides revised it on the bill of lading before loading. */
export const agreedTotal = ({ quote, pickup }: Priced): number =>
  typedDollars.safeParse(pickup.formFields.revisedTotal).data ?? quote.total;

/**
 * The most that an interstate mover may demand at delivery: all of a binding estimate, or 110% of a
 * non-binding one (49 CFR 375.407). It is a ceiling, so it rounds down.
 */
export const ceilingAtDelivery = (job: Priced): number =>
  toDollars(Math.floor((toCents(agreedTotal(job)) * (job.quote.binding ? 100 : 110)) / 100));

export interface Charges {
  total: number;
  /** The most that may be asked at the door. Null unless the move is interstate. */
  atTheDoor: number | null;
}

/** The estimate's formula on the hours worked. A binding estimate keeps its price. */
export function chargesFor(job: Priced & Pick<Job, 'moveType'>, hours: number): Charges {
  const total = job.quote.binding ? agreedTotal(job) : priceOf({ ...job.quote, hours }).total;
  const isCapped = job.moveType === 'interstate';
  return { total, atTheDoor: isCapped ? Math.min(total, ceilingAtDelivery(job)) : null };
}

/** "4 hours at $150.00 an hour, plus $50.00 in fees, less 10%" */
export const formulaInWords = ({ hours, hourlyRate, flatFees, discountPct }: Quote): string =>
  [
    `${printed.hours(hours)} at ${printed.money(hourlyRate)} an hour`,
    flatFees > 0 && `plus ${printed.money(flatFees)} in fees`,
    discountPct > 0 && `less ${printed.number(discountPct)}%`,
  ]
    .filter(Boolean)
    .join(', ');
