import { memo, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { CubeItem } from '../../../../domain/cubeSheet/cubeSheet';
import { searchCubeSheet } from '../../../../domain/cubeSheet/lookUp';
import type { EstimateLine } from '../../../../domain/estimates/estimate';
import { linesByRoom } from '../../../../domain/estimates/inventory';
import { countItems } from '../../../../domain/estimates/price';
import { useDevice } from '../../../context/DeviceProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useCubeSheet } from '../../../hooks/useCubeSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { EstimateFormHandle } from '../../../hooks/useEstimateForm';
import { useEstimateLines } from '../../../hooks/useEstimateLines';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { Columns } from '../../primitives/Columns';
import { Column } from '../../primitives/Flex';
import { Card } from '../../ui/Card';
import { SearchField } from '../../ui/fields/SearchField';
import { SectionHeading } from '../../ui/SectionCard';
import { useIsCramped } from '../EstimateFrame';
import { ItemTiles } from './ItemTiles';
import { LineSheet, type LineStart } from './LineSheet';
import { Presets, PresetSheet } from './Presets';
import { RoomLines } from './RoomLines';
import { RoomPills } from './RoomPills';

const NO_LINES: EstimateLine[] = [];
const NO_ROOMS: never[] = [];

interface InventoryCardProps {
  form: EstimateFormHandle;
  onScrollIntoView: () => void;
}

export const InventoryCard = memo(function InventoryCard({
  form,
  onScrollIntoView,
}: InventoryCardProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const isCramped = useIsCramped();
  const sheet = useCubeSheet().data?.rooms ?? NO_ROOMS;
  const { lines, actions } = useEstimateLines(form);
  const [chosenRoom, setChosenRoom] = useState(lines[0]?.room);
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<LineStart | null>(null);
  const presetSheet = useDisclosure();

  const byRoom = useMemo(() => linesByRoom(lines), [lines]);
  const usualRooms = sheet.filter(({ everyRoom }) => !everyRoom).map(({ name }) => name);
  const selectedRoom = chosenRoom ?? usualRooms[0] ?? '';
  const rooms = [...new Set([...byRoom.keys(), ...usualRooms, selectedRoom])];
  // A room's pill is painted before its tiles and lines.
  const room = useDeferredValue(selectedRoom);
  const inRoom = byRoom.get(room) ?? NO_LINES;
  // A keystroke is painted before the tiles that it finds or recounts.
  const deferredLines = useDeferredValue(inRoom);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => (deferredQuery.trim() ? searchCubeSheet(sheet, deferredQuery) : undefined),
    [sheet, deferredQuery],
  );

  const addOne = useStableCallback(({ name, cuFt }: CubeItem) =>
    actions.add([{ id: device.newId(), name, room, qty: 1, cuFtEach: cuFt }]),
  );
  const addOwn = useStableCallback(() =>
    setEditing({ id: device.newId(), name: query.trim(), room, qty: 1 }),
  );

  function changeQuery(text: string) {
    // The matches render below the field, where the keyboard or the price bar would cover them.
    if (query === '' && (isCramped || Keyboard.isVisible())) onScrollIntoView();
    setQuery(text);
  }

  function addBestMatch() {
    if (!query.trim()) return;
    const [bestMatch] = searchCubeSheet(sheet, query);
    if (bestMatch) addOne(bestMatch);
    else addOwn();
    setQuery('');
  }

  const canUsePreset = lines.length === 0 && usualRooms.length > 0;
  const summary = t('estimates.inventory.itemsInRooms', {
    items: t('estimates.inventory.items', { count: countItems(lines) }),
    count: byRoom.size,
  });

  return (
    <Card role="region" aria-label={t('estimates.inventory.title')}>
      <Columns stacked={isCramped}>
        <Column fill={!isCramped} justify="center">
          <SectionHeading
            icon="cube-outline"
            title={t('estimates.inventory.title')}
            caption={lines.length > 0 ? summary : undefined}
            action={
              canUsePreset &&
              isCramped && { label: t('estimates.presets.open'), onPress: presetSheet.open }
            }
          />
        </Column>
        <SearchField
          label={t('estimates.inventory.search')}
          value={query}
          onChangeText={changeQuery}
          enterKeyHint="done"
          blurOnSubmit={false}
          onSubmitEditing={addBestMatch}
        />
      </Columns>
      <RoomPills
        rooms={rooms}
        countIn={(name) => countItems(byRoom.get(name) ?? NO_LINES)}
        value={selectedRoom}
        onChange={setChosenRoom}
        onClear={
          lines.length > 0 && (() => actions.remove(lines, t('estimates.inventory.cleared')))
        }
      />
      <Columns stacked={isCramped}>
        <ItemTiles
          key={room}
          {...{ sheet, room, matches }}
          lines={deferredLines}
          onAdd={addOne}
          onAddOwn={addOwn}
        />
        {canUsePreset && !isCramped ? (
          <Presets sheet={sheet} onPick={actions.add} />
        ) : (
          <RoomLines
            key={`in ${room}`}
            room={room}
            lines={inRoom}
            actions={actions}
            onEdit={setEditing}
          />
        )}
      </Columns>
      {presetSheet.isOpen && (
        <PresetSheet sheet={sheet} onPick={actions.add} onClose={presetSheet.close} />
      )}
      {editing && (
        <LineSheet
          start={editing}
          rooms={rooms}
          onSave={editing.cuFtEach === undefined ? (line) => actions.add([line]) : actions.replace}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
});
