import type { View } from 'react-native';

/** With a caret in a hidden `container`, Chromium searches all of it for a visible spot at each frame. */
export function clearTextSelection(container: View | null): void {
  const selection = getSelection();
  if (container instanceof Node && selection && container.contains(selection.anchorNode)) {
    selection.removeAllRanges();
  }
}
