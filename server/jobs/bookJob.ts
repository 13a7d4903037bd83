import { randomUUID } from 'node:crypto';
import type { Estimate } from '../../domain/estimates/estimate';
import { foldJob } from '../../domain/field/foldJob';
import { itemsFromLines } from '../../domain/jobs/item';
import type { Job } from '../../domain/jobs/job';
import { asDeliveryFields } from '../../domain/schedule/trips';
import { found } from '../errors';
import type { Work } from '../writes/work';
import { readJob } from './readJobs';
import { byCaller } from './revise';

export async function bookJob(work: Work, estimate: Estimate): Promise<Job> {
  const { stores, companyId } = work;
  const number = found(await stores.companies.takeJobNumber(companyId), 'company');
  const listed = itemsFromLines(number, estimate.lines, randomUUID);
  const job = {
    id: randomUUID(),
    companyId,
    number,
    customerId: estimate.customerId,
    estimateId: estimate.id,
    origin: estimate.originAddress,
    dest: estimate.destAddress,
    originAccess: estimate.originAccess,
    destAccess: estimate.destAccess,
    moveType: estimate.moveType,
    notes: '',
    date: estimate.moveDate,
    windowStart: null,
    windowEnd: null,
    truckId: null,
    crewIds: [],
    leadId: null,
    ...asDeliveryFields(null),
    hours: estimate.hours,
    crewSize: estimate.crewSize,
    status: 'booked' as const,
    closedAt: null,
    version: 1,
    scopeVersion: 1,
    reviewedVersion: 0,
    conflicts: [],
  };

  await stores.jobs.add({ ...job, ...foldJob(job, { listed, entries: [], stored: [] }) });
  await stores.jobs.setInventory(job.id, listed);
  await stores.jobs.addToTimeline(job.id, byCaller(work, { type: 'booked' }));
  work.changed('job', job.id);
  work.changed('customer', job.customerId);
  return readJob(work, job.id);
}
