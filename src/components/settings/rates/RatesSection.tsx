import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Company } from '../../../../domain/accounts/company';
import { typedNumber } from '../../../../domain/typedNumber';
import { hourlyRateSchema, lbsPerCuFtSchema } from '../../../../domain/values';
import { useChangeRates } from '../../../hooks/useAdmin';
import { useCompany } from '../../../hooks/useCompany';
import { useSettingsForm } from '../../../hooks/useSettingsForm';
import { Columns } from '../../primitives/Columns';
import { Caption } from '../../primitives/Text';
import { FormTextField } from '../../ui/fields/FormFields';
import { SectionCard } from '../../ui/SectionCard';
import { SaveBar } from '../SaveBar';
import { LoadedSection, SectionPage } from '../SectionPage';

const formSchema = z.object({
  defaultHourlyRate: typedNumber(hourlyRateSchema),
  lbsPerCuFt: typedNumber(lbsPerCuFtSchema),
});

export function RatesSection() {
  const { t } = useTranslation();
  return (
    <LoadedSection title={t('settings.rates.title')} record={useCompany()}>
      {(company) => <RatesForm company={company} />}
    </LoadedSection>
  );
}

function RatesForm({ company }: { company: Company }) {
  const { t } = useTranslation();
  const saved = {
    defaultHourlyRate: company.defaultHourlyRate.toFixed(2),
    lbsPerCuFt: String(company.lbsPerCuFt),
  };
  const form = useSettingsForm('rates', formSchema, saved, useChangeRates());
  const figure = {
    control: form.control,
    inputMode: 'decimal',
    onSubmitEditing: form.submit,
  } as const;

  return (
    <SectionPage title={t('settings.rates.title')} footer={form.dirty && <SaveBar form={form} />}>
      <SectionCard icon="pricetag-outline" title={t('settings.rates.pricing')}>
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
      <Caption>{t('settings.rates.note')}</Caption>
    </SectionPage>
  );
}
