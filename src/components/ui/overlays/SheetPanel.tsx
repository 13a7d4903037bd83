import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, radius, space, widths } from '../../../constants/tokens';
import { themedStyles } from '../../../hooks/themedStyles';
import { useIsKeyboardOpen } from '../../../hooks/useIsKeyboardOpen';
import { useLayout } from '../../../hooks/useLayout';

export interface SheetSize {
  /** As high as there is room for, whatever it holds. */
  tall?: boolean;
  wide?: boolean;
}

interface SheetPanelProps extends PropsWithChildren, SheetSize {
  isLeaving: boolean;
  swipeable: boolean;
  onSwipedAway: () => void;
}

const GRIP_HEIGHT = 22;
/**
 * The gap above a full-height sheet, as a share of the available height. It must vary with that
 * height: on rotation BottomSheet starts moving for the new container, then ignores the correction
 * for the new content height if the target offset equals the current one.
 */
const TOP_GAP_RATIO = 0.03;
const ENTERING = { duration: motion.enterMs };

function Grip() {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.gripBar} />
    </View>
  );
}

/** The sliding surface of a sheet: on the bottom edge of a phone, floating on anything larger. */
export function SheetPanel({
  tall,
  wide,
  isLeaving,
  swipeable,
  onSwipedAway,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const homeBar = useIsKeyboardOpen() ? 0 : insets.bottom;
  const sheet = useRef<BottomSheet>(null);
  // Less than the window while the keyboard is up.
  const [room, setRoom] = useState(window.height);

  useEffect(() => {
    if (isLeaving) sheet.current?.close({ duration: motion.leaveMs });
  }, [isLeaving]);

  const lift = isPhone ? 0 : homeBar + space.xl;
  const topGap = Math.round(room * TOP_GAP_RATIO);
  const maxHeight = room - insets.top - topGap - GRIP_HEIGHT - lift;
  const sideGap = Math.max(space.xl, (window.width - (wide ? widths.reading : widths.form)) / 2);

  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      style={[styles.room, !isPhone && { marginHorizontal: sideGap }]}
    >
      <BottomSheet
        ref={sheet}
        // Detached, nothing clips it, so a browser has nothing to scroll when a field takes focus.
        detached
        bottomInset={lift}
        animationConfigs={ENTERING}
        enableOverDrag={false}
        // Only the grip drags, which leaves inputs, lists and signature pads their own gestures.
        enableContentPanningGesture={false}
        enablePanDownToClose={swipeable}
        onClose={onSwipedAway}
        handleComponent={Grip}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetView>
          <View
            style={[
              styles.surface,
              isPhone ? { paddingBottom: homeBar } : styles.floating,
              tall ? { height: maxHeight } : { maxHeight },
            ]}
          >
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const surface = {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  };
  return {
    room: { flex: 1, pointerEvents: 'box-none' },
    surface,
    floating: {
      paddingBottom: space.xs,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.sheet,
      borderBottomRightRadius: radius.sheet,
      overflow: 'hidden',
    },
    grip: {
      ...surface,
      height: GRIP_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderTopWidth: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    gripBar: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
  };
});
