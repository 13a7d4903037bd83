import type { Tone } from '../../constants/palette';
import { radius } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeProvider';
import { initials } from '../../localization/formats/nameFormats';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';

const LETTERING = { 28: 'small', 32: 'small', 36: 'caption', 40: 'caption', 56: 'body' } as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof LETTERING;
  tone?: Tone;
  /** Marks the signed-in person. */
  solid?: boolean;
  /** Reads the name out. For an avatar that has no name written beside it. */
  standalone?: boolean;
}

export function Avatar({ name, size = 32, tone, solid, standalone }: AvatarProps) {
  const { colors, fills } = useTheme();
  const wash = tone ? fills[tone] : colors.hairline;
  return (
    <Column
      role="img"
      aria-label={name}
      aria-hidden={!standalone}
      accessible={standalone}
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor: solid ? colors.text : wash,
      }}
    >
      <Text
        variant={LETTERING[size]}
        weight="bold"
        color={solid ? 'page' : tone}
        allowFontScaling={false}
      >
        {initials(name)}
      </Text>
    </Column>
  );
}
