import type { Estimate } from '../../../domain/estimates/estimate';
import { useTranslation } from '../../context/TranslationProvider';
import { isBookingPending } from '../../sync/records';
import { Pill } from '../ui/Pill';
import { StatusPill } from '../ui/StatusPill';

export function EstimateStatusPill({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  if (!isBookingPending(estimate)) return <StatusPill status={estimate.status} />;
  return <Pill tone="warning" icon="time-outline" label={t('estimates.bookingPending')} />;
}
