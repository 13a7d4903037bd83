import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { RouteStops } from '../../ui/RouteStops';
import { SectionCard } from '../../ui/SectionCard';

export function RouteCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  return (
    <SectionCard icon="navigate-outline" title={t('jobs.detail.route')}>
      <RouteStops
        origin={job.origin}
        destination={job.dest}
        notes={{ origin: job.originAccess, destination: job.destAccess }}
      />
    </SectionCard>
  );
}
