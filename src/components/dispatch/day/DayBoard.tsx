import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { truckDays } from '../../../../domain/schedule/truckDays';
import { radius, space } from '../../../constants/tokens';
import { Column, Row } from '../../primitives/Flex';
import { Inset } from '../../ui/Inset';
import type { BoardProps } from '../cards/cardProps';
import { DayTotals, NoTrucks, PlanButton, UnassignedHeading } from './DayParts';
import { HourGrid } from './HourGrid';
import { UnassignedList } from './UnassignedList';

export const SIDE_WIDTH = 236;
const BORDERS = 2;

/** The unassigned trips beside the hour grid. */
export function DayBoard(board: BoardProps) {
  const { schedule, date } = board;
  const days = useMemo(() => truckDays(schedule, date), [schedule, date]);
  const waiting = schedule.tripsOn(date).filter(({ truckId }) => truckId === null);
  const [width, setWidth] = useState(0);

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
          {days.length === 0 ? (
            <NoTrucks />
          ) : (
            width > 0 && <HourGrid days={days} width={width} {...board} />
          )}
        </Inset>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  board: { padding: space.lg, paddingTop: space.xs },
  side: { width: SIDE_WIDTH },
  totals: { minHeight: space.xxl, alignContent: 'center' },
  frame: { borderRadius: radius.card },
});
