import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { Item } from '../../../domain/jobs/item';
import { foldText } from '../../../domain/search';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { ListCell } from '../primitives/ListCell';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/fields/ChoiceRow';
import { SearchField } from '../ui/fields/SearchField';
import { Sheet } from '../ui/overlays/Sheet';
import { EmptyState } from '../ui/states/EmptyState';
import type { LabelRun } from './useLabelRun';

interface ItemChoiceSheetProps {
  items: Item[];
  run: LabelRun;
  onClose: () => void;
}

export function ItemChoiceSheet({
  items,
  run: { leftOut, setLeftOut },
  onClose,
}: ItemChoiceSheetProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = items.filter(({ number, name, room }) =>
    foldText(`${number} ${name} ${room}`).includes(foldText(search)),
  );

  function toggle(id: string) {
    const next = new Set(leftOut);
    if (!next.delete(id)) next.add(id);
    setLeftOut(next);
  }

  return (
    <Sheet
      tall
      scroll={false}
      icon="qr-code-outline"
      title={t('labels.choose')}
      caption={t('labels.chosen', { count: items.filter(({ id }) => !leftOut.has(id)).length })}
      header={<SearchField label={t('labels.search')} value={search} onChangeText={setSearch} />}
      footer={<Button fill label={t('common.actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <FlashList
        data={found}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: space.sm }}
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('labels.noMatch')} />}
        CellRendererComponent={ListCell}
        renderItem={({ item: { id, number, name, room } }) => (
          <Checkbox
            label={t('labels.item', { number, name })}
            caption={room}
            value={!leftOut.has(id)}
            onChange={() => toggle(id)}
          />
        )}
      />
    </Sheet>
  );
}
