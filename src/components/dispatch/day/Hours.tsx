import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { toMinutes, toTime } from '../../../../domain/calendar';
import { radius, space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Text } from '../../primitives/Text';
import { DAY_HEIGHT, GUTTER_WIDTH, HEADER_HEIGHT, HOUR_HEIGHT, yOf } from './gridLayout';

const HOUR_MARKS = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);
/** An hour's label gives way to the time now when they are this close. */
const CROWDED_MINUTES = 18;

interface HourGutterProps {
  scrolled: SharedValue<number>;
  /** The time now, if the day shown is today. */
  time: string | null;
}

export const HourGutter = memo(function HourGutter({ scrolled, time }: HourGutterProps) {
  const styles = useStyles();
  const format = useFormat();
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: -scrolled.get() }] }));
  const marks = HOUR_MARKS.filter(
    (mark) => !time || Math.abs(mark - toMinutes(time)) > CROWDED_MINUTES,
  );
  return (
    <View aria-hidden style={styles.gutter}>
      <View style={styles.corner} />
      <View style={styles.window}>
        <Animated.View style={[styles.scale, following]}>
          {marks.map((mark) => (
            <View key={mark} style={[styles.mark, { top: yOf(mark) }]}>
              <Text variant="small" color="supporting">
                {format.hour(toTime(mark))}
              </Text>
            </View>
          ))}
          {time && (
            <View style={[styles.mark, styles.nowMark, { top: yOf(toMinutes(time)) }]}>
              <View style={styles.now}>
                <Text variant="small" color="onSolid" weight="bold" tabular>
                  {format.dial(time)}
                </Text>
              </View>
            </View>
          )}
        </Animated.View>
      </View>
    </View>
  );
});

export const HourLines = memo(function HourLines() {
  const styles = useStyles();
  return HOUR_MARKS.map((mark) => <View key={mark} style={[styles.line, { top: yOf(mark) }]} />);
});

export function NowLine({ time }: { time: string }) {
  const styles = useStyles();
  return <View style={[styles.line, styles.nowLine, { top: yOf(toMinutes(time)) - 1 }]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  gutter: { width: GUTTER_WIDTH },
  corner: {
    height: HEADER_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  window: { flex: 1, overflow: 'hidden' },
  scale: { position: 'absolute', width: '100%', height: DAY_HEIGHT, willChange: 'transform' },
  mark: {
    position: 'absolute',
    right: space.sm,
    height: HOUR_HEIGHT,
    marginTop: -HOUR_HEIGHT / 2,
    justifyContent: 'center',
  },
  nowMark: { right: 0 },
  now: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  line: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.hairline },
  nowLine: { height: 2, backgroundColor: colors.brand },
}));
