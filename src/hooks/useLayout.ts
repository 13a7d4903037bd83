import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoints } from '../constants/tokens';

const PHONE = { size: 'phone', isPhone: true, isWide: false } as const;
const TABLET = { size: 'tablet', isPhone: false, isWide: false } as const;
const WIDE = { size: 'wide', isPhone: false, isWide: true } as const;

function currentLayout() {
  const { width } = Dimensions.get('window');
  if (width >= breakpoints.wide) return WIDE;
  return width >= breakpoints.tablet ? TABLET : PHONE;
}

function onResize(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Renders again only when the window crosses a breakpoint. */
export const useLayout = () => useSyncExternalStore(onResize, currentLayout);
