import type { Estimate } from '../estimates/estimate';
import { STARTING_RATES, type Company } from './company';

export const SET_UP_STEPS = ['company', 'rates', 'trucks', 'team', 'estimate', 'book'] as const;
export type SetUpStep = (typeof SET_UP_STEPS)[number];

interface YoungCompany {
  company: Company;
  trucks: number;
  /** On the team or invited to it. */
  people: number;
  estimates: readonly Pick<Estimate, 'status'>[];
}

/** Read from the company's records, so that every device agrees and nothing is ticked by hand. */
export const setUpProgress = ({
  company,
  trucks,
  people,
  estimates,
}: YoungCompany): Record<SetUpStep, boolean> => ({
  company: company.address !== '' && company.phone !== '',
  // Whoever prices a move at the starting rate has found it right.
  rates:
    company.defaultHourlyRate !== STARTING_RATES.defaultHourlyRate ||
    company.crewRates.length > 0 ||
    estimates.length > 0,
  trucks: trucks > 0,
  team: people > 1,
  estimate: estimates.length > 0,
  book: estimates.some(({ status }) => status === 'accepted'),
});
