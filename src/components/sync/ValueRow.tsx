import { useTranslation } from 'react-i18next';
import type { FieldName } from '../../sync/edits/fields';
import { Column } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { useValueWords } from './useValueWords';

export function ValueRow({
  field,
  value,
  was,
}: {
  field: FieldName;
  value: unknown;
  was?: unknown;
}) {
  const { t } = useTranslation();
  const word = useValueWords();
  return (
    <Column gap="xxs" padding="md">
      <Caption weight="medium">{t(`sync.fields.${field}`)}</Caption>
      <Text selectable>{word(field, value, was)}</Text>
      {was !== undefined && (
        <Caption>{t('sync.conflict.was', { value: word(field, was, value) })}</Caption>
      )}
    </Column>
  );
}
