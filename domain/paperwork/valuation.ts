import type { Job } from '../jobs/job';
import { printed } from './printed';

export const VALUATIONS = ['full', 'released'] as const;
export type Valuation = (typeof VALUATIONS)[number];

/** Null until the customer has chosen: released value is only ever their own choice. */
export const valuationOf = ({ pickup }: Pick<Job, 'pickup'>): Valuation | null =>
  VALUATIONS.find((each) => each === pickup.formFields.valuation) ?? null;

const LEAST_DOLLARS_A_POUND = 6;

/** On an interstate move full value is the default, and has a floor (49 CFR 375.201 and .203). */
export function valuationInWords(job: Pick<Job, 'pickup' | 'moveType'>): string {
  const choice = valuationOf(job);
  if (choice === 'released') return 'Released value: 60 cents a pound per article, at no charge';
  if (job.moveType !== 'interstate') return choice ? 'Full value protection' : 'Not chosen';
  const floor = `at no less than ${printed.money(LEAST_DOLLARS_A_POUND)} a pound of the shipment`;
  return `Full value protection${choice ? '' : ' by default'}, ${floor}`;
}
