import type { ViewProps } from 'react-native';
import type { Job } from '../../../../domain/jobs/job';
import { getAgreedRoute } from '../../../../domain/paperwork/route';
import { useTranslation } from '../../../context/TranslationProvider';
import { RouteStops } from '../../ui/RouteStops';
import { SectionCard } from '../../ui/SectionCard';

export function RouteCard({ job, style }: { job: Job } & Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const route = getAgreedRoute(job);
  const getNote = (stop: keyof typeof route) =>
    [
      route[stop] !== job[stop] && t('jobs.detail.correctedAddress', { was: job[stop] }),
      job[`${stop}Access`],
    ]
      .filter(Boolean)
      .join('\n');

  return (
    <SectionCard icon="navigate-outline" title={t('jobs.detail.route')} style={style}>
      <RouteStops
        origin={route.origin}
        destination={route.dest}
        notes={{ origin: getNote('origin'), destination: getNote('dest') }}
      />
    </SectionCard>
  );
}
