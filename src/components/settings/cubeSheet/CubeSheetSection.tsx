import { useState } from 'react';
import {
  withEntry,
  type CubeItem,
  type CubeRoom,
  type CubeSheet,
} from '../../../../domain/cubeSheet/cubeSheet';
import { searchCubeSheet } from '../../../../domain/cubeSheet/lookUp';
import { useDevice } from '../../../context/DeviceProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useChangeCubeSheet, useCubeSheet } from '../../../hooks/useCubeSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { FilterPills } from '../../ui/FilterPills';
import { Notice } from '../../ui/Notice';
import { LoadedSection, SectionPage } from '../SectionPage';
import { CubeItemSheet } from './CubeItemSheet';
import { CubeRoomCard } from './CubeRoomCard';
import { CubeRoomSheet } from './CubeRoomSheet';

export function CubeSheetSection() {
  const { t } = useTranslation();
  return (
    <LoadedSection title={t('pricing.cubeSheet.title')} record={useCubeSheet()}>
      {(sheet) => <CubeSheetPage {...sheet} />}
    </LoadedSection>
  );
}

function CubeSheetPage({ version, rooms }: CubeSheet) {
  const { t } = useTranslation();
  const device = useDevice();
  const change = useChangeCubeSheet();
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const [naming, setNaming] = useState<CubeRoom | null>(null);
  const [editing, setEditing] = useState<{ room: CubeRoom; item?: CubeItem } | null>(null);

  // A save builds on the newest sheet, so that it keeps what another admin changed meanwhile.
  const newest = (room: CubeRoom) => rooms.find(({ id }) => id === room.id) ?? room;
  async function saveRoom(room: CubeRoom) {
    await change({ version, rooms: withEntry(rooms, room) });
    setChosenId(room.id);
  }

  const isSearching = query.trim() !== '';
  const chosen = rooms.find(({ id }) => id === chosenId) ?? rooms[0];
  const shown = rooms
    .map((room) => ({ room, items: isSearching ? searchCubeSheet([room], query) : room.items }))
    .filter(({ room, items }) => (isSearching ? items.length > 0 : room === chosen));

  return (
    <SectionPage
      title={t('pricing.cubeSheet.title')}
      action={{
        icon: 'add',
        label: t('pricing.cubeSheet.addRoom'),
        onPress: () => setNaming({ id: device.newId(), name: '', everyRoom: false, items: [] }),
      }}
    >
      <SearchField label={t('estimates.inventory.search')} value={query} onChangeText={setQuery} />
      {!isSearching && (
        <FilterPills
          label={t('estimates.rooms.title')}
          options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
          value={chosen?.id}
          onChange={setChosenId}
        />
      )}
      {isSearching && shown.length === 0 && (
        <Notice tone="neutral" message={t('common.fields.noMatches')} />
      )}
      {shown.map(({ room, items }) => (
        <CubeRoomCard
          key={room.id}
          {...{ room, items }}
          onEditRoom={() => setNaming(room)}
          onEditItem={(item) => setEditing({ room, item })}
        />
      ))}
      {naming && (
        <CubeRoomSheet
          room={newest(naming)}
          rooms={rooms}
          onSave={saveRoom}
          onRemove={() => change({ version, rooms: rooms.filter(({ id }) => id !== naming.id) })}
          onClose={() => setNaming(null)}
        />
      )}
      {editing && (
        <CubeItemSheet
          room={newest(editing.room)}
          item={editing.item}
          onSave={saveRoom}
          onClose={() => setEditing(null)}
        />
      )}
    </SectionPage>
  );
}
