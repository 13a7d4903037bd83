import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { widths } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { useLayout } from '../../hooks/useLayout';
import { Column, Row } from '../primitives/Flex';
import { Pane } from '../primitives/Pane';

interface SplitViewProps {
  list: ReactElement;
  /** Nothing while nothing is selected. */
  detail: ReactNode;
  /** Fills the second pane until something is selected. */
  invitation: ReactElement;
}

/** Both panes stay mounted in every layout, so turning the device loses nothing in either. */
export function SplitView({ list, detail: latestDetail, invitation }: SplitViewProps) {
  const styles = useStyles();
  const { isWide } = useLayout();
  // The list shows the new selection at once, while its detail renders in the background.
  const detail = useDeferredValue(latestDetail);
  const hasDetail = Boolean(detail);
  return (
    <Row fill align="stretch">
      <Pane hidden={hasDetail && !isWide} style={isWide ? styles.beside : undefined}>
        {list}
      </Pane>
      {(hasDetail || isWide) && <Column fill>{hasDetail ? detail : invitation}</Column>}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  beside: { width: widths.listPane, borderRightWidth: 1, borderColor: colors.hairline },
}));
