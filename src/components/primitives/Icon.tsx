import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import type { ColorRole } from '../../constants/palette';
import { useTheme } from '../../context/ThemeProvider';
import { TruckGlyph } from './TruckGlyph';

export type IconName = keyof typeof Ionicons.glyphMap | 'truck-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: whatever holds an icon carries the name that is read out. */
export const Icon = memo(function Icon({ name, size = 20, color = 'supporting' }: IconProps) {
  const { colors } = useTheme();
  if (name === 'truck-outline') return <TruckGlyph size={size} color={colors[color]} />;
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
