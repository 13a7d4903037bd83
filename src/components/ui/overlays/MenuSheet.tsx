import { ListRow, type ListRowProps } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  items: readonly (ListRowProps & { onPress: () => void })[];
  onClose: () => void;
}

/** Actions that have no room on the screen. Picking one closes the sheet. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.title}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
