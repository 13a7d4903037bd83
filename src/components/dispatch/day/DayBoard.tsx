import { memo, useMemo, useState } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { truckDays } from '../../../../domain/schedule/truckDays';
import { radius, space, widths } from '../../../constants/tokens';
import { useLayout } from '../../../hooks/useLayout';
import { Column, Row } from '../../primitives/Flex';
import { Inset } from '../../ui/Inset';
import type { BoardProps } from '../cards/cardProps';
import { DayTotals, NoTrucks, PlanButton, UnassignedHeading } from './DayParts';
import { HourGrid } from './HourGrid';
import { UnassignedList } from './UnassignedList';

export const SIDE_WIDTH = 236;
const BORDERS = 2;

/** Lets the grid render in the same pass as the rest of the board. `onLayout` corrects it. */
const estimateGridWidth = (hasRail: boolean) =>
  Dimensions.get('window').width -
  (hasRail ? widths.rail : 0) -
  SIDE_WIDTH -
  2 * space.lg -
  space.md -
  BORDERS;

/** The unassigned trips beside the hour grid. */
export const DayBoard = memo(function DayBoard(board: BoardProps) {
  const { schedule, date } = board;
  const days = useMemo(() => truckDays(schedule, date), [schedule, date]);
  const waiting = schedule.tripsOn(date).filter(({ truckId }) => truckId === null);
  const { isWide } = useLayout();
  const [width, setWidth] = useState(() => estimateGridWidth(isWide));

  return (
    <Row fill gap="md" align="stretch" style={styles.board}>
      <Column gap="sm" style={styles.side}>
        <UnassignedHeading count={waiting.length} />
        <UnassignedList trips={waiting} {...board} />
        <PlanButton {...board} />
      </Column>
      <Column fill gap="sm">
        <DayTotals {...board} style={styles.totals} />
        <Inset
          fill
          padding={undefined}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setWidth(layout.width - BORDERS)
          }
          style={styles.frame}
        >
          {days.length === 0 ? <NoTrucks /> : <HourGrid days={days} width={width} {...board} />}
        </Inset>
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  board: { padding: space.lg, paddingTop: space.xs },
  side: { width: SIDE_WIDTH },
  totals: { minHeight: space.xxl, alignContent: 'center' },
  frame: { borderRadius: radius.card },
});
