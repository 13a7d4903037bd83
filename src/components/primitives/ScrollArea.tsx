import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { space, widths, type Space } from '../../constants/tokens';

export interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  gap?: Space;
  /** Caps and centres the content. */
  width?: 'dialog' | 'form' | 'reading';
}

/** A padded column that scrolls, and whose buttons take the first tap while the keyboard is up. */
export function ScrollArea({
  gap = 'md',
  width,
  contentContainerStyle,
  ...props
}: ScrollAreaProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
      contentContainerStyle={[
        styles.content,
        { gap: space[gap], maxWidth: width && widths[width] },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', alignSelf: 'center', padding: space.lg },
});
