import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { handlingOf, isPartOf } from '../../../domain/field/work';
import type { Item } from '../../../domain/jobs/item';
import { foldText } from '../../../domain/search';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { Columns } from '../primitives/Columns';
import { Column } from '../primitives/Flex';
import { ListCell } from '../primitives/ListCell';
import { SearchField } from '../ui/fields/SearchField';
import { FilterPills } from '../ui/FilterPills';
import { GroupLabel } from '../ui/GroupLabel';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionCard } from '../ui/SectionCard';
import { EmptyState } from '../ui/states/EmptyState';
import { ConditionSheet } from './ConditionSheet';
import { PhotoCamera } from './PhotoCamera';
import { ItemRow } from './photos/ItemRow';
import { OwnPhotos } from './photos/OwnPhotos';
import type { StepProps } from '../pickup/StepProps';

const FILTERS = ['all', 'noPhoto', 'noted'] as const;

export function PhotosStep({ job, phase }: StepProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [noting, setNoting] = useState<Item>();
  const [shooting, setShooting] = useState<Item>();

  const all = job.items.filter(
    (item) => isPartOf(phase, item) && !handlingOf(item, phase).absentReason,
  );
  const lists = {
    all,
    noPhoto: all.filter((item) => handlingOf(item, phase).photoIds.length === 0),
    noted: all.filter((item) => handlingOf(item, phase).condition),
  };
  const sought = foldText(search);
  const matches = (item: Item) =>
    String(item.number) === sought || foldText(`${item.name} ${item.room}`).includes(sought);
  const progress = { value: all.length - lists.noPhoto.length, max: all.length };

  const header = (
    <Column gap="md" style={styles.header}>
      <SectionCard
        icon="camera-outline"
        title={t('evidence.photos.general')}
        caption={t('evidence.photos.generalHelp')}
      >
        <OwnPhotos job={job} phase={phase} item={null} />
      </SectionCard>
      <SectionCard
        icon="cube-outline"
        title={t('evidence.photos.items')}
        caption={t(`evidence.photos.itemsHelp.${phase}`)}
      >
        {phase === 'pickup' && (
          <Column gap="sm">
            <GroupLabel
              title={t('evidence.photos.withPhotos')}
              caption={t('evidence.photos.progress', progress)}
            />
            <ProgressBar label={t('evidence.photos.withPhotos')} {...progress} />
          </Column>
        )}
        <Columns shares={[2, 3]}>
          <SearchField
            label={t('evidence.photos.search')}
            value={search}
            onChangeText={setSearch}
          />
          <FilterPills
            label={t('evidence.photos.show')}
            options={FILTERS.map((value) => ({
              value,
              label: t(`evidence.photos.filters.${value}`),
              count: lists[value].length,
            }))}
            value={filter}
            onChange={setFilter}
          />
        </Columns>
      </SectionCard>
    </Column>
  );

  return (
    <Column fill>
      <FlashList
        data={sought ? lists[filter].filter(matches) : lists[filter]}
        keyExtractor={(item) => item.id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => (
          <ItemRow item={item} phase={phase} onCondition={setNoting} onCamera={setShooting} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('evidence.photos.noItems')}
            message={t('evidence.photos.noItemsHelp')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {noting && (
        <ConditionSheet
          job={job}
          phase={phase}
          item={noting}
          onClose={() => setNoting(undefined)}
        />
      )}
      {shooting && (
        <PhotoCamera
          job={job}
          phase={phase}
          item={shooting}
          onClose={() => setShooting(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  header: { paddingBottom: space.md },
});
