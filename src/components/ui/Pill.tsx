import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/palette';
import { radius, space } from '../../constants/tokens';
import { useFillStyles } from '../primitives/colorStyles';
import { Row } from '../primitives/Flex';
import { Icon, type IconName } from '../primitives/Icon';
import { Caption } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

export const Pill = memo(function Pill({ label, tone = 'neutral', icon, onPress }: PillProps) {
  const fills = useFillStyles();
  const pill = (
    <Row gap="xs" style={[styles.pill, fills[tone]]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Caption color={tone} weight="bold" tabular numberOfLines={1}>
        {label}
      </Caption>
    </Row>
  );
  if (!onPress) return pill;
  return (
    <Touchable onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  // Tall enough for a thumb, yet it takes no more room than the pill.
  target: { paddingVertical: 9, marginVertical: -9, borderRadius: radius.card },
});
