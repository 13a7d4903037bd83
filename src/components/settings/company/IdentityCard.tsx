import { useTranslation } from '../../../context/TranslationProvider';
import { useTimeZoneField } from '../../auth/useTimeZoneField';
import { Columns } from '../../primitives/Columns';
import { FormTextField } from '../../ui/fields/FormFields';
import { FormSelect } from '../../ui/fields/FormSelect';
import { SectionCard } from '../../ui/SectionCard';
import type { CompanyCardProps } from './companyForm';
import { LogoField } from './LogoField';

export function IdentityCard({ control }: CompanyCardProps) {
  const { t } = useTranslation();
  const timeZoneField = useTimeZoneField();
  return (
    <SectionCard icon="business-outline" title={t('settings.company.identity')}>
      <Columns>
        <FormTextField
          control={control}
          name="name"
          label={t('auth.company.name')}
          autoCapitalize="words"
        />
        <FormSelect control={control} name="timeZone" {...timeZoneField} />
      </Columns>
      <LogoField control={control} />
    </SectionCard>
  );
}
