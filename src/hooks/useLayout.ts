import { useSyncExternalStore } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';
import { breakpoints } from '../constants/tokens';

const PHONE = { size: 'phone', isPhone: true, isWide: false, isNarrow: false } as const;
const TABLET = { size: 'tablet', isPhone: false, isWide: false, isNarrow: false } as const;
const WIDE = { size: 'wide', isPhone: false, isWide: true, isNarrow: false } as const;
/** A phone with large system text: content that normally shares a row is stacked. */
const NARROW_PHONE = { ...PHONE, isNarrow: true } as const;

/** The width that layout decisions use: a large font scale narrows it, as a browser's zoom does. */
export const getLayoutWidth = ({ width, fontScale }: ScaledSize) => width / Math.max(1, fontScale);

function getLayout() {
  const width = getLayoutWidth(Dimensions.get('window'));
  if (width >= breakpoints.wide) return WIDE;
  if (width >= breakpoints.tablet) return TABLET;
  return width >= breakpoints.phone ? PHONE : NARROW_PHONE;
}

function onResize(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Renders again only when the window crosses a breakpoint. */
export const useLayout = () => useSyncExternalStore(onResize, getLayout);
