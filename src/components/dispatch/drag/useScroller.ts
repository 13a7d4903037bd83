import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

/** For an `Animated.ScrollView` that a drag reads and moves: its ref, its offset and a nudge. */
export function useScroller(axis: 'x' | 'y') {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(ref);
  function scrollBy(distance: number) {
    if (distance === 0) return;
    ref.current?.scrollTo({ [axis]: Math.max(0, offset.get() + distance), animated: false });
  }
  return [ref, offset, scrollBy] as const;
}
