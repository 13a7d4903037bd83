import type { Trip } from '../../../../domain/schedule/trips';
import { statusLooks } from '../../../constants/statusLooks';
import { useTranslation } from '../../../context/TranslationProvider';
import { Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { IconTile } from '../../ui/IconTile';
import { NumberTag } from '../../ui/NumberTag';
import { Pill } from '../../ui/Pill';

const LATE = { tone: 'danger', icon: 'alarm-outline' } as const;

export const lookOf = (trip: Trip, late?: boolean) => (late ? LATE : statusLooks[trip.status]);

interface TripTagsProps {
  trip: Trip;
  late?: boolean;
  /** For a narrow card, whose own label says the status in words. */
  compact?: boolean;
  /** With `compact`, names the trip's phase in place of the status icon. */
  showPhase?: boolean;
}

export function TripTags({ trip, late, compact, showPhase }: TripTagsProps) {
  const { t } = useTranslation();
  const { job, status } = trip;
  const look = lookOf(trip, late);
  return compact ? (
    <Row gap="xs" justify="between">
      <Caption color="text" weight="bold" tabular>{`#${job.number}`}</Caption>
      {showPhase ? (
        <Text variant="small" color={late ? 'danger' : 'transit'} weight="bold" numberOfLines={1}>
          {t(`dispatch.phases.${trip.phase}`)}
        </Text>
      ) : (
        <IconTile round size={24} {...look} />
      )}
    </Row>
  ) : (
    <Row gap="xs" justify="between">
      <NumberTag value={job.number} />
      <Pill {...look} label={late ? t('dispatch.card.late') : t(`common.status.${status}`)} />
    </Row>
  );
}
