import { summarizeRoute } from '../../../../domain/jobs/routeSummary';
import { getAgreedRoute } from '../../../../domain/paperwork/route';
import type { Trip } from '../../../../domain/schedule/trips';
import { useTranslation } from '../../../context/TranslationProvider';
import { Caption } from '../../primitives/Text';
import { RouteLine } from '../../ui/RouteLine';

/** Both ends of the move, or the address that a pickup or a delivery on its own goes to. */
export function TripRoute({ trip: { job, split, phase } }: { trip: Trip }) {
  const { t } = useTranslation();
  const route = getAgreedRoute(job);
  return split ? (
    <Caption numberOfLines={1}>
      <Caption color="transit" weight="bold">
        {t(`dispatch.phases.${phase}`)}
      </Caption>
      {` · ${phase === 'pickup' ? route.origin : route.dest}`}
    </Caption>
  ) : (
    <RouteLine {...summarizeRoute(route)} />
  );
}
