import type { PropsWithChildren } from 'react';
import type { ScanState } from '../../../../domain/field/lines';
import { heights, space } from '../../../constants/tokens';
import { themedStyles } from '../../../hooks/themedStyles';
import { Row } from '../../primitives/Flex';
import { Touchable } from '../../primitives/Touchable';
import { IconTile } from '../../ui/IconTile';
import { RoundCheck } from '../../ui/StateDisc';

interface CheckRowProps extends PropsWithChildren {
  /** Names the check. */
  label: string;
  state: ScanState;
  onToggle: () => void;
}

/** An inventory row whose round check ticks by hand. The rest of the row is its children's. */
export function CheckRow({ label, state, onToggle, children }: CheckRowProps) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={state === 'scanned'}
        onPress={onToggle}
        style={styles.check}
      >
        {state === 'absent' ? (
          <IconTile round icon="remove" tone="warning" />
        ) : (
          <RoundCheck checked={state === 'scanned'} />
        )}
      </Touchable>
      {children}
    </Row>
  );
}

export const CHECK_ROW_HEIGHT = heights.glove + space.xs + 1;

const useStyles = themedStyles(({ colors }) => ({
  row: { minHeight: CHECK_ROW_HEIGHT, borderBottomWidth: 1, borderColor: colors.hairline },
  check: {
    width: 52,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
  },
}));
