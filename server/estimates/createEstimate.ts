import { randomUUID } from 'node:crypto';
import type { Estimate, NewEstimate } from '../../domain/estimates/estimate';
import { settleFees } from '../../domain/estimates/fees';
import { readCompany } from '../companies/readCompany';
import { idTaken } from '../errors';
import type { Work } from '../writes/work';
import { priced } from './priced';

export async function createEstimate(
  work: Work,
  { id = randomUUID(), ...given }: NewEstimate,
): Promise<Estimate> {
  const { stores, companyId, user, now } = work;
  const { defaultHourlyRate, lbsPerCuFt } = await readCompany(work);
  const fields = { hourlyRate: defaultHourlyRate, lbsPerCuFt, ...given, ...settleFees(given) };
  const estimate: Estimate = {
    id,
    companyId,
    ...fields,
    ...(await priced(work, fields)),
    status: 'draft',
    declineReason: '',
    jobId: null,
    jobNumber: null,
    createdBy: user.id,
    createdAt: now,
    updatedAt: now,
    sentAt: null,
    answeredAt: null,
    version: 1,
  };
  if (!(await stores.estimates.add(estimate))) {
    throw idTaken(await stores.estimates.find(companyId, id), 'estimate');
  }
  work.changed('estimate', id);
  return estimate;
}
