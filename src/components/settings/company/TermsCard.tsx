import { useTranslation } from '../../../context/TranslationProvider';
import { FormTextField } from '../../ui/fields/FormFields';
import { SectionCard } from '../../ui/SectionCard';
import type { CompanyCardProps } from './companyForm';

export function TermsCard({ control }: CompanyCardProps) {
  const { t } = useTranslation();
  const passage = { control, multiline: true, numberOfLines: 6 };
  return (
    <SectionCard icon="document-text-outline" title={t('settings.company.wording')}>
      <FormTextField
        control={control}
        name="paymentForms"
        label={t('settings.company.paymentForms')}
        placeholder={t('settings.company.paymentExample')}
      />
      <FormTextField
        {...passage}
        name="terms"
        label={t('settings.company.terms')}
        hint={t('settings.company.termsHint')}
      />
      <FormTextField
        {...passage}
        name="valuationStatement"
        label={t('settings.company.valuationStatement')}
        hint={t('settings.company.valuationHint')}
      />
    </SectionCard>
  );
}
