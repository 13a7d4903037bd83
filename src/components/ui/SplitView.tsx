import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { widths } from '../../constants/tokens';
import { useIsOverlayOpen } from '../../context/OverlayProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { useLayout } from '../../hooks/useLayout';
import { Row } from '../primitives/Flex';
import { Pane } from '../primitives/Pane';

interface SplitViewProps {
  list: ReactElement;
  /** Nothing while nothing is selected. */
  detail: ReactNode;
  /** Fills the second pane until something is selected. */
  invitation: ReactElement;
  /** A new value moves the keyboard focus to `detail`, so that Tab skips the rows of a long list. */
  selectedId?: string;
}

/** Both panes stay mounted in every layout, so turning the device loses nothing in either. */
export function SplitView({ list, detail: latestDetail, invitation, selectedId }: SplitViewProps) {
  const styles = useStyles();
  const { isWide } = useLayout();
  // The list shows the new selection at once, while its detail renders in the background.
  const detail = useDeferredValue(latestDetail);
  const hasDetail = Boolean(detail);

  const detailPane = useRef<View>(null);
  const focusedId = useRef<string>(undefined);
  // An open sheet holds the focus and restores it on closing, so the move waits until then.
  const isOverlayOpen = useIsOverlayOpen();
  useEffect(() => {
    if (Platform.OS !== 'web' || isOverlayOpen || focusedId.current === selectedId) return;
    focusedId.current = selectedId;
    if (selectedId) detailPane.current?.focus();
  }, [selectedId, isOverlayOpen]);

  return (
    <Row fill align="stretch">
      <Pane hidden={hasDetail && !isWide} style={isWide ? styles.beside : undefined}>
        {list}
      </Pane>
      {(hasDetail || isWide) && (
        <View ref={detailPane} tabIndex={-1} style={styles.detail}>
          {hasDetail ? detail : invitation}
        </View>
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  detail: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  beside: { width: widths.listPane, borderRightWidth: 1, borderColor: colors.hairline },
}));
