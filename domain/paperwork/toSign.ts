import type { Phase } from '../field/entry';
import { finishBlockers } from '../field/finishRule';
import { workOf } from '../field/work';
import type { Job } from '../jobs/job';
import { billOfLading } from './billOfLading';
import { deliveryReceipt } from './deliveryReceipt';
import { standingSignatures } from './signedDocument';
import type { Sources } from './sources';
import { valuationOf } from './valuation';

const WRITERS = { pickup: billOfLading, delivery: deliveryReceipt };

/** The text to sign and hash. The second signer is shown the very text that the first one signed. */
export const snapshotToSign = (sources: Sources, phase: Phase): string =>
  standingSignatures(sources.job, phase)[0]?.snapshot ?? JSON.stringify(WRITERS[phase](sources));

export type Unsettled = 'items' | 'hours' | 'valuation';

/** What has yet to change the document, and so would void a signature given now. */
export function unsettledBeforeSigning(job: Job, phase: Phase): Unsettled[] {
  const blockers = finishBlockers(workOf(job, phase)).filter(
    (blocker) => blocker === 'items' || blocker === 'hours',
  );
  const isUnsigned = standingSignatures(job, phase).length === 0;
  return phase === 'pickup' && isUnsigned && !valuationOf(job)
    ? [...blockers, 'valuation']
    : blockers;
}
