import type { Rates } from '../../../../domain/accounts/company';
import { typedRatesOf, typedRatesSchema } from '../../../../domain/estimates/ratesForm';
import { useTranslation } from '../../../context/TranslationProvider';
import { useChangeRates } from '../../../hooks/useAdmin';
import { useCompany } from '../../../hooks/useCompany';
import { useSettingsForm } from '../../../hooks/useSettingsForm';
import { Columns } from '../../primitives/Columns';
import { Caption } from '../../primitives/Text';
import { FormTextField } from '../../ui/fields/FormFields';
import { SectionCard } from '../../ui/SectionCard';
import { SaveBar } from '../SaveBar';
import { LoadedSection, SectionPage } from '../SectionPage';
import { CrewRatesCard } from './CrewRatesCard';
import { PaceCard } from './PaceCard';

export function RatesSection() {
  const { t } = useTranslation();
  return (
    <LoadedSection title={t('settings.rates.title')} record={useCompany()}>
      {(company) => <RatesForm rates={company} />}
    </LoadedSection>
  );
}

function RatesForm({ rates }: { rates: Rates }) {
  const { t } = useTranslation();
  const form = useSettingsForm('rates', typedRatesSchema, typedRatesOf(rates), useChangeRates());
  const { control, submit } = form;
  const figure = { control, inputMode: 'decimal', onSubmitEditing: submit } as const;

  return (
    <SectionPage title={t('settings.rates.title')} footer={form.dirty && <SaveBar form={form} />}>
      <SectionCard icon="pricetag-outline" title={t('settings.rates.pricing')}>
        <Caption>{t('settings.rates.note')}</Caption>
        <Columns>
          <FormTextField
            {...figure}
            name="defaultHourlyRate"
            label={t('settings.rates.hourlyRate')}
            prefix="$"
          />
          <FormTextField
            {...figure}
            name="lbsPerCuFt"
            label={t('settings.rates.lbsPerCuFt')}
            hint={t('settings.rates.lbsHint')}
            suffix={t('common.units.lbs')}
          />
        </Columns>
      </SectionCard>
      <CrewRatesCard control={control} onSubmit={submit} />
      <PaceCard control={control} onSubmit={submit} />
    </SectionPage>
  );
}
