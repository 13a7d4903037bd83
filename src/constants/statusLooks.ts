import type { EstimateStatus } from '../../domain/estimates/estimate';
import type { JobStatus } from '../../domain/jobs/states';
import type { IconName } from '../components/primitives/Icon';
import type { Tone } from './palette';

export type Status = JobStatus | EstimateStatus;

export const statusLooks: Record<Status, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  sent: { tone: 'info', icon: 'paper-plane-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle-outline' },
  declined: { tone: 'danger', icon: 'close-circle-outline' },
  booked: { tone: 'neutral', icon: 'bookmark-outline' },
  assigned: { tone: 'info', icon: 'people-outline' },
  in_progress: { tone: 'warning', icon: 'time-outline' },
  picked_up: { tone: 'transit', icon: 'cube-outline' },
  delivered: { tone: 'success', icon: 'checkmark-done-outline' },
  cancelled: { tone: 'danger', icon: 'close-circle-outline' },
};

/** The icon of a notice or toast that names none of its own. */
export const toneIcons: Record<Tone, IconName> = {
  accent: 'compass-outline',
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  transit: 'cube-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
};
