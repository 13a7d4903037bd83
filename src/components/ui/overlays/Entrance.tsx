import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, type ViewProps } from 'react-native';
import { motion } from '../../../constants/tokens';

/**
 * Fades in while it slides `from` points down (or up, if negative) to its place. Sign In shows
 * toasts too, so this uses the built-in Animated and keeps Reanimated out of the entry chunk.
 */
export function Entrance({ from, style, ...props }: ViewProps & { from: number }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduceMotion) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: reduceMotion ? 0 : motion.enterMs,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [from, 0] });
  return (
    <Animated.View {...props} style={[style, { opacity: progress, transform: [{ translateY }] }]} />
  );
}
