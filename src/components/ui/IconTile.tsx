import { View } from 'react-native';
import type { Tone } from '../../constants/palette';
import { radius } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeProvider';
import { Icon, type IconName } from '../primitives/Icon';

const ICON_SIZES = { 24: 15, 32: 18, 40: 22, 48: 26, 64: 32 } as const;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
  round?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 32, round }: IconTileProps) {
  const { fills } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: round ? radius.round : radius.control,
        backgroundColor: fills[tone],
      }}
    >
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}
