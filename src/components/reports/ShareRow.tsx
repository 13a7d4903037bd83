import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormat } from '../../context/FormatProvider';
import { useTheme } from '../../context/ThemeProvider';
import { Text } from '../primitives/Text';
import { ListRow } from '../ui/ListRow';

const SIDE = 36;
const RING = { cx: SIDE / 2, cy: SIDE / 2, r: 14, strokeWidth: 6, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

/** A name, the facts behind its share, and the share as a ring and a figure. */
export function ShareRow({
  name,
  facts,
  percent,
}: {
  name: string;
  facts: string[];
  percent: number;
}) {
  const format = useFormat();
  const { colors } = useTheme();
  return (
    <ListRow
      accessible
      title={name}
      caption={facts.join(' · ')}
      leading={
        <View aria-hidden>
          <Svg width={SIDE} height={SIDE}>
            <Circle {...RING} stroke={colors.hairline} />
            <Circle
              {...RING}
              stroke={colors.brand}
              strokeDasharray={[(AROUND * percent) / 100, AROUND]}
              transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
            />
          </Svg>
        </View>
      }
      trailing={
        <Text variant="subtitle" tabular>
          {format.percent(Math.round(percent))}
        </Text>
      }
    />
  );
}
