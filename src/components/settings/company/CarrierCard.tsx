import { useTranslation } from '../../../context/TranslationProvider';
import { Columns } from '../../primitives/Columns';
import { FormTextField } from '../../ui/fields/FormFields';
import { SectionCard } from '../../ui/SectionCard';
import type { CompanyCardProps } from './companyForm';

export function CarrierCard({ control }: CompanyCardProps) {
  const { t } = useTranslation();
  return (
    <SectionCard icon="ribbon-outline" title={t('settings.company.carrier')}>
      <FormTextField
        control={control}
        name="legalName"
        label={t('settings.company.legalName')}
        hint={t('settings.company.legalNameHint')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('settings.company.address')}
        hint={t('settings.company.addressHint')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <Columns>
        <FormTextField
          control={control}
          name="phone"
          label={t('settings.company.phone')}
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="usdotNumber"
          label={t('settings.company.usdotNumber')}
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="stateNumber"
          label={t('settings.company.stateNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
    </SectionCard>
  );
}
