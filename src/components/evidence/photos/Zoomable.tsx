import { useImperativeHandle, type PropsWithChildren, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface ZoomHandle {
  toggle(): void;
}

interface ZoomableProps extends PropsWithChildren {
  ref: Ref<ZoomHandle>;
  onSwipe: (by: 1 | -1) => void;
}

const TAP_ZOOM = 2.5;
const MOST_ZOOM = 6;
const SWIPE_POINTS = 60;

/** Pinch or double-tap to zoom. A drag moves a zoomed picture, and otherwise turns to the next. */
export function Zoomable({ ref, onSwipe, children }: ZoomableProps) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const moveTo = (toX: number, toY: number) => {
    'worklet';
    const spare = (scale.get() - 1) / 2;
    const { width, height } = size.get();
    x.set(clamp(toX, -width * spare, width * spare));
    y.set(clamp(toY, -height * spare, height * spare));
  };

  /** The point, counted from the middle, stays under the finger. */
  const toggleAt = (atX: number, atY: number) => {
    'worklet';
    const next = scale.get() > 1 ? 1 : TAP_ZOOM;
    scale.set(withTiming(next));
    x.set(withTiming(atX * (1 - next)));
    y.set(withTiming(atY * (1 - next)));
  };
  useImperativeHandle(ref, () => ({ toggle: () => toggleAt(0, 0) }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const growth = clamp(scale.get() * scaleChange, 1, MOST_ZOOM) / scale.get();
    const atX = focalX - size.get().width / 2;
    const atY = focalY - size.get().height / 2;
    scale.set(scale.get() * growth);
    moveTo(atX + (x.get() - atX) * growth, atY + (y.get() - atY) * growth);
  });
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      if (scale.get() > 1) moveTo(x.get() + changeX, y.get() + changeY);
      else x.set(translationX);
    })
    .onEnd(({ translationX }, success) => {
      if (scale.get() > 1) return;
      x.set(withTiming(0));
      if (success && Math.abs(translationX) > SWIPE_POINTS) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_POINTS / 2)
    .onStart((tap) => toggleAt(tap.x - size.get().width / 2, tap.y - size.get().height / 2));

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
