import { View } from 'react-native';
import { space } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { useLayout } from '../../hooks/useLayout';
import { Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Inset } from './Inset';

/** Labelled values side by side, two to a line on a phone. */
export function FactStrip({ facts }: { facts: readonly { label: string; value: string }[] }) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  return (
    <Inset padding={undefined}>
      <Row wrap align="stretch" style={styles.cells}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={[styles.cell, isPhone && styles.half]}>
            <Caption>{label}</Caption>
            <Text weight="bold" tabular>
              {value}
            </Text>
          </View>
        ))}
      </Row>
    </Inset>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Every cell draws its top and left lines; the outer ones are pulled out of view.
  cells: { marginTop: -1, marginLeft: -1 },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
  half: { width: '50%' },
}));
