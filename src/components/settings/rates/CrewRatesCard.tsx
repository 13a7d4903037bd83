import { useFieldArray, useWatch } from 'react-hook-form';
import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../context/TranslationProvider';
import { Caption } from '../../primitives/Text';
import { FormTextField } from '../../ui/fields/FormFields';
import { RemovableFields } from '../../ui/fields/RemovableFields';
import { SectionCard } from '../../ui/SectionCard';
import type { RatesCardProps } from './RatesCardProps';

export function CrewRatesCard({ control, onSubmit }: RatesCardProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'crewRates' });
  const sizes = useWatch({ control, name: 'crewRates' }).map(
    ({ crewSize }) => Number(crewSize) || 0,
  );
  const addNext = () =>
    append(
      { crewSize: String(Math.max(1, ...sizes) + 1), hourlyRate: '' },
      { focusName: `crewRates.${fields.length}.hourlyRate` },
    );

  return (
    <SectionCard
      icon="people-outline"
      title={t('pricing.crewRates.title')}
      action={
        fields.length < LIMITS.crew && {
          icon: 'add',
          label: t('common.actions.add'),
          'aria-label': t('pricing.crewRates.add'),
          onPress: addNext,
        }
      }
    >
      <Caption>{t('pricing.crewRates.hint')}</Caption>
      {fields.map(({ id }, index) => (
        <RemovableFields
          key={id}
          removeLabel={t('pricing.crewRates.remove', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <FormTextField
            control={control}
            name={`crewRates.${index}.crewSize`}
            label={t('estimates.price.crewSize')}
            suffix={t('estimates.price.movers')}
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name={`crewRates.${index}.hourlyRate`}
            label={t('estimates.price.hourlyRate')}
            prefix="$"
            inputMode="decimal"
            onSubmitEditing={onSubmit}
          />
        </RemovableFields>
      ))}
    </SectionCard>
  );
}
