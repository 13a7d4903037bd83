import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeProvider';

interface DropSlotProps extends Pick<ViewProps, 'style' | 'children'> {
  /** With none, it only marks where a card was. */
  tone?: 'accent' | 'danger';
}

/** A dashed outline over its parent, or over the box given as its style. */
export function DropSlot({ tone, style = StyleSheet.absoluteFill, children }: DropSlotProps) {
  const { colors, fills } = useTheme();
  const borderColor = colors[tone === 'accent' ? 'brand' : (tone ?? 'outline')];
  return (
    <View
      style={[
        styles.slot,
        style,
        { borderColor, backgroundColor: colors.page },
        tone && styles.sheer,
      ]}
    >
      <View style={[styles.words, tone && { backgroundColor: fills[tone] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  sheer: { opacity: 0.92 },
  words: {
    flex: 1,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
  },
});
