import { Dimensions } from 'react-native';
import { breakpoints } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';

/** A phone in landscape is as wide as a tablet, but has no height for a tablet's bars. */
export function useWizardLayout() {
  const { isPhone, isWide } = useLayout();
  // 'screen' rather than 'window', whose height shrinks when the keyboard opens.
  const { width, height } = Dimensions.get('screen');
  const isPhoneLandscape = !isPhone && Math.min(width, height) < breakpoints.tablet;
  return {
    isPhoneLandscape,
    isCompact: isPhone || isPhoneLandscape,
    isWide: isWide && !isPhoneLandscape,
  };
}
