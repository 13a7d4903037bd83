import type { User } from '../accounts/user';
import type { JobSummary } from '../jobs/job';
import { jobAllows } from '../jobs/states';
import { canWorkPhase } from '../permissions';
import type { Phase } from './entry';

type Progress = Pick<
  JobSummary,
  'status' | 'arrivedAt' | 'pickedUpAt' | 'deliveryArrivedAt' | 'deliveredAt'
>;

/** `waiting`: for a truck, or for the pickup. `closed`: the office cancelled or closed the job. */
export type Stage = 'waiting' | 'ready' | 'underWay' | 'finished' | 'closed';

const MARKS = {
  pickup: { action: 'runPickup', arrived: 'arrivedAt', finished: 'pickedUpAt' },
  delivery: { action: 'deliver', arrived: 'deliveryArrivedAt', finished: 'deliveredAt' },
} as const;

export function stageOf(job: Progress, phase: Phase): Stage {
  const { action, arrived, finished } = MARKS[phase];
  if (job.status === 'cancelled') return 'closed';
  if (job[finished] !== null) return 'finished';
  if (job.status === 'delivered') return 'closed';
  if (!jobAllows(job.status, action)) return 'waiting';
  return job[arrived] === null ? 'ready' : 'underWay';
}

/** The drive counts as part of the delivery. */
export const currentPhase = (job: Pick<Progress, 'pickedUpAt'>): Phase =>
  job.pickedUpAt === null ? 'pickup' : 'delivery';

export const canRunNow = (user: User, job: JobSummary, phase = currentPhase(job)): boolean =>
  canWorkPhase(user, job, phase) && ['ready', 'underWay'].includes(stageOf(job, phase));
