import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from '../../constants/palette';
import { typography, weights } from '../../constants/typography';
import { arePropsEquivalent } from './arePropsEquivalent';
import { useTextColorStyles } from './colorStyles';
import { createTokenStyles } from './createTokenStyles';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  /** For the system face. Figures, titles and subtitles come in one weight. */
  weight?: keyof typeof weights;
  align?: 'center' | 'right';
  /** Digits of equal width, for money and counts. */
  tabular?: boolean;
  /** Takes the room that is left in a row. */
  fill?: boolean;
  heading?: 1 | 2 | 3;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  fill,
  heading,
  style,
  ...props
}: TextProps) {
  const colorStyles = useTextColorStyles();
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      {...props}
      style={[
        styles.wrapping,
        variants[variant],
        colorStyles[color],
        weight && weightStyles[weight],
        align && styles[align],
        tabular && styles.tabular,
        fill && styles.fill,
        style,
      ]}
    />
  );
}, arePropsEquivalent);

/** Small supporting text: the second line of a row, a hint, a count. */
export const Caption = (props: TextProps) => (
  <Text variant="caption" color="supporting" {...props} />
);

const variants = StyleSheet.create(typography);
const weightStyles = createTokenStyles(weights, (fontWeight) => ({ fontWeight }));

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
