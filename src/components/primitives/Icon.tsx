import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import type { ColorRole } from '../../constants/palette';
import { useTheme } from '../../context/ThemeProvider';
import { useTextColorStyles } from './colorStyles';
import { TruckGlyph } from './TruckGlyph';

export type IconName = keyof typeof Ionicons.glyphMap | 'truck-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

const glyphStyles: Record<number, TextStyle> = {};

const getGlyphStyle = (fontSize: number): TextStyle =>
  (glyphStyles[fontSize] ??= StyleSheet.create({
    glyph: {
      fontSize,
      fontFamily: Ionicons.getFontFamily(),
      fontWeight: 'normal',
      userSelect: 'none',
    },
  }).glyph);

/** Decoration only: whatever holds an icon carries the name that is read out. */
export const Icon = memo(function Icon({ name, size = 20, color = 'supporting' }: IconProps) {
  const { colors } = useTheme();
  const colorStyles = useTextColorStyles();
  if (name === 'truck-outline') return <TruckGlyph size={size} color={colors[color]} />;
  // The font is loaded at launch. <Ionicons> would check that again and compile an inline style.
  return (
    <Text aria-hidden allowFontScaling={false} style={[getGlyphStyle(size), colorStyles[color]]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
