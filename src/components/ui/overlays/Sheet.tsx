import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Platform, View } from 'react-native';
import { motion, radius, space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';
import { Row } from '../../primitives/Flex';
import { ScrollArea } from '../../primitives/ScrollArea';
import { Button } from '../Button';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetSize } from './SheetPanel';

export interface SheetProps
  extends PropsWithChildren, SheetSize, Pick<ScreenHeaderProps, 'title' | 'caption' | 'icon'> {
  /** Pinned under the title, such as a search field. */
  header?: ReactElement | false;
  /** Buttons, pinned in a row under the body. */
  footer?: ReactElement | false;
  /** False for a body that scrolls and pads itself, or must not scroll: a list, a signature pad. */
  scroll?: boolean;
  /** It holds unsaved input, so closing it asks first. */
  dirty?: boolean;
  /** Mounts the panel in the first frame, for a sheet that the user opens and types into at once. */
  immediate?: boolean;
  onClose: () => void;
}

/** A deferred panel mounts too late for the web modal to move the focus into it. */
function focusOnMount(button: View | null): void {
  if (Platform.OS === 'web') button?.focus();
}

/** Open for as long as it is rendered, so each opening starts with fresh state. */
export function Sheet({
  title,
  caption,
  icon,
  header,
  footer,
  scroll = true,
  dirty = false,
  immediate = false,
  onClose,
  children,
  ...size
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmDiscard = useConfirmDiscard();
  const [isLeaving, setIsLeaving] = useState(false);
  // The dimmed window answers the tap, while the panel renders in the background.
  const showsPanel = useDeferredValue(true, immediate);

  async function dismiss() {
    if (!dirty || (await confirmDiscard())) setIsLeaving(true);
  }

  const onLeft = useEffectEvent(onClose);
  useEffect(() => {
    if (!isLeaving) return;
    const timer = setTimeout(() => onLeft(), motion.leaveMs);
    return () => clearTimeout(timer);
  }, [isLeaving]);

  return (
    <Overlay label={title} onDismiss={dismiss}>
      {showsPanel && (
        <SheetPanel
          {...size}
          isLeaving={isLeaving}
          swipeable={!dirty}
          onSwipedAway={() => setIsLeaving(true)}
        >
          <View style={styles.header}>
            <ScreenHeader title={title} caption={caption} icon={icon}>
              <Button
                ref={immediate ? undefined : focusOnMount}
                variant="plain"
                iconOnly
                icon="close"
                label={t('common.actions.close')}
                onPress={dismiss}
                style={styles.close}
              />
            </ScreenHeader>
            {header}
          </View>
          {scroll ? (
            <ScrollArea alwaysBounceVertical={false} contentContainerStyle={styles.scrolling}>
              {children}
            </ScrollArea>
          ) : (
            <View style={styles.fixed}>{children}</View>
          )}
          {footer && (
            <Row wrap gap="sm" style={styles.footer}>
              {footer}
            </Row>
          )}
        </SheetPanel>
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, fills }) => ({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  close: { borderRadius: radius.round, backgroundColor: fills.neutral },
  scrolling: { paddingTop: space.xs },
  fixed: { flexGrow: 1, flexShrink: 1 },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
