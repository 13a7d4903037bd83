import { memo } from 'react';
import type { Rates } from '../../../../domain/accounts/company';
import {
  suggestedTerms,
  type PriceForm,
  termsInForce,
  typedTermsSchema,
  type TypedTerms,
} from '../../../../domain/estimates/form';
import { priceOf, volumeOf, weightOf } from '../../../../domain/estimates/price';
import { sumOfFees } from '../../../../domain/estimates/fees';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import {
  usePriceForm,
  type EstimateControl,
  type EstimateFormHandle,
} from '../../../hooks/useEstimateForm';
import { useLayout } from '../../../hooks/useLayout';
import { Columns } from '../../primitives/Columns';
import { Column } from '../../primitives/Flex';
import { FormSelect } from '../../ui/fields/FormSelect';
import { PickerField } from '../../ui/fields/PickerField';
import { PriceSummary, PriceTotal } from '../PriceSummary';
import { Suggestion } from './Suggestion';
import { TermField } from './TermField';

interface PriceFieldsProps {
  form: EstimateFormHandle;
  rates: Rates;
  onNameFees: () => void;
}

export function PriceFields(props: PriceFieldsProps) {
  return <PriceFieldsContent {...props} typed={usePriceForm(props.form.control)} />;
}

const PriceFieldsContent = memo(function PriceFieldsContent({
  form: { control, setValue },
  rates,
  typed,
  onNameFees,
}: PriceFieldsProps & { typed: PriceForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { size } = useLayout();
  const suggested = suggestedTerms(typed, rates);
  const inForce = termsInForce(typed, rates);
  const read = (name: keyof TypedTerms) =>
    typedTermsSchema.shape[name].safeParse(inForce[name]).data;
  const cuFt = volumeOf(typed.lines);
  const lbsPerCuFt = read('lbsPerCuFt');

  const term = (name: keyof TypedTerms) => ({
    control,
    name,
    label: t(`estimates.price.${name}`),
    suggested: suggested[name],
  });

  function followSuggestion() {
    setValue('crewSize', '', { shouldValidate: true });
    setValue('hours', '', { shouldValidate: true });
  }

  return (
    <Columns stacked={size !== 'tablet'}>
      <Column gap="sm">
        <Columns stacked={false}>
          <TermField {...term('hourlyRate')} prefix="$" />
          <TermField {...term('hours')} suffix={t('common.units.hours')} />
        </Columns>
        <Columns stacked={false}>
          <TermField
            {...term('crewSize')}
            suffix={t('estimates.price.movers')}
            inputMode="numeric"
          />
          {typed.fees.length === 0 ? (
            <TermField {...term('flatFees')} prefix="$" />
          ) : (
            <PickerField
              hideChevron
              label={t('estimates.price.flatFees')}
              text={format.money(sumOfFees(typed.fees))}
              placeholder={suggested.flatFees}
              onPress={onNameFees}
            />
          )}
        </Columns>
        <Columns stacked={false}>
          <TermField {...term('discountPct')} suffix="%" />
          <TermField {...term('lbsPerCuFt')} suffix={t('common.units.lbs')} />
        </Columns>
        <FormSelect
          control={control}
          name="binding"
          label={t('estimates.price.kind')}
          options={[
            {
              value: false,
              label: t('estimates.price.nonBinding'),
              caption: t('estimates.price.nonBindingMeans'),
            },
            {
              value: true,
              label: t('estimates.price.binding'),
              caption: t('estimates.price.bindingMeans'),
            },
          ]}
        />
      </Column>
      <PriceSummary
        cuFt={cuFt}
        lbs={lbsPerCuFt && weightOf(cuFt, lbsPerCuFt)}
        terms={typedTermsSchema.safeParse(inForce).data}
        fees={typed.fees}
      >
        {cuFt > 0 && (
          <Suggestion
            cuFt={cuFt}
            pace={rates}
            crewSize={read('crewSize')}
            hours={read('hours')}
            onFollow={followSuggestion}
          />
        )}
      </PriceSummary>
    </Columns>
  );
});

export function LiveTotal({ control, rates }: { control: EstimateControl; rates: Rates }) {
  const typed = usePriceForm(control);
  const terms = typedTermsSchema.safeParse(termsInForce(typed, rates)).data;
  return <PriceTotal total={terms && priceOf(terms).total} cuFt={volumeOf(typed.lines)} />;
}
