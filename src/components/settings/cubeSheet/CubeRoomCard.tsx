import type { CubeItem, CubeRoom } from '../../../../domain/cubeSheet/cubeSheet';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Caption } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';

interface CubeRoomCardProps {
  room: CubeRoom;
  items: readonly CubeItem[];
  onEditRoom: () => void;
  /** Given no item, it adds one. */
  onEditItem: (item?: CubeItem) => void;
}

export function CubeRoomCard({ room, items, onEditRoom, onEditItem }: CubeRoomCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, everyRoom } = room;
  return (
    <SectionCard
      icon="cube-outline"
      title={name}
      caption={
        everyRoom
          ? t('pricing.cubeSheet.everyRoom')
          : t('estimates.inventory.items', { count: items.length })
      }
      action={{
        label: t('common.actions.edit'),
        'aria-label': t('estimates.inventory.edit', { name }),
        onPress: onEditRoom,
      }}
    >
      <RowGroup>
        <Button variant="link" icon="add" label={t('estimates.line.add')} onPress={onEditItem} />
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            trailing={<Caption tabular>{format.cuFt(item.cuFt)}</Caption>}
            onPress={() => onEditItem(item)}
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
