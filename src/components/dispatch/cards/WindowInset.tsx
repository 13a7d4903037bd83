import { StyleSheet } from 'react-native';
import type { Trip } from '../../../../domain/schedule/trips';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { Caption } from '../../primitives/Text';
import { Inset } from '../../ui/Inset';
import type { TripWords } from '../useTripWords';

export function WindowInset({ trip, words }: { trip: Trip; words: TripWords }) {
  const format = useFormat();
  return (
    <Inset row wrap gap={undefined} padding={undefined} justify="between" style={styles.inset}>
      <Caption color={trip.windowStart ? 'text' : 'supporting'} weight="medium">
        {words.window(trip)}
      </Caption>
      <Caption>{format.cuFt(trip.job.totalCuFt)}</Caption>
    </Inset>
  );
}

const styles = StyleSheet.create({
  inset: { columnGap: space.xs, paddingHorizontal: space.sm, paddingVertical: 6 },
});
