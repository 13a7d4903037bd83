import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { groupBy } from '../../../../domain/groupBy';
import { isEditable } from '../../../../domain/jobs/edit';
import type { Item } from '../../../../domain/jobs/item';
import { can } from '../../../../domain/permissions';
import { foldText } from '../../../../domain/search';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useUser } from '../../../hooks/useSession';
import { Divider } from '../../primitives/Divider';
import { ListCell } from '../../primitives/ListCell';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/fields/SearchField';
import { GroupLabel } from '../../ui/GroupLabel';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/overlays/Sheet';
import type { JobSheetProps } from '../edit/JobSheetProps';
import { LockNotice } from '../edit/LockNotice';
import { InventoryRow } from './InventoryRow';
import { JobItemSheet } from './JobItemSheet';

export function InventorySheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffice = can(useUser(), 'editJobs');
  const mayEdit = isOffice && isEditable(job.status, 'putItems');
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<{ item?: Item } | null>(null);

  const sought = foldText(query);
  const rooms = useMemo(() => {
    const found = job.items.filter(
      ({ number, name, room, label }) =>
        foldText(`#${number} ${name} ${room}`).includes(sought) || sought === foldText(label),
    );
    return groupBy(found, ({ room }) => room);
  }, [job.items, sought]);
  const items = useMemo(() => [...rooms.values()].flat(), [rooms]);

  return (
    <Sheet
      tall
      scroll={false}
      icon="cube-outline"
      title={t('jobs.inventory.title')}
      caption={`${t('jobs.card.items', { count: job.itemCount })} · ${format.cuFt(job.totalCuFt)}`}
      header={
        <>
          {isOffice && !mayEdit && <LockNotice status={job.status} />}
          <SearchField label={t('jobs.inventory.search')} value={query} onChangeText={setQuery} />
        </>
      }
      footer={
        mayEdit && (
          <Button fill icon="add" label={t('jobs.inventory.add')} onPress={() => setEditing({})} />
        )
      }
      onClose={onClose}
    >
      <FlashList
        // A new search starts at the top.
        key={sought}
        data={items}
        keyExtractor={({ id }) => id}
        CellRendererComponent={ListCell}
        renderItem={({ item, index }) => (
          <>
            {item.room === items[index - 1]?.room ? (
              <Divider />
            ) : (
              <GroupLabel
                title={item.room || t('jobs.inventory.noRoom')}
                caption={t('jobs.card.items', { count: rooms.get(item.room)?.length ?? 0 })}
                style={styles.room}
              />
            )}
            <InventoryRow item={item} onPress={mayEdit ? () => setEditing({ item }) : undefined} />
          </>
        )}
        ListEmptyComponent={
          <Notice
            tone="neutral"
            message={t(sought ? 'common.fields.noMatches' : 'jobs.inventory.none')}
          />
        }
        // Read-only rows take no focus, so the keyboard needs the list itself in order to scroll.
        tabIndex={mayEdit ? undefined : 0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {editing && <JobItemSheet job={job} item={editing.item} onClose={() => setEditing(null)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  room: { paddingTop: space.md, paddingBottom: space.xs },
});
