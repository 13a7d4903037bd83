import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeProvider';

const CARTONS = [
  [12, 172],
  [54, 172],
  [33, 132],
] as const;
const AXLES = [172, 352];

/** A truck and the last cartons, drawn in the theme's own colours. */
export const MovingDay = memo(function MovingDay() {
  const { colors, fills } = useTheme();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height="100%" viewBox="0 0 420 216">
        <Path d="M40 210a175 175 0 0 1 350 0z" fill={fills.accent} />
        <G stroke={colors.text} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M304 104h48c5 0 9 2 12 7l22 35c2 3 3 6 3 9v27c0 4-3 7-7 7h-78z"
            fill={colors.brand}
          />
          <Path d="M322 118h29l18 29h-47z" fill={colors.inset} />
          <Rect x={118} y={66} width={186} height={123} rx={10} fill={colors.inset} />
          <Path d="M322 160h11M2 210h416" />
          {AXLES.map((x) => (
            <G key={x}>
              <Circle cx={x} cy={190} r={19} fill={colors.text} />
              <Circle cx={x} cy={190} r={9} fill={colors.card} />
            </G>
          ))}
          {CARTONS.map(([x, y]) => (
            <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
              <Rect width={40} height={38} rx={4} fill={colors.inset} />
              <Path d="M15 0h10v13H15z" fill={colors.brand} />
              <Path d="M8 29h9" />
            </G>
          ))}
        </G>
        <Circle cx={211} cy={122} r={27} fill={fills.accent} />
        <Path
          d="m199 123 9 9 16-19"
          fill="none"
          stroke={colors.brand}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 420, aspectRatio: 420 / 216 },
});
