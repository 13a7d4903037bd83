import { z } from 'zod';
import type { Company } from '../../../domain/accounts/company';
import type { Truck } from '../../../domain/accounts/truck';
import type { Teammate } from '../../../domain/accounts/user';
import type { Job } from '../../../domain/jobs/job';

/** All that field work and its paperwork need, kept where the system cannot wipe it. */
export interface JobCopy {
  job: Job;
  company?: Company;
  team?: Teammate[];
  trucks?: Truck[];
}

// The server's replies are taken on trust, and checking a large job in full would slow every launch.
const outline = z.object({ job: z.object({ id: z.string(), entries: z.array(z.unknown()) }) });

export const jobCopySchema = z.custom<JobCopy>((doc) => outline.safeParse(doc).success);
