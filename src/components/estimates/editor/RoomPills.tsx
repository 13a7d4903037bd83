import { useState } from 'react';
import { anotherRoomLike, roomNamed } from '../../../../domain/estimates/inventory';
import { LIMITS } from '../../../../domain/limits';
import { radius } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Column, Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { TextField } from '../../ui/fields/TextField';
import { FilterPills } from '../../ui/FilterPills';
import { Sheet } from '../../ui/overlays/Sheet';

interface RoomPillsProps {
  rooms: readonly string[];
  countIn: (room: string) => number;
  value: string;
  onChange: (room: string) => void;
  /** Empties every room. */
  onClear: (() => void) | false;
}

const ROUND = { borderRadius: radius.round };

export function RoomPills({ rooms, countIn, value, onChange, onClear }: RoomPillsProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [typed, setTyped] = useState('');
  const options = rooms.map((room) => ({
    value: room,
    label: room || t('estimates.inventory.noRoom'),
    count: countIn(room) || undefined,
  }));
  const repeatable = rooms.filter((room) => room && (room === value || /\d$/.test(room)));
  const others = [...new Set(repeatable.map((room) => anotherRoomLike(room, rooms)))];

  function enter(room: string) {
    sheet.close();
    setTyped('');
    onChange(room);
  }
  const enterTyped = () => typed.trim() && enter(roomNamed(typed.trim(), rooms));

  return (
    <Row gap="sm">
      <Column fill>
        <FilterPills label={t('estimates.rooms.title')} {...{ options, value, onChange }} />
      </Column>
      <Button
        variant="quiet"
        size="touch"
        iconOnly
        icon="ellipsis-horizontal"
        label={t('estimates.rooms.more')}
        onPress={sheet.open}
        style={ROUND}
      />
      {sheet.isOpen && (
        <Sheet
          icon="grid-outline"
          title={t('estimates.rooms.title')}
          dirty={typed !== ''}
          onClose={() => enter(value)}
          footer={
            onClear && (
              <Button
                variant="link"
                color="danger"
                icon="trash-outline"
                label={t('estimates.inventory.clear')}
                onPress={() => {
                  sheet.close();
                  onClear();
                }}
              />
            )
          }
        >
          <Row wrap gap="sm">
            {options.map(({ value: room, label, count }) => (
              <Chip
                key={room}
                {...{ label, count }}
                selected={room === value}
                onPress={() => enter(room)}
              />
            ))}
            {others.map((room) => (
              <Chip key={room} icon="add" label={room} onPress={() => enter(room)} />
            ))}
          </Row>
          <Row gap="sm" align="end">
            <Column fill>
              <TextField
                label={t('estimates.rooms.own')}
                placeholder={t('estimates.rooms.example')}
                maxLength={LIMITS.nameLength}
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={enterTyped}
              />
            </Column>
            <Button
              variant="outline"
              label={t('common.actions.add')}
              disabled={!typed.trim()}
              onPress={enterTyped}
            />
          </Row>
        </Sheet>
      )}
    </Row>
  );
}
