import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../../constants/tokens';

/** Fades in while it slides `from` points down (or up, if negative) to its place. */
export function Entrance({ from, style, ...props }: ViewProps & { from: number }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: motion.enterMs })), [progress]);
  const arriving = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * from }],
  }));
  return <Animated.View {...props} style={[style, arriving]} />;
}
