import type { Company } from '../accounts/company';
import type { Job } from '../jobs/job';

interface Named {
  id: string;
  name: string;
}

/** All that a job's paperwork is filled in from. */
export interface Sources {
  job: Job;
  company: Company;
  team: readonly Named[];
  trucks: readonly Named[];
}

export const nameIn = (list: readonly Named[], id: string | null | undefined): string =>
  list.find((each) => each.id === id)?.name ?? '';
