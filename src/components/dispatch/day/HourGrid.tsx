import { startTransition, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { droppedStart } from '../../../../domain/schedule/drop';
import type { TruckDay } from '../../../../domain/schedule/truckDays';
import { startMinute, WORKING_DAY } from '../../../../domain/schedule/workingDay';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { Row } from '../../primitives/Flex';
import { cardProps, type BoardProps } from '../cards/cardProps';
import { GridCard } from '../cards/GridCard';
import { useDropZone } from '../drag/useDrag';
import { useScroller } from '../drag/useScroller';
import { DropPreview } from './DropPreview';
import { DAY_HEIGHT, GUTTER_WIDTH, HEADER_HEIGHT, layOut, minuteOf, yOf } from './gridLayout';
import { HourGutter, HourLines, NowLine } from './Hours';
import { TruckHeader } from './TruckHeader';

const LEAD_IN_MINUTES = 75;

/** The offset that shows the day's first trip, or else the start of the working day. */
function morningOf(days: readonly TruckDay[]) {
  const first = Math.min(WORKING_DAY.start, ...days.flatMap(({ trips }) => trips.map(startMinute)));
  return { x: 0, y: yOf(Math.max(0, first - LEAD_IN_MINUTES)) };
}

interface HourGridProps extends BoardProps {
  days: readonly TruckDay[];
  width: number;
}

/** A column for each truck. The trucks' names and the hours stay in view as it scrolls. */
export function HourGrid({ days, width, ...board }: HourGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { schedule, date, now } = board;
  const columns = useMemo(() => layOut(days, width - GUTTER_WIDTH), [days, width]);
  const [across, scrolledX, scrollX] = useScroller('x');
  const [down, scrolledY, scrollY] = useScroller('y');
  const time = now.date === date ? now.time : null;

  const zone = useDropZone({
    targetOf({ trip, from, at }) {
      const x = at.x - GUTTER_WIDTH + scrolledX.get();
      const column = columns.find(({ left, width: span }) => x >= left && x < left + span);
      if (!column || at.x < GUTTER_WIDTH) return null;
      const minuteAt = (y: number, scrolled: number) => minuteOf(y - HEADER_HEIGHT + scrolled);
      const start =
        at.y < HEADER_HEIGHT
          ? startMinute(trip)
          : droppedStart(
              trip,
              minuteAt(at.y, scrolledY.get()),
              from.x > 0 && trip.date === date ? minuteAt(from.y, 0) : null,
            );
      return { kind: 'truck', truckId: column.truck.id, date, start };
    },
    scrolled: scrolledY,
    scrollBy({ x, y }) {
      scrollX(x);
      scrollY(y);
    },
  });

  // The columns in view are painted first, and the rest mount in the background.
  const [rendersAllColumns, setRendersAllColumns] = useState(false);
  useEffect(() => startTransition(() => setRendersAllColumns(true)), []);
  const mountedColumns = columns.filter(
    ({ left }) => rendersAllColumns || left < width - GUTTER_WIDTH,
  );

  const [firstOffset] = useState(() => morningOf(days));
  useScrollReset(date, () => down.current?.scrollTo({ ...morningOf(days), animated: false }));

  return (
    <View
      ref={zone}
      role="region"
      aria-label={t('dispatch.board.label')}
      collapsable={false}
      style={styles.grid}
    >
      <HourGutter scrolled={scrolledY} time={time} />
      <Animated.ScrollView ref={across} horizontal bounces={false}>
        <View>
          <Row align="stretch" style={styles.headers}>
            {mountedColumns.map((column) => (
              <TruckHeader key={column.truck.id} column={column} schedule={schedule} />
            ))}
          </Row>
          <Animated.ScrollView
            ref={down}
            contentOffset={firstOffset}
            tabIndex={0}
            bounces={false}
            showsVerticalScrollIndicator={false}
            style={styles.hours}
            contentContainerStyle={styles.day}
          >
            <HourLines />
            {time && <NowLine time={time} />}
            {mountedColumns.map(({ truck, cards, left, width: span }) => (
              <View
                key={truck.id}
                role="group"
                aria-label={truck.name}
                style={[styles.column, { width: span }]}
              >
                {cards.map(({ trip, box }) => (
                  <GridCard key={trip.key} box={box} {...cardProps(board, trip)} />
                ))}
              </View>
            ))}
            <DropPreview columns={columns} schedule={schedule} />
          </Animated.ScrollView>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flex: 1, flexDirection: 'row' },
  headers: { height: HEADER_HEIGHT },
  hours: { flex: 1 },
  day: { flexDirection: 'row', height: DAY_HEIGHT },
  // A browser skips the layout and paint of columns that are scrolled out of view.
  column: { borderLeftWidth: 1, borderColor: colors.hairline, contentVisibility: 'auto' },
}));
