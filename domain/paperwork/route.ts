import type { JobSummary } from '../jobs/job';

/** The job's addresses, with any correction made on the bill of lading. */
export const getAgreedRoute = (job: JobSummary): Pick<JobSummary, 'origin' | 'dest'> => ({
  origin: job.correctedOrigin ?? job.origin,
  dest: job.correctedDest ?? job.dest,
});
