import { useState } from 'react';
import { typedRoomSchema, type CubeRoom } from '../../../../domain/cubeSheet/cubeSheet';
import { useTranslation } from '../../../context/TranslationProvider';
import { useServerForm } from '../../../hooks/useServerForm';
import { FormCheckbox, FormTextField } from '../../ui/fields/FormFields';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { RemoveEntryButton } from './RemoveEntryButton';

interface CubeRoomSheetProps {
  /** With no name, it is being added. */
  room: CubeRoom;
  rooms: readonly CubeRoom[];
  onSave: (room: CubeRoom) => Promise<unknown>;
  onRemove: () => Promise<unknown>;
  onClose: () => void;
}

export function CubeRoomSheet({ room, rooms, onSave, onRemove, onClose }: CubeRoomSheetProps) {
  const { t } = useTranslation();
  const [{ name, everyRoom }] = useState(room);
  const others = rooms.filter(({ id }) => id !== room.id);
  const form = useServerForm(typedRoomSchema(others), { name, everyRoom }, async (fields) => {
    await onSave({ ...room, ...fields });
    onClose();
  });

  return (
    <FormSheet
      icon="grid-outline"
      title={t(name ? 'pricing.cubeSheet.editRoom' : 'pricing.cubeSheet.addRoom')}
      form={form}
      otherAction={
        name ? <RemoveEntryButton name={name} onRemove={onRemove} onDone={onClose} /> : null
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('pricing.cubeSheet.roomName')}
        autoFocus={!name}
        onSubmitEditing={form.submit}
      />
      <FormCheckbox
        control={form.control}
        name="everyRoom"
        label={t('pricing.cubeSheet.everyRoom')}
        caption={t('pricing.cubeSheet.everyRoomHint')}
      />
    </FormSheet>
  );
}
