import { useEffect, type PropsWithChildren } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Columns } from '../../primitives/Columns';
import { Row } from '../../primitives/Flex';
import { Card } from '../Card';

const PULSE_MS = 800;

/** Pulses the bones inside it, and tells a screen reader that something is loading. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      style={[styles.skeleton, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function Bone({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }) {
  return <View style={[useStyles().bone, { width, height }]} />;
}

export const CardBones = () => (
  <Card gap="sm">
    <Row justify="between">
      <Bone width={60} height={24} />
      <Bone width={92} height={24} />
    </Row>
    <Bone width="55%" height={18} />
    <Bone width="80%" />
  </Card>
);

export const DetailBones = () => (
  <>
    <Card>
      <Bone width="45%" height={24} />
      <Bone width="65%" />
      <Bone height={56} />
    </Card>
    <Columns>
      <CardBones />
      <CardBones />
    </Columns>
  </>
);

const useStyles = themedStyles(({ colors }) => ({
  skeleton: { flexShrink: 1, gap: space.md, overflow: 'hidden' },
  bone: { borderRadius: radius.control, backgroundColor: colors.hairline },
}));
