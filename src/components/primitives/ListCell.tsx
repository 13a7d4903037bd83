import { memo } from 'react';
import { View, type ViewProps } from 'react-native';
import { arePropsEquivalent } from './arePropsEquivalent';

/** A rule in index.html finds the cells' container by this attribute. */
const DATA_SET = { listCell: true };

/**
 * FlashList's `CellRendererComponent`. Recycling scrambles the cells in the DOM, so `readingOrder`
 * gives Tab and screen readers the visual order. It is memoized, since a new `renderItem` renders
 * every cell again and most come out the same.
 */
export const ListCell = memo(function ListCell({
  index,
  style,
  ...props
}: ViewProps & { index: number }) {
  return <View {...props} dataSet={DATA_SET} style={[style, { readingOrder: String(index) }]} />;
}, arePropsEquivalent);
