import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import type { ColorRole } from '../../constants/palette';
import { space } from '../../constants/tokens';
import { typography } from '../../constants/typography';
import { useTheme } from '../../context/ThemeProvider';
import { abbreviated, ticksUpTo } from './axis';

export interface Series {
  label: string;
  color: ColorRole;
  values: number[];
}

export interface BarChartProps {
  label: string;
  series: Series[];
  /** Later series are parts of the first and are drawn over it, in place of beside it. */
  overlaid?: boolean;
  /** Stands before each figure on the axis. */
  unit?: string;
  categories: string[];
  selected: number;
  onSelect: (index: number) => void;
}

const HEIGHT = 190;
const PLOT = { top: space.sm, bottom: HEIGHT - space.xl, left: 46 };
const WIDEST_BAR = 40;
const ROOM_A_LABEL = 76;

export function BarChart({
  label,
  series,
  overlaid,
  unit = '',
  categories,
  selected,
  onSelect,
}: BarChartProps) {
  const { colors, fills } = useTheme();
  const [width, setWidth] = useState(0);
  const ticks = ticksUpTo(Math.max(...series.flatMap(({ values }) => values)));
  const yOf = (value: number) =>
    PLOT.bottom - (value / Math.max(...ticks)) * (PLOT.bottom - PLOT.top);
  const slot = (width - PLOT.left) / categories.length;
  const middleOf = (index: number) => PLOT.left + slot * (index + 0.5);
  const abreast = overlaid ? 1 : series.length;
  const bar = Math.min(WIDEST_BAR, (slot * 0.7) / abreast);
  const labelEvery = Math.ceil(ROOM_A_LABEL / slot);
  const lettering = {
    fill: colors.supporting,
    fontSize: typography.small.fontSize,
    fontFamily: typography.small.fontFamily,
  };

  function pointAt({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.locationX - PLOT.left) / slot);
    if (index in categories) onSelect(index);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={pointAt}
      onResponderRelease={pointAt}
    >
      {slot > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Rect
            x={middleOf(selected) - slot / 2}
            width={slot}
            height={PLOT.bottom}
            rx={space.xs}
            fill={fills.neutral}
            opacity={0.6}
          />
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={PLOT.left}
                x2={width}
                y1={yOf(tick)}
                y2={yOf(tick)}
                stroke={colors.hairline}
              />
              <SvgText
                {...lettering}
                x={PLOT.left - space.sm}
                y={yOf(tick) + space.xs}
                textAnchor="end"
              >
                {unit + abbreviated(tick)}
              </SvgText>
            </G>
          ))}
          {series.map(({ color, values }, place) =>
            values.map((value, index) => (
              <Rect
                key={`${place} ${index}`}
                x={middleOf(index) + bar * ((place % abreast) - abreast / 2)}
                y={yOf(value)}
                width={bar * 0.92}
                height={PLOT.bottom - yOf(value)}
                rx={Math.min(3, bar / 4)}
                fill={colors[color]}
              />
            )),
          )}
          {categories.map(
            (category, index) =>
              index % labelEvery === 0 &&
              middleOf(index) + ROOM_A_LABEL / 3 < width && (
                <SvgText
                  key={index}
                  {...lettering}
                  x={middleOf(index)}
                  y={HEIGHT - space.xs}
                  textAnchor="middle"
                >
                  {category}
                </SvgText>
              ),
          )}
        </Svg>
      )}
    </View>
  );
}

// Touches go to the chart and not to a bar in it, so that they are measured from its left edge.
const styles = StyleSheet.create({ chart: { height: HEIGHT, pointerEvents: 'box-only' } });
