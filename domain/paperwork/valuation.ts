import type { Job } from '../jobs/job';

export const VALUATIONS = ['full', 'released'] as const;
export type Valuation = (typeof VALUATIONS)[number];

/** Null until the customer has chosen: released value is only ever their own choice. */
export const valuationOf = ({ pickup }: Pick<Job, 'pickup'>): Valuation | null =>
  VALUATIONS.find((each) => each === pickup.formFields.valuation) ?? null;

export function valuationInWords(job: Pick<Job, 'pickup' | 'moveType'>): string {
  switch (valuationOf(job)) {
    case 'full':
      return 'Full value protection';
    case 'released':
      return 'Released value: 60 cents a pound per article, at no charge';
    case null:
      return job.moveType === 'interstate' ? 'Full value protection, by default' : 'Not chosen';
  }
}
