import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../domain/schedule/trips';
import { Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Caption } from '../../primitives/Text';

/** Both addresses, or the one that a pickup or a delivery on its own goes to. */
export function TripRoute({ trip: { job, split, phase } }: { trip: Trip }) {
  const { t } = useTranslation();
  return split ? (
    <Caption numberOfLines={1}>
      <Caption color="transit" weight="bold">
        {t(`dispatch.phases.${phase}`)}
      </Caption>
      {` · ${phase === 'pickup' ? job.origin : job.dest}`}
    </Caption>
  ) : (
    <Row gap="xs">
      <Caption numberOfLines={1}>{job.origin}</Caption>
      <Icon name="arrow-forward" size={13} />
      <Caption numberOfLines={1}>{job.dest}</Caption>
    </Row>
  );
}
