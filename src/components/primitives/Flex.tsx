import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../../constants/tokens';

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

export function Column({ gap, padding, align, justify, wrap, fill, style, ...props }: FlexProps) {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    padding: padding && space[padding],
    alignItems: align && ALIGN[align],
    justifyContent: justify && JUSTIFY[justify],
    flexWrap: wrap ? 'wrap' : undefined,
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export const Row = ({ align = 'center', style, ...props }: FlexProps) => (
  <Column align={align} {...props} style={[{ flexDirection: 'row' }, style]} />
);
