import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import type { ColorRole } from '../../constants/palette';
import { useTheme } from '../../context/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: whatever holds an icon carries the name that is read out. */
export const Icon = memo(function Icon({ name, size = 20, color = 'supporting' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
