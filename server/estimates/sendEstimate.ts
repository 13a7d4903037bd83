import type { Estimate, EstimateSending } from '../../domain/estimates/estimate';
import { queueMail } from '../mail/queueMail';
import type { Work } from '../writes/work';
import { assertMay, holdEstimate, saveRevision } from './revise';

export async function sendEstimate(
  work: Work,
  id: string,
  { version, emailTo }: EstimateSending,
): Promise<Estimate> {
  const { stores, companyId, now } = work;
  const current = await holdEstimate(work, id);
  assertMay('send', current, version);
  if (emailTo) {
    await queueMail(stores, {
      kind: 'estimate',
      companyId,
      aboutId: id,
      to: emailTo,
      queuedAt: now,
    });
  }
  return saveRevision(work, current, { status: 'sent', sentAt: now });
}
