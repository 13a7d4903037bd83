import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { typedFeesOf, typedFeesSchema } from '../../../../domain/estimates/form';
import { LIMITS } from '../../../../domain/limits';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { EstimateFormHandle } from '../../../hooks/useEstimateForm';
import { FOR_PRINT } from '../../../localization/languages';
import { Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FormTextField } from '../../ui/fields/FormFields';
import { RemovableFields } from '../../ui/fields/RemovableFields';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/overlays/Sheet';

const USUAL_FEES = ['stairs', 'piano', 'travel', 'longCarry', 'materials'] as const;

/** Splits the flat fees into named ones, which then make up their sum. */
export function FeesSheet({ form, onClose }: { form: EstimateFormHandle; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedFeesSchema),
    defaultValues: typedFeesOf(form.getValues(), t('estimates.fees.unnamed', FOR_PRINT)),
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'fees' });
  const { fees: errors } = formState.errors;
  const sumProblem = errors?.root?.message ?? errors?.message;

  const add = (name: string) =>
    append(
      { name, amount: '' },
      { focusName: `fees.${fields.length}.${name ? 'amount' : 'name'}` },
    );
  const save = () =>
    void handleSubmit(({ fees }) => {
      form.setValue('fees', fees);
      form.setValue('flatFees', '', { shouldValidate: true });
      onClose();
    })();

  return (
    <Sheet
      icon="pricetags-outline"
      title={t('estimates.price.flatFees')}
      caption={t('estimates.fees.hint')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button fill label={t('common.actions.done')} onPress={save} />}
    >
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <RemovableFields
            key={id}
            shares={[3, 2]}
            removeLabel={t('estimates.fees.remove', { number })}
            onRemove={() => remove(index)}
          >
            <FormTextField
              control={control}
              name={`fees.${index}.name`}
              label={t('estimates.fees.name', { number })}
            />
            <FormTextField
              control={control}
              name={`fees.${index}.amount`}
              label={t('estimates.fees.amount')}
              aria-label={t('estimates.fees.amountOf', { number })}
              prefix="$"
              inputMode="decimal"
              onSubmitEditing={save}
            />
          </RemovableFields>
        );
      })}
      {sumProblem ? <Notice tone="danger" message={format.problem(sumProblem)} /> : null}
      {fields.length < LIMITS.namedFees && (
        <Row wrap gap="sm">
          {USUAL_FEES.map((fee) => (
            <Chip
              key={fee}
              icon="add"
              label={t(`estimates.fees.usual.${fee}`)}
              onPress={() => add(t(`estimates.fees.usual.${fee}`, FOR_PRINT))}
            />
          ))}
          <Chip icon="add" label={t('estimates.fees.other')} onPress={() => add('')} />
        </Row>
      )}
    </Sheet>
  );
}
