import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/palette';
import { space } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { Column, Row } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { IconTile } from './IconTile';

interface RailStopProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  /** The rail ends here. */
  last?: boolean;
}

/** A disc on a rail, with its words beside it. Stack them with no gap: a route, a timeline. */
export function RailStop({ icon, tone, last, children }: RailStopProps) {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconTile round icon={icon} tone={tone} />
        {!last && <View style={styles.rail} />}
      </Column>
      <Column fill style={!last && styles.spaced}>
        <View style={styles.words}>{children}</View>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rail: {
    flex: 1,
    width: 2,
    marginVertical: space.xxs,
    borderRadius: 1,
    backgroundColor: colors.outline,
    opacity: 0.35,
  },
  words: { minHeight: 32, justifyContent: 'center' },
  spaced: { paddingBottom: space.lg },
}));
