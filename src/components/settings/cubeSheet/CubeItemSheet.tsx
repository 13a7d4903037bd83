import { useState } from 'react';
import {
  typedItemSchema,
  withEntry,
  type CubeItem,
  type CubeRoom,
} from '../../../../domain/cubeSheet/cubeSheet';
import { useDevice } from '../../../context/DeviceProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useServerForm } from '../../../hooks/useServerForm';
import { Columns } from '../../primitives/Columns';
import { FormCheckbox, FormTextField } from '../../ui/fields/FormFields';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { RemoveEntryButton } from './RemoveEntryButton';

interface CubeItemSheetProps {
  room: CubeRoom;
  /** Without it, the sheet adds an item. */
  item?: CubeItem;
  onSave: (room: CubeRoom) => Promise<unknown>;
  onClose: () => void;
}

export function CubeItemSheet({ room, item, onSave, onClose }: CubeItemSheetProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const [id] = useState(() => item?.id ?? device.newId());
  const others = room.items.filter((other) => other.id !== id);
  const start = { name: item?.name ?? '', cuFt: String(item?.cuFt ?? ''), toTop: false };
  const form = useServerForm(typedItemSchema(others), start, async ({ toTop, ...fields }) => {
    const saved = { id, ...fields };
    await onSave({ ...room, items: toTop ? [saved, ...others] : withEntry(room.items, saved) });
    onClose();
  });
  const field = { control: form.control, onSubmitEditing: form.submit };

  return (
    <FormSheet
      icon="cube-outline"
      title={t(item ? 'estimates.line.edit' : 'estimates.line.add')}
      caption={room.name}
      form={form}
      otherAction={
        item && (
          <RemoveEntryButton
            name={item.name}
            onRemove={() => onSave({ ...room, items: others })}
            onDone={onClose}
          />
        )
      }
      onClose={onClose}
    >
      <Columns shares={[2, 1]}>
        <FormTextField {...field} name="name" label={t('estimates.line.name')} autoFocus={!item} />
        <FormTextField
          {...field}
          name="cuFt"
          label={t('estimates.price.volume')}
          suffix={t('common.units.cuFt')}
          inputMode="decimal"
        />
      </Columns>
      <FormCheckbox
        control={form.control}
        name="toTop"
        label={t('pricing.cubeSheet.toTop')}
        caption={t('pricing.cubeSheet.toTopHint')}
      />
    </FormSheet>
  );
}
