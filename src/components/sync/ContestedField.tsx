import { radius, space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';
import type { FieldName } from '../../sync/edits/fields';
import { Column, Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Caption, Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Pill } from '../ui/Pill';
import { useValueWords } from './useValueWords';

const SIDES = ['theirs', 'yours'] as const;
type Side = (typeof SIDES)[number];

interface ContestedFieldProps extends Record<Side, unknown> {
  field: FieldName;
  label: string;
  bothChanged: boolean;
  kept: Side;
  onKeep: (side: Side) => void;
}

/** Their value beside yours. Either can be chosen. */
export function ContestedField({
  field,
  label,
  theirs,
  yours,
  bothChanged,
  kept,
  onKeep,
}: ContestedFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const word = useValueWords();
  const values = { theirs: word(field, theirs, yours), yours: word(field, yours, theirs) };
  const labels = {
    theirs: t(bothChanged ? 'sync.conflict.theirs' : 'sync.conflict.current'),
    yours: t('sync.conflict.yours'),
  };

  return (
    <Column gap="xs">
      <Row wrap gap="sm" justify="between">
        <Text weight="bold">{label}</Text>
        {bothChanged && (
          <Pill tone="danger" icon="git-compare-outline" label={t('sync.conflict.bothChanged')} />
        )}
      </Row>
      <Row role="radiogroup" aria-label={label} gap="sm" align="stretch">
        {SIDES.map((side) => (
          <Touchable
            key={side}
            role="radio"
            aria-checked={kept === side}
            aria-label={t('sync.conflict.side', {
              side: labels[side],
              value: values[side],
            })}
            onPress={() => onKeep(side)}
            style={[styles.side, kept === side && styles.kept]}
          >
            <Row justify="between">
              <Caption weight="bold" color={kept === side ? 'accent' : 'supporting'}>
                {labels[side]}
              </Caption>
              <Icon
                name={kept === side ? 'checkmark-circle' : 'ellipse-outline'}
                color={kept === side ? 'accent' : 'outline'}
              />
            </Row>
            <Text>{values[side]}</Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  side: {
    flex: 1,
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  kept: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
}));
