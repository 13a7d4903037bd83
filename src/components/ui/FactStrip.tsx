import { View } from 'react-native';
import { space } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { useLayout } from '../../hooks/useLayout';
import { Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Inset } from './Inset';

interface FactStripProps {
  facts: readonly { label: string; value: string }[];
  /** A long value, such as an e-mail address, takes a line of its own before it wraps. */
  unbroken?: boolean;
}

/** Labelled values side by side, two to a line on a phone. */
export function FactStrip({ facts, unbroken }: FactStripProps) {
  const styles = useStyles();
  const { isPhone, isNarrow } = useLayout();
  const hasTwoColumns = isPhone && !isNarrow && !unbroken;
  return (
    <Inset padding={undefined}>
      <Row wrap align="stretch" style={styles.cells}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={[styles.cell, hasTwoColumns && styles.half]}>
            <Caption>{label}</Caption>
            <Text selectable weight="bold" tabular>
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
