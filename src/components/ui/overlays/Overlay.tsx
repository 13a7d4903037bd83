import { useEffect, useEffectEvent } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDevice } from '../../../context/DeviceProvider';
import { useOverlayLayer } from '../../../context/OverlayProvider';
import { Feedback } from './Feedback';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { Scrim } from './Scrim';

/**
 * The base of a sheet or a full-screen viewer: a window in which gestures, the keyboard, toasts
 * and questions all work. To stack one on another, render it among the other's children.
 */
export function Overlay({ children, ...window }: ModalWindowProps) {
  const { isOnTop } = useOverlayLayer();
  // A keyboard left open by the screen underneath would cover this one.
  useEffect(() => Keyboard.dismiss(), []);

  const { takeOverBack } = useDevice();
  const dismiss = useEffectEvent(window.onDismiss);
  useEffect(() => (isOnTop ? takeOverBack(() => dismiss()) : undefined), [isOnTop, takeOverBack]);

  return (
    <ModalWindow {...window}>
      {/* On Android this view ignores `pointerEvents`, so the scrim must be inside it. */}
      <GestureHandlerRootView>
        <Scrim onPress={window.onDismiss} />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      {isOnTop && <Feedback />}
    </ModalWindow>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
