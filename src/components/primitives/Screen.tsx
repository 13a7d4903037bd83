import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { space, widths } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { Column } from './Flex';
import { ScrollArea, type ScrollAreaProps } from './ScrollArea';

interface ScreenProps extends PropsWithChildren, Pick<ScrollAreaProps, 'width'> {
  /** Pinned above the body: a ScreenHeader, then any search or filters. */
  header?: ReactElement | false;
  /** Pinned under the body, and above the keyboard: totals and the main action. */
  footer?: ReactElement | false;
  /** False for a body that scrolls and pads itself, such as a list or a board. */
  scroll?: boolean;
}

/** A page or a pane. The app's frame keeps it clear of the system bars and the keyboard. */
export function Screen({ header, footer, scroll = true, width, children }: ScreenProps) {
  const styles = useStyles();
  const capped = [styles.bar, width && { maxWidth: widths[width] }];
  return (
    <Column fill>
      {header && <View style={[capped, styles.header]}>{header}</View>}
      {scroll ? (
        <ScrollArea width={width} contentContainerStyle={header && styles.underHeader}>
          {children}
        </ScrollArea>
      ) : (
        <Column fill style={width && [styles.centered, { maxWidth: widths[width] }]}>
          {children}
        </Column>
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={capped}>{footer}</View>
        </View>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { width: '100%', alignSelf: 'center', gap: space.md, paddingHorizontal: space.lg },
  centered: { width: '100%', alignSelf: 'center' },
  header: { paddingTop: space.lg, paddingBottom: space.sm },
  underHeader: { paddingTop: space.xs },
  footer: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
}));
