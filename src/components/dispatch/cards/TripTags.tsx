import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../domain/schedule/trips';
import { statusLooks } from '../../../constants/statusLooks';
import { Row } from '../../primitives/Flex';
import { Caption } from '../../primitives/Text';
import { IconTile } from '../../ui/IconTile';
import { NumberTag } from '../../ui/NumberTag';
import { Pill } from '../../ui/Pill';

const LATE = { tone: 'danger', icon: 'alarm-outline' } as const;

interface TripTagsProps {
  trip: Trip;
  late?: boolean;
  /** For a narrow card, whose own label says the status in words. */
  compact?: boolean;
}

export function TripTags({ trip: { job, status }, late, compact }: TripTagsProps) {
  const { t } = useTranslation();
  const look = late ? LATE : statusLooks[status];
  return compact ? (
    <Row gap="xs" justify="between">
      <Caption color="text" weight="bold" tabular>{`#${job.number}`}</Caption>
      <IconTile round size={24} {...look} />
    </Row>
  ) : (
    <Row gap="xs" justify="between">
      <NumberTag value={job.number} />
      <Pill {...look} label={late ? t('dispatch.card.late') : t(`common.status.${status}`)} />
    </Row>
  );
}
