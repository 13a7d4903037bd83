import type { Job } from '../jobs/job';

/** The job's addresses, with any correction made on the bill of lading. */
export const getAgreedRoute = ({ origin, dest, pickup }: Job): Pick<Job, 'origin' | 'dest'> => ({
  origin: pickup.formFields.origin ?? origin,
  dest: pickup.formFields.dest ?? dest,
});
