import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { DropTarget } from '../../../../domain/schedule/drop';
import type { Trip } from '../../../../domain/schedule/trips';
import { space } from '../../../constants/tokens';
import type { Rect } from '../../../device/geometry';
import { Drag } from './Drag';
import { DragContext, useDrag, useDragState } from './useDrag';

interface DragAreaProps extends PropsWithChildren {
  /** What follows the pointer. */
  renderLifted: (trip: Trip) => ReactNode;
  onDrop: (trip: Trip, target: DropTarget) => void;
}

const LIFTED_WIDTH = 252;
const HEADROOM = 156;

export function DragArea({ renderLifted, onDrop, children }: DragAreaProps) {
  const pointer = useSharedValue({ x: 0, y: 0 });
  const [drag] = useState(() => new Drag(pointer));
  const dropped = useEffectEvent(onDrop);
  useEffect(() => drag.listen((trip, target) => dropped(trip, target)), [drag]);

  return (
    <DragContext value={drag}>
      <GestureHandlerRootView style={styles.area}>
        {children}
        <LiftedLayer renderLifted={renderLifted} />
      </GestureHandlerRootView>
    </DragContext>
  );
}

function LiftedLayer({ renderLifted }: Pick<DragAreaProps, 'renderLifted'>) {
  const trip = useDragState((state) => state.trip);
  const layer = useRef<View>(null);
  const [area, setArea] = useState<Rect | null>(null);
  useEffect(() => {
    if (trip)
      layer.current?.measureInWindow((x, y, width, height) => setArea({ x, y, width, height }));
  }, [trip]);

  return (
    <View ref={layer} aria-hidden collapsable={false} style={styles.layer}>
      {trip && area && <Follower area={area}>{renderLifted(trip)}</Follower>}
    </View>
  );
}

/** Rides above the pointer, where no hand hides it. */
function Follower({ area, children }: PropsWithChildren<{ area: Rect }>) {
  const { pointer } = useDrag();
  const position = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    const left = Math.min(x - area.x - LIFTED_WIDTH / 2, area.width - LIFTED_WIDTH - space.sm);
    return {
      transform: [
        { translateX: Math.max(left, space.sm) },
        { translateY: Math.max(y - area.y, HEADROOM) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.anchor, position]}>
      <View testID="lifted-card" style={styles.lifted}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  anchor: { width: LIFTED_WIDTH, height: 1, willChange: 'transform' },
  lifted: {
    position: 'absolute',
    width: '100%',
    bottom: -space.md,
    transform: [{ rotate: '-2deg' }],
  },
});
