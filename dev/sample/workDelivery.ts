import type { Job } from '../../domain/jobs/job';
import { crewTablet, scanOf, scratchOn } from './crewTablet';
import type { Clerk, Office } from './Office';

const HOURS_OVER = [0.5, -0.25, 1, 0, 0.75];

/** Unloads a job whose pickup began at `start`. Every fourth arrives with a new scratch. */
export async function workDelivery(
  office: Office,
  lead: Clerk,
  job: Job,
  start: number,
): Promise<Job> {
  const { record, signAndFinish, upload } = crewTablet(office, lead, job, 'delivery', start);
  const hours = job.hours + (HOURS_OVER[job.number % HOURS_OVER.length] ?? 0);
  const scratched = job.number % 4 === 1 ? job.items.slice(0, 1) : [];

  await record(job.hours * 38, [{ type: 'arrived' }]);
  await record(hours * 55, [...job.items.map(scanOf), ...scratched.map(scratchOn)]);
  await record(hours * 60, [{ type: 'hours_confirmed', suggested: hours, actual: hours }]);
  await signAndFinish(hours * 60 + 4);
  return upload();
}
