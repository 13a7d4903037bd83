import { StyleSheet, View, type ViewProps } from 'react-native';

interface PaneProps extends ViewProps {
  /** Out of sight, touch and the tab order, but still laid out, so it keeps its scroll position. */
  hidden: boolean;
}

export const Pane = ({ hidden, style, ...props }: PaneProps) => (
  <View
    {...props}
    // Otherwise Fabric flattens a visible pane, and each toggle re-parents its native views.
    collapsable={false}
    aria-hidden={hidden}
    style={[style ?? styles.fill, hidden && styles.hidden]}
  />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    visibility: 'hidden',
    // The browser keeps the pane's layout, and skips style, layout and paint work inside it.
    contentVisibility: 'hidden',
    pointerEvents: 'none',
  },
});
