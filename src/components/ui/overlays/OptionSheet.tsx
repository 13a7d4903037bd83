import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { foldText } from '../../../../domain/search';
import { space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { Divider } from '../../primitives/Divider';
import { Column } from '../../primitives/Flex';
import { ListCell } from '../../primitives/ListCell';
import { Radio } from '../fields/ChoiceRow';
import type { ChoiceProps } from '../fields/Option';
import { RadioGroup } from '../fields/RadioGroup';
import { SearchField } from '../fields/SearchField';
import { Notice } from '../Notice';
import { Sheet } from './Sheet';

const MOST_WITHOUT_SEARCH = 12;

type OptionSheetProps<Value> = ChoiceProps<Value> & { onClose: () => void };

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value>({ onChange, onClose, ...choice }: OptionSheetProps<Value>) {
  function pick(value: Value) {
    onClose();
    onChange(value);
  }

  if (choice.options.length > MOST_WITHOUT_SEARCH) {
    return <SearchedOptions {...choice} onChange={pick} onClose={onClose} />;
  }
  return (
    <Sheet title={choice.label} onClose={onClose}>
      <RadioGroup hideLabel {...choice} onChange={pick} />
    </Sheet>
  );
}

function SearchedOptions<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const sought = foldText(query);
  const matches = options
    .filter((option) => foldText(`${option.label} ${option.caption ?? ''}`).includes(sought))
    .sort((a, b) => Number(b.value === value) - Number(a.value === value));

  return (
    <Sheet
      tall
      scroll={false}
      title={label}
      header={
        <SearchField
          autoFocus
          label={t('common.actions.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
      onClose={onClose}
    >
      <Column fill role="radiogroup" aria-label={label}>
        <FlashList
          // A new search starts at the top.
          key={sought}
          data={matches}
          keyExtractor={(option) => String(option.value)}
          CellRendererComponent={ListCell}
          renderItem={({ item }) => (
            <Radio {...item} value={item.value === value} onChange={() => onChange(item.value)} />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<Notice tone="neutral" message={t('common.fields.noMatches')} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
