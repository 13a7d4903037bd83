import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Tone } from '../../constants/palette';
import { radius, type Space } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { gaps, paddings } from '../primitives/Flex';
import { Touchable } from '../primitives/Touchable';

interface CardProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Space;
  padding?: Space;
  /** A coloured edge, usually the tone of a status. */
  stripe?: Tone;
  /** The card whose detail is open. */
  selected?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

export function Card({
  gap = 'md',
  padding = 'lg',
  stripe,
  selected,
  onPress,
  style,
  children,
  ...props
}: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const look = [styles.card, gaps[gap], paddings[padding], selected && styles.selected, style];
  const content = (
    <>
      {stripe && (
        <View style={styles.lining}>
          <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />
        </View>
      )}
      {selected && <View style={[styles.lining, styles.ring]} />}
      {children}
    </>
  );

  return onPress ? (
    <Touchable aria-current={selected} {...props} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View {...props} style={look}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.resting,
  },
  selected: { backgroundColor: colors.inset },
  lining: {
    position: 'absolute',
    inset: -1,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  ring: { borderWidth: 2, borderColor: colors.brand },
  stripe: { flex: 1, width: 5 },
}));
