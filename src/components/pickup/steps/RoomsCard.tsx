import { groupBy } from '../../../../domain/groupBy';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Caption } from '../../primitives/Text';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';
import { useLineList } from '../guide/useLineList';
import type { GuidedProps } from '../StepProps';

/** The load room by room, for the walk-through with the customer. */
export function RoomsCard({ job, phase, guide }: GuidedProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const listLines = useLineList();
  const { open } = useAppNavigation();
  const offersLabels = useSession().status === 'signedIn' && phase === 'pickup';
  const rooms = [...groupBy(guide.work.items, (item) => item.room)];
  if (rooms.length === 0) return null;

  return (
    <SectionCard
      icon="home-outline"
      title={t('pickup.arrival.rooms')}
      caption={format.cuFt(job.totalCuFt)}
      action={
        offersLabels && {
          icon: 'qr-code-outline',
          label: t('navigation.routes.Labels'),
          onPress: () => open('Labels', { jobId: job.id }),
        }
      }
    >
      <RowGroup>
        {rooms.map(([room, items]) => (
          <ListRow
            key={room}
            title={room || t('pickup.arrival.noRoom')}
            caption={listLines(items)}
            trailing={
              <Caption tabular>{t('pickup.arrival.load', { count: items.length })}</Caption>
            }
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
