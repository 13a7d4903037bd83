import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../../constants/tokens';
import { createTokenStyles } from './createTokenStyles';

const POSITIONS = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;
const ALIGN = { ...POSITIONS, stretch: 'stretch', baseline: 'baseline' } as const;
const JUSTIFY = { ...POSITIONS, between: 'space-between' } as const;

export interface FlexProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  wrap?: boolean;
  /** Takes the room that is left in its parent. */
  fill?: boolean;
}

function renderFlex(
  { gap, padding, align, justify, wrap, fill, style, ...props }: FlexProps,
  baseStyle?: ViewStyle,
) {
  return (
    <View
      {...props}
      style={[
        baseStyle,
        gap && gaps[gap],
        padding && paddings[padding],
        align && alignments[align],
        justify && justifications[justify],
        wrap && styles.wrap,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export const Column = (props: FlexProps) => renderFlex(props);
export const Row = (props: FlexProps) => renderFlex(props, styles.row);

export const gaps = createTokenStyles(space, (gap) => ({ gap }));
export const paddings = createTokenStyles(space, (padding) => ({ padding }));
const alignments = createTokenStyles(ALIGN, (alignItems) => ({ alignItems }));
const justifications = createTokenStyles(JUSTIFY, (justifyContent) => ({ justifyContent }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
