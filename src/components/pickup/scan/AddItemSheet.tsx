import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { newItemFormSchema, suggestItems } from '../../../../domain/field/scanForms';
import type { Tag } from '../../../../domain/field/scanning';
import type { Job } from '../../../../domain/jobs/job';
import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../context/TranslationProvider';
import { useCubeSheet } from '../../../hooks/useCubeSheet';
import type { Scanner } from '../../../hooks/useScanner';
import { Columns } from '../../primitives/Columns';
import { Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/fields/Field';
import { FormTextField } from '../../ui/fields/FormFields';
import { QuantityStepper } from '../../ui/fields/QuantityStepper';
import { FilterPills } from '../../ui/FilterPills';
import { Sheet } from '../../ui/overlays/Sheet';

const CHOSEN = { shouldDirty: true, shouldValidate: true };

interface AddItemSheetProps {
  job: Job;
  tag: Tag | null;
  onAdd: Scanner['add'];
  onClose: () => void;
}

/** For goods that are not on the estimate. Adding them also counts them. */
export function AddItemSheet({ job, tag, onAdd, onClose }: AddItemSheetProps) {
  const { t } = useTranslation();
  const cubeSheet = useCubeSheet().data?.rooms ?? [];
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(newItemFormSchema),
    // Extra goods turn up a room at a time.
    defaultValues: {
      name: '',
      room: job.items.findLast((item) => item.addedOnSite)?.room ?? '',
      cuFt: '',
      qty: 1,
    },
  });
  const [name, room, qty] = useWatch({ control, name: ['name', 'room', 'qty'] });
  const rooms = [...new Set(job.items.map((item) => item.room))].filter(Boolean);

  const save = handleSubmit(async (fields) => {
    if (await onAdd(fields, tag)) onClose();
  });

  return (
    <Sheet
      icon="add-circle-outline"
      title={t(tag ? 'pickup.result.addAsNew' : 'pickup.add.title')}
      caption={tag ? t('pickup.add.withCode', { code: tag.code }) : t('pickup.add.withoutCode')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          fill
          size="glove"
          label={t('pickup.add.submit', { count: qty })}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('pickup.add.name')}
        autoComplete="off"
      />
      <Row wrap gap="sm" role="group" aria-label={t('pickup.add.suggestions')}>
        {suggestItems(cubeSheet, name).map((item) => (
          <Chip
            key={`${item.name} ${item.cuFt}`}
            label={item.name}
            selected={item.name === name}
            onPress={() => {
              setValue('name', item.name, CHOSEN);
              setValue('cuFt', String(item.cuFt), CHOSEN);
            }}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="room"
        label={t('pickup.add.room')}
        autoComplete="off"
      />
      {rooms.length > 0 && (
        <FilterPills
          label={t('pickup.add.rooms')}
          options={rooms.map((each) => ({ value: each, label: each }))}
          value={room}
          onChange={(chosen) => setValue('room', chosen, CHOSEN)}
        />
      )}
      <Columns stacked={false}>
        <FormTextField
          control={control}
          name="cuFt"
          label={t('pickup.add.volume')}
          suffix={t('common.units.cuFt')}
          inputMode="decimal"
        />
        {!tag && (
          <Field label={t('pickup.add.quantity')}>
            <Row>
              <QuantityStepper
                name={name || t('pickup.add.unnamed')}
                value={qty}
                max={LIMITS.lineQuantity}
                onChange={(count) => setValue('qty', count)}
              />
            </Row>
          </Field>
        )}
      </Columns>
    </Sheet>
  );
}
