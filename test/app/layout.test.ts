import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useLayout } from '../../src/hooks/useLayout';

test.each([
  [1180, 1, { size: 'wide', isNarrow: false }],
  [1180, 2, { size: 'phone', isNarrow: false }],
  [820, 0.8, { size: 'tablet', isNarrow: false }],
  [390, 1, { size: 'phone', isNarrow: false }],
  [390, 2, { size: 'phone', isNarrow: true }],
])('a window %d points wide at font scale %d gets the layout %j', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 820, scale: 2, fontScale } });
  expect(renderHook(useLayout).result.current).toMatchObject(expected);
});
