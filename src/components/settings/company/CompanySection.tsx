import type { Company } from '../../../../domain/accounts/company';
import { useTranslation } from '../../../context/TranslationProvider';
import { useChangeCompany } from '../../../hooks/useAdmin';
import { useCompany } from '../../../hooks/useCompany';
import { useSettingsForm } from '../../../hooks/useSettingsForm';
import { SaveBar } from '../SaveBar';
import { LoadedSection, SectionPage } from '../SectionPage';
import { CarrierCard } from './CarrierCard';
import { companyFormSchema } from './companyForm';
import { IdentityCard } from './IdentityCard';
import { TermsCard } from './TermsCard';

export function CompanySection() {
  const { t } = useTranslation();
  return (
    <LoadedSection title={t('settings.company.title')} record={useCompany()}>
      {(company) => <CompanyForm company={company} />}
    </LoadedSection>
  );
}

function CompanyForm({ company }: { company: Company }) {
  const { t } = useTranslation();
  const form = useSettingsForm('company', companyFormSchema, company, useChangeCompany());
  return (
    <SectionPage title={t('settings.company.title')} footer={form.dirty && <SaveBar form={form} />}>
      <IdentityCard control={form.control} />
      <CarrierCard control={form.control} />
      <TermsCard control={form.control} />
    </SectionPage>
  );
}
