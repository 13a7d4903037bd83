import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/palette';
import { radius } from '../../constants/tokens';
import { useFillStyles } from '../primitives/colorStyles';
import { createSquareStyles } from '../primitives/createTokenStyles';
import { Icon, type IconName } from '../primitives/Icon';

const ICON_SIZES = { 24: 15, 32: 18, 40: 22, 48: 26, 64: 32 } as const;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
  round?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'accent',
  size = 32,
  round,
}: IconTileProps) {
  const fills = useFillStyles();
  return (
    <View style={[styles.tile, sizes[size], fills[tone], round && styles.round]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
});

const sizes = createSquareStyles(ICON_SIZES);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  round: { borderRadius: radius.round },
});
