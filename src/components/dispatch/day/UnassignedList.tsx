import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Trip } from '../../../../domain/schedule/trips';
import { space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { Icon } from '../../primitives/Icon';
import { Caption } from '../../primitives/Text';
import { EmptyState } from '../../ui/states/EmptyState';
import { cardProps, type BoardProps } from '../cards/cardProps';
import { ListCard } from '../cards/ListCard';
import { DropSlot } from '../drag/DropSlot';
import { useDragState, useDropZone } from '../drag/useDrag';
import { useScroller } from '../drag/useScroller';
import { NoJobs } from './DayParts';

/** The day's trips that have no truck. Dropping a card here takes its truck and crew away. */
export function UnassignedList({ trips, ...board }: BoardProps & { trips: readonly Trip[] }) {
  const { t } = useTranslation();
  const [list, scrolled, scroll] = useScroller('y');
  const zone = useDropZone({
    targetOf: () => ({ kind: 'unassigned' }),
    scrolled,
    scrollBy: ({ y }) => scroll(y),
  });
  const hasJobs = board.schedule.tripsOn(board.date).length > 0;

  return (
    <View
      ref={zone}
      role="region"
      aria-label={t('dispatch.board.unassigned')}
      collapsable={false}
      style={styles.zone}
    >
      <Animated.ScrollView ref={list} contentContainerStyle={styles.cards}>
        {trips.map((trip) => (
          <View key={trip.key}>
            <ListCard draggable {...cardProps(board, trip)} />
            <Vacancy trip={trip} />
          </View>
        ))}
        {!hasJobs && <NoJobs {...board} />}
        {hasJobs && trips.length === 0 && (
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('dispatch.board.allAssigned')}
            message={t('dispatch.board.dragBackHint')}
          />
        )}
      </Animated.ScrollView>
      <UnassignSlot />
    </View>
  );
}

function Vacancy({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  if (!useDragState((state) => state.trip?.key === trip.key)) return null;
  return (
    <DropSlot>
      <Icon name="move-outline" />
      <Caption color="text" weight="bold">
        {t('dispatch.board.moving', { number: trip.job.number })}
      </Caption>
      <Caption align="center">{t('dispatch.board.movingHint')}</Caption>
    </DropSlot>
  );
}

function UnassignSlot() {
  const { t } = useTranslation();
  if (!useDragState(({ trip, target }) => Boolean(trip?.truckId) && target?.kind === 'unassigned'))
    return null;
  return (
    <DropSlot tone="accent">
      <Icon name="file-tray-outline" size={28} color="accent" />
      <Caption color="accent" weight="bold">
        {t('dispatch.board.dropToUnassign')}
      </Caption>
    </DropSlot>
  );
}

const styles = StyleSheet.create({ zone: { flex: 1 }, cards: { flexGrow: 1, gap: space.md } });
