import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

// With a hardware keyboard or a scanner, iOS reports its shortcut bar as a keyboard.
const TALLEST_BAR = 100;

function onKeyboardChange(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const useIsKeyboardOpen = () =>
  useSyncExternalStore(
    onKeyboardChange,
    () => Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) > TALLEST_BAR,
  );
