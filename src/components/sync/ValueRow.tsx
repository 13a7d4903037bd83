import { useTranslation } from '../../context/TranslationProvider';
import type { FieldName } from '../../sync/edits/fields';
import { Column } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { useValueWords } from './useValueWords';

interface ValueRowProps {
  field: FieldName;
  label: string;
  value: unknown;
  was?: unknown;
}

export function ValueRow({ field, label, value, was }: ValueRowProps) {
  const { t } = useTranslation();
  const word = useValueWords();
  return (
    <Column gap="xxs" padding="md">
      <Caption weight="medium">{label}</Caption>
      <Text selectable>{word(field, value, was)}</Text>
      {was !== undefined && was !== '' && (
        <Caption>{t('sync.conflict.was', { value: word(field, was, value) })}</Caption>
      )}
    </Column>
  );
}
