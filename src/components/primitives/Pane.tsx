import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { clearTextSelection } from './clearTextSelection';

interface PaneProps extends ViewProps {
  /** Out of sight, touch and the tab order, but still laid out, so it keeps its scroll position. */
  hidden: boolean;
}

export const Pane = ({ hidden, style, ...props }: PaneProps) => (
  <View
    {...props}
    ref={hidden ? clearTextSelection : undefined}
    // Otherwise Fabric flattens a visible pane, and each toggle re-parents its native views.
    collapsable={false}
    aria-hidden={hidden}
    inert={hidden}
    style={[style ?? styles.fill, hidden && styles.hidden]}
  />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    // A browser then skips the contents for focus, clicks and rendering. `pointerEvents` is inherited
    // there, so it would restyle every descendant at each toggle.
    ...Platform.select<ViewStyle>({
      web: { contentVisibility: 'hidden', zIndex: -1 },
      default: { pointerEvents: 'none' },
    }),
  },
});
