import { useState } from 'react';
import { truckFieldsSchema, type Truck } from '../../../../domain/accounts/truck';
import { createUniqueNameSchema } from '../../../../domain/accounts/uniqueName';
import { typedNumber } from '../../../../domain/typedNumber';
import { useDevice } from '../../../context/DeviceProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAddTruck, useChangeTruck } from '../../../hooks/useAdmin';
import { useTrucks } from '../../../hooks/useCompany';
import { useServerForm } from '../../../hooks/useServerForm';
import { Row } from '../../primitives/Flex';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/fields/Field';
import { FormTextField } from '../../ui/fields/FormFields';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { StandingButton } from '../StandingButton';

const formSchema = truckFieldsSchema.extend({
  capacityCuFt: typedNumber(truckFieldsSchema.shape.capacityCuFt),
});

/** Owners know a truck by its length, and seldom by its volume. */
const USUAL_SIZES = [
  { feet: 12, cuFt: 450 },
  { feet: 16, cuFt: 800 },
  { feet: 20, cuFt: 1000 },
  { feet: 22, cuFt: 1200 },
  { feet: 26, cuFt: 1700 },
];

export function TruckSheet({ truck, onClose }: { truck?: Truck; onClose(): void }) {
  const { t } = useTranslation();
  const [newId] = useState(useDevice().newId);
  const add = useAddTruck();
  const change = useChangeTruck();
  const name = truck?.name ?? '';
  const start = { name, capacityCuFt: String(truck?.capacityCuFt ?? '') };
  const takenNames = (useTrucks().data ?? [])
    .filter(({ id, active }) => active && id !== (truck?.id ?? newId))
    .map((other) => other.name);
  const schema = formSchema.extend({ name: createUniqueNameSchema(takenNames) });
  const editing = useServerForm(schema, start, async (fields) => {
    await (truck ? change(truck.id, fields) : add(newId, fields));
    onClose();
  });
  const setCapacity = (cuFt: number) =>
    editing.form.setValue('capacityCuFt', String(cuFt), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <FormSheet
      icon="truck-outline"
      title={t(truck ? 'settings.trucks.edit' : 'settings.trucks.add')}
      form={editing}
      otherAction={
        truck && (
          <StandingButton
            active={truck.active}
            scheduled={truck}
            label={t(truck.active ? 'settings.trucks.retire' : 'settings.trucks.restore')}
            question={{
              title: t('settings.trucks.retireTitle', { name }),
              message: t('settings.trucks.retireMessage'),
            }}
            doneMessage={t(
              truck.active ? 'settings.trucks.wasRetired' : 'settings.trucks.wasRestored',
              { name },
            )}
            onChange={(active) => change(truck.id, { active })}
            onDone={onClose}
          />
        )
      }
      onClose={onClose}
    >
      <FormTextField
        control={editing.control}
        name="name"
        label={t('settings.trucks.name')}
        hint={t('settings.trucks.nameHint')}
        placeholder={t('settings.trucks.nameExample')}
        autoFocus={!truck}
      />
      <FormTextField
        control={editing.control}
        name="capacityCuFt"
        label={t('settings.trucks.capacity')}
        suffix={t('common.units.cuFt')}
        inputMode="decimal"
        onSubmitEditing={editing.submit}
      />
      <Field label={t('settings.trucks.usualSizes')}>
        <Row wrap gap="sm">
          {USUAL_SIZES.map(({ feet, cuFt }) => (
            <Chip
              key={feet}
              label={t('settings.trucks.boxLength', { feet })}
              onPress={() => setCapacity(cuFt)}
            />
          ))}
        </Row>
      </Field>
    </FormSheet>
  );
}
