import { useState } from 'react';
import { TextInput } from 'react-native';
import { heights, radius } from '../../../constants/tokens';
import { typography, weights } from '../../../constants/typography';
import { useTranslation } from '../../../context/TranslationProvider';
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
  // Text on its way to being a quantity, such as an emptied box.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const removes = onRemove !== undefined && value <= min;

  function change(quantity: number) {
    setUnfinished(null);
    onChange(quantity);
  }

  function type(text: string) {
    if (!/^\d*$/.test(text) || Number(text) > max) return;
    if (text === '' || Number(text) < min) setUnfinished(text);
    else change(Number(text));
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
        value={unfinished ?? String(value)}
        onChangeText={type}
        onBlur={() => setUnfinished(null)}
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
