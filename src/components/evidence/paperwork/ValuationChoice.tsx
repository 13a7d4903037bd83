import type { Job } from '../../../../domain/jobs/job';
import { valuationOf, VALUATIONS } from '../../../../domain/paperwork/valuation';
import { useTranslation } from '../../../context/TranslationProvider';
import { useCompany } from '../../../hooks/useCompany';
import { useRecordFacts } from '../../../hooks/useRecordFacts';
import { RadioGroup } from '../../ui/fields/RadioGroup';

/** Nothing is chosen for the customer. The company's own statement stands under the choice. */
export function ValuationChoice({ job }: { job: Job }) {
  const { t } = useTranslation();
  const record = useRecordFacts(job.id, 'pickup');
  return (
    <RadioGroup
      label={t('evidence.valuation.title')}
      hint={useCompany().data?.valuationStatement}
      options={VALUATIONS.map((value) => ({
        value,
        label: t(`evidence.valuation.${value}.label`),
        caption: t(`evidence.valuation.${value}.help`),
      }))}
      value={valuationOf(job)}
      onChange={(value) => void record({ type: 'form_field', field: 'valuation', value })}
    />
  );
}
