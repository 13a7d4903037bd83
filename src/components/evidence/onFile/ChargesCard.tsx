import type { Job } from '../../../../domain/jobs/job';
import { agreedTotal } from '../../../../domain/paperwork/charges';
import { useTranslation } from '../../../context/TranslationProvider';
import { SectionCard } from '../../ui/SectionCard';
import { ChargeFigures } from '../paperwork/ChargeFigures';

/** Shown once the estimate was revised on site, or the delivery receipt is signed. */
export function ChargesCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  if (job.actualHours === null && agreedTotal(job) === job.quote.total) return null;
  return (
    <SectionCard icon="cash-outline" title={t('evidence.paperwork.charges')}>
      <ChargeFigures job={job} hours={job.actualHours ?? undefined} />
    </SectionCard>
  );
}
