import { memo } from 'react';
import type { Schedule } from '../../../../domain/schedule/Schedule';
import type { TruckDay } from '../../../../domain/schedule/truckDays';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Column, Row } from '../../primitives/Flex';
import { Text } from '../../primitives/Text';
import { ProgressBar } from '../../ui/ProgressBar';
import { useDragState } from '../drag/useDrag';
import { getDropOutcome } from '../useDropOutcome';
import type { TruckColumn } from './gridLayout';

const STACKED_UNDER = 216;

export const TruckHeader = memo(function TruckHeader({
  column,
  schedule,
}: {
  column: TruckColumn;
  schedule: Schedule;
}) {
  const styles = useStyles();
  const hoveredLoad = useDragState(({ trip, target }) =>
    trip && target?.kind === 'truck' && target.truckId === column.truck.id
      ? schedule.loadWith(getDropOutcome(schedule, trip, target).trip)
      : 0,
  );
  return (
    <Column justify="center" style={[styles.header, { width: column.width }]}>
      <TruckLoad day={column} hoveredLoad={hoveredLoad} stacked={column.width < STACKED_UNDER} />
    </Column>
  );
});

interface TruckLoadProps {
  day: TruckDay;
  /** What the truck would carry with the card that is held over it. */
  hoveredLoad?: number;
  stacked?: boolean;
}

/** A truck's name, and the most that it carries at one time against what it holds. */
export function TruckLoad({ day: { truck, peakLoad }, hoveredLoad = 0, stacked }: TruckLoadProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const load = Math.max(peakLoad, hoveredLoad);
  const over = load > truck.capacityCuFt;
  const Titles = stacked ? Column : Row;
  return (
    <Column gap={stacked ? 'xs' : 'sm'}>
      <Titles gap={stacked ? undefined : 'sm'}>
        <Text fill={!stacked} variant="subtitle" heading={2} numberOfLines={1}>
          {truck.name}
        </Text>
        <Text variant="small" color="supporting" numberOfLines={1}>
          <Text
            variant="small"
            weight="bold"
            color={over ? 'danger' : load > peakLoad ? 'accent' : 'text'}
          >
            {format.number(load)}
          </Text>
          {` / ${format.cuFt(truck.capacityCuFt)}`}
        </Text>
      </Titles>
      <ProgressBar
        label={t('dispatch.board.load', { truck: truck.name })}
        value={peakLoad}
        pending={load - peakLoad}
        max={truck.capacityCuFt}
        color={over ? 'danger' : 'brand'}
      />
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    contentVisibility: 'auto',
  },
}));
