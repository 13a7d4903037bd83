import { useState, useTransition } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { weekOf } from '../../../../domain/calendar';
import { radius, space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Row } from '../../primitives/Flex';
import { ScrollArea } from '../../primitives/ScrollArea';
import { Touchable } from '../../primitives/Touchable';
import { Card } from '../../ui/Card';
import { cardProps, type BoardProps } from '../cards/cardProps';
import { WeekCard } from '../cards/WeekCard';
import { useDragState, useDropZone } from '../drag/useDrag';
import { useScroller } from '../drag/useScroller';
import { DayLoad } from './DayLoad';

type WeekProps = BoardProps & { onOpenDay: (date: string) => void };

/** More than the tallest window shows. A busy week has hundreds, so the rest mount on scroll. */
const CARDS_PER_BATCH = 12;

/** A column for each day. A card dropped on another keeps its window, truck and crew. */
export function WeekBoard({ onOpenDay, ...board }: WeekProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const days = weekOf(board.date);
  const [list, scrolled, scroll] = useScroller('y');
  const zone = useDropZone({
    targetOf({ at, size }) {
      const date = days[Math.floor((at.x / size.width) * days.length)];
      return date ? { kind: 'day', date } : null;
    },
    scrolled,
    scrollBy: ({ y }) => scroll(y),
  });
  const [cardLimit, setCardLimit] = useState(CARDS_PER_BATCH);
  const [isExtending, startExtending] = useTransition();
  const hasMoreCards = days.some((date) => board.schedule.tripsOn(date).length > cardLimit);

  function extendNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && hasMoreCards && !isExtending)
      startExtending(() => setCardLimit(cardLimit + CARDS_PER_BATCH));
  }

  return (
    <View ref={zone} role="region" aria-label={t('dispatch.toolbar.week')} style={styles.board}>
      <Row align="stretch" style={styles.headers}>
        {days.map((date, index) => (
          <Touchable
            key={date}
            onPress={() => onOpenDay(date)}
            style={[styles.header, index > 0 && styles.divided]}
          >
            <DayLoad {...board} date={date} />
          </Touchable>
        ))}
      </Row>
      <Animated.ScrollView
        ref={list}
        onScroll={({ nativeEvent }) => extendNearEnd(nativeEvent)}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {days.map((date, index) => (
          <View
            key={date}
            role="group"
            aria-label={format.fullDate(date)}
            style={[styles.day, index > 0 && styles.divided]}
          >
            <Wash date={date} />
            {board.schedule
              .tripsOn(date)
              .slice(0, cardLimit)
              .map((trip) => (
                <WeekCard key={trip.key} {...cardProps(board, trip)} />
              ))}
          </View>
        ))}
      </Animated.ScrollView>
    </View>
  );
}

function Wash({ date }: { date: string }) {
  const styles = useStyles();
  const hovered = useDragState(({ target }) => target?.kind === 'day' && target.date === date);
  return hovered && <View style={styles.wash} />;
}

/** The week on a phone. */
export const WeekList = ({ onOpenDay, ...board }: WeekProps) => (
  <ScrollArea contentContainerStyle={{ paddingTop: space.xs }}>
    {weekOf(board.date).map((date) => (
      <Card key={date} padding="md" onPress={() => onOpenDay(date)}>
        <DayLoad {...board} date={date} />
      </Card>
    ))}
  </ScrollArea>
);

const SEVENTH = `${100 / 7}%` as const;

const useStyles = themedStyles(({ colors, fills }) => ({
  board: {
    flex: 1,
    margin: space.lg,
    marginTop: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  headers: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  header: { width: SEVENTH, padding: space.sm, paddingBottom: space.md, outlineOffset: -2 },
  days: { flexGrow: 1, flexDirection: 'row' },
  day: { width: SEVENTH, gap: 6, padding: space.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.hairline },
  wash: { position: 'absolute', inset: 0, backgroundColor: fills.accent },
}));
