import { memo } from 'react';
import type { Tone } from '../../constants/palette';
import { radius } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { initials } from '../../localization/formats/nameFormats';
import { useFillStyles } from '../primitives/colorStyles';
import { createSquareStyles } from '../primitives/createTokenStyles';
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

export const Avatar = memo(function Avatar({
  name,
  size = 32,
  tone,
  solid,
  standalone,
}: AvatarProps) {
  const styles = useStyles();
  const fills = useFillStyles();
  return (
    <Column
      role="img"
      aria-label={name}
      aria-hidden={!standalone}
      accessible={standalone}
      align="center"
      justify="center"
      style={[styles.avatar, sizes[size], tone && fills[tone], solid && styles.solid]}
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
});

const sizes = createSquareStyles(LETTERING);

const useStyles = themedStyles(({ colors }) => ({
  avatar: { borderRadius: radius.round, backgroundColor: colors.hairline },
  solid: { backgroundColor: colors.text },
}));
