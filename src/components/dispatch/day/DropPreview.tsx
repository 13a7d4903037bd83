import { StyleSheet, View } from 'react-native';
import { isConflict, type Schedule } from '../../../../domain/schedule/Schedule';
import { stintOf } from '../../../../domain/schedule/truckDays';
import { useTheme } from '../../../context/ThemeProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Caption } from '../../primitives/Text';
import { DropSlot } from '../drag/DropSlot';
import { useDropOutcome } from '../useDropOutcome';
import { boxOf, DAY_HEIGHT, type TruckColumn } from './gridLayout';

/** Where on the grid the lifted card would land. */
export function DropPreview({
  columns,
  schedule,
}: {
  columns: readonly TruckColumn[];
  schedule: Schedule;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const outcome = useDropOutcome(schedule);
  const column = columns.find(({ truck }) => truck.id === outcome?.trip.truckId);
  if (!outcome || !column) return null;

  const { trip, warnings, problem } = outcome;
  const { left, width } = column;
  const tone = problem || warnings.some(isConflict) ? 'danger' : 'accent';
  return (
    <>
      <View style={[styles.wash, { left, width, backgroundColor: colors.brand }]} />
      <DropSlot tone={tone} style={boxOf(stintOf(trip, trip.date), left, width)}>
        {!problem && (
          <Caption color={tone} weight="bold" align="center">
            {t(`dispatch.board.${tone === 'danger' ? 'dropAnyway' : 'dropToAssign'}`)}
          </Caption>
        )}
      </DropSlot>
    </>
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', height: DAY_HEIGHT, opacity: 0.05, pointerEvents: 'none' },
});
