import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { isToCome, type Trip } from '../../../../domain/schedule/trips';
import { heights } from '../../../constants/tokens';
import type { Point } from '../../../device/geometry';
import { Icon } from '../../primitives/Icon';
import type { Drag } from './Drag';
import { useDrag, useDragState } from './useDrag';

interface DraggableProps extends PropsWithChildren {
  trip: Trip;
  handleAt: Pick<ViewStyle, 'top' | 'bottom' | 'left' | 'right'>;
  style?: StyleProp<ViewStyle>;
}

const HOLD_MS = 300;
const inBrowser = Platform.OS === 'web';

function panOf(drag: Drag, trip: Trip, mouseOnly: boolean) {
  const { pointer } = drag;
  const lift = (from: Point, by: PointerType) => {
    if (!mouseOnly || by === PointerType.MOUSE) drag.lift(trip, from);
  };
  const release = (at: Point | null) => {
    if (drag.store.getState().trip?.key === trip.key) drag.release(at);
  };
  return Gesture.Pan()
    .onStart(({ absoluteX: x, absoluteY: y, pointerType }) => {
      'worklet';
      pointer.set({ x, y });
      scheduleOnRN(lift, { x, y }, pointerType);
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      pointer.set({ x, y });
    })
    .onEnd(({ absoluteX: x, absoluteY: y }, success) => {
      'worklet';
      scheduleOnRN(release, success ? { x, y } : null);
    });
}

/**
 * A card that lifts at once by its handle. Elsewhere on it a swipe scrolls, and it lifts by a mouse
 * in a browser or by a long press on a tablet. A trip that has begun stays where it is.
 */
export function Draggable(props: DraggableProps) {
  return isToCome(props.trip) ? (
    <Liftable {...props} />
  ) : (
    <View style={props.style}>{props.children}</View>
  );
}

function Liftable({ trip, handleAt, style, children }: DraggableProps) {
  const drag = useDrag();
  const lifted = useDragState((state) => state.trip?.key === trip.key);
  const [byBody, byHandle] = useMemo(() => {
    const body = panOf(drag, trip, inBrowser);
    return [
      inBrowser ? body.minDistance(6) : body.activateAfterLongPress(HOLD_MS),
      panOf(drag, trip, false).minDistance(2),
    ] as const;
  }, [drag, trip]);
  // Someone else may move the job meanwhile, which takes this card and its gesture away.
  useEffect(() => (lifted ? () => drag.release(null) : undefined), [drag, lifted]);

  return (
    <View style={[style, lifted && styles.lifted]}>
      <GestureDetector gesture={byBody} touchAction="manipulation">
        <View collapsable={false} style={styles.body}>
          {children}
        </View>
      </GestureDetector>
      <GestureDetector gesture={byHandle}>
        <View
          aria-hidden
          collapsable={false}
          testID={`handle-${trip.key}`}
          style={[styles.handle, handleAt]}
        >
          <Icon name="reorder-two-outline" />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0.35 },
  body: { flexGrow: 1, flexShrink: 1 },
  handle: {
    position: 'absolute',
    width: heights.touch,
    height: heights.touch,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
