import type { Customer } from '../../domain/customers/customer';
import type { Estimate } from '../../domain/estimates/estimate';
import type { Job, JobSummary } from '../../domain/jobs/job';

/** The records that can be changed with no signal. */
export const SUBJECTS = ['customer', 'estimate', 'job'] as const;
export type Subject = (typeof SUBJECTS)[number];

/** Each as a list carries it. */
export interface Rows {
  customer: Customer;
  estimate: Estimate;
  job: JobSummary;
}

interface Details {
  customer: Customer;
  estimate: Estimate;
  job: Job;
}
export type Whole<S extends Subject> = Rows[S] & Details[S];

export const isWholeJob = (record: object): record is Job => 'entries' in record;

/** Rises with all that happens to a record, including field work that leaves its version alone. */
export const progressOf = (record: Rows[Subject]): number =>
  record.version +
  (isWholeJob(record)
    ? record.entries.length +
      record.timeline.length +
      record.media.filter((file) => file.uploaded).length
    : 0);

/** Accepted on this device, and still waiting for the server to give the job its number. */
export const isBookingPending = (estimate: Estimate): boolean =>
  estimate.status === 'accepted' && estimate.jobId === null;
