import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `scroll` at mount and whenever `resetKey` changes. A browser can lose an offset that was
 * set in a hidden screen, so there the call waits until the screen is shown.
 */
export function useScrollReset(resetKey: string | undefined, scroll: () => void): void {
  const navigation = useNavigation();
  const resetScroll = useEffectEvent(scroll);
  useEffect(() => {
    if (navigation.isFocused()) return void resetScroll();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      resetScroll();
    });
    return unsubscribe;
  }, [navigation, resetKey]);
}
