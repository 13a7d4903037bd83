import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { heights, radius } from '../../../constants/tokens';
import { typography, weights } from '../../../constants/typography';
import { runAfterPaint } from '../../../hooks/runAfterPaint';
import { themedStyles } from '../../../hooks/themedStyles';
import { Row } from '../../primitives/Flex';
import { Button } from '../Button';

interface QuantityStepperProps {
  /** What is being counted, for the names of the buttons. */
  name: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
  /** Turns the minus into a bin at the lowest quantity. */
  onRemove?: () => void;
}

/** The number can be typed too. Keys that would take it past `max` are not accepted. */
export function QuantityStepper({
  name,
  value,
  min = 1,
  max,
  onChange,
  onRemove,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Typed text that `value` does not reflect yet, such as an emptied box.
  const [pendingText, setPendingText] = useState<string | null>(null);
  const removes = onRemove !== undefined && value <= min;

  function change(quantity: number) {
    setPendingText(null);
    onChange(quantity);
  }

  function type(text: string) {
    if (!/^\d*$/.test(text) || Number(text) > max) return;
    setPendingText(text);
    if (text === '' || Number(text) < min) return;
    // The digit is painted before the totals that depend on it.
    runAfterPaint(() => {
      onChange(Number(text));
      setPendingText((latestText) => (latestText === text ? null : latestText));
    });
  }

  return (
    <Row style={styles.stepper}>
      <Button
        variant="plain"
        iconOnly
        icon={removes ? 'trash-outline' : 'remove'}
        color={removes ? 'supporting' : 'text'}
        label={t(removes ? 'common.quantity.remove' : 'common.quantity.fewer', { name })}
        disabled={value <= min && !removes}
        onPress={removes ? onRemove : () => change(value - 1)}
      />
      <TextInput
        aria-label={t('common.quantity.of', { name })}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        value={pendingText ?? String(value)}
        onChangeText={type}
        onBlur={() => setPendingText(null)}
        style={styles.number}
      />
      <Button
        variant="plain"
        iconOnly
        icon="add"
        color="text"
        label={t('common.quantity.more', { name })}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stepper: { borderRadius: radius.control, backgroundColor: colors.card },
  number: {
    width: 36,
    height: heights.touch,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    fontWeight: weights.bold,
    outlineColor: colors.focus,
  },
}));
