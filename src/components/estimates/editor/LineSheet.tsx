import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { EstimateLine } from '../../../../domain/estimates/estimate';
import { typedLineSchema } from '../../../../domain/estimates/form';
import { useTranslation } from '../../../context/TranslationProvider';
import { Columns } from '../../primitives/Columns';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/fields/FormFields';
import { FormSelect } from '../../ui/fields/FormSelect';
import { Sheet } from '../../ui/overlays/Sheet';

/** A line to change, or with no volume yet, the start of one of the rep's own. */
export type LineStart = Omit<EstimateLine, 'cuFtEach'> & { cuFtEach?: number };

interface LineSheetProps {
  start: LineStart;
  rooms: readonly string[];
  /** Gives whether the line was taken. */
  onSave: (line: EstimateLine) => boolean;
  onClose: () => void;
}

export function LineSheet({ start, rooms, onSave, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const isNew = start.cuFtEach === undefined;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedLineSchema),
    defaultValues: { ...start, qty: String(start.qty), cuFtEach: String(start.cuFtEach ?? '') },
  });
  const save = () => void handleSubmit((line) => onSave(line) && onClose())();
  const field = { control, onSubmitEditing: save, blurOnSubmit: false };

  return (
    <Sheet
      icon="cube-outline"
      title={t(isNew ? 'estimates.inventory.custom' : 'estimates.line.edit')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          fill
          label={t(isNew ? 'estimates.line.add' : 'common.actions.save')}
          onPress={save}
        />
      }
    >
      <FormTextField
        {...field}
        name="name"
        label={t('estimates.line.name')}
        autoFocus={!start.name}
      />
      <Columns stacked={false}>
        <FormTextField
          {...field}
          name="qty"
          label={t('estimates.line.qty')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormTextField
          {...field}
          name="cuFtEach"
          label={t('estimates.line.cuFtEach')}
          suffix={t('common.units.cuFt')}
          inputMode="decimal"
          selectTextOnFocus
          autoFocus={isNew && start.name !== ''}
        />
      </Columns>
      <FormSelect
        control={control}
        name="room"
        label={t('estimates.line.room')}
        options={rooms.map((room) => ({
          value: room,
          label: room || t('estimates.inventory.noRoom'),
        }))}
      />
    </Sheet>
  );
}
