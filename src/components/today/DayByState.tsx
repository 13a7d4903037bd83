import { groupBy } from '../../../domain/groupBy';
import type { JobStatus } from '../../../domain/jobs/states';
import { isLate, type Trip } from '../../../domain/schedule/trips';
import type { WallClock } from '../../../domain/zones';
import { statusLooks } from '../../constants/statusLooks';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useNames } from '../../hooks/useNames';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTripWords } from '../dispatch/useTripWords';
import { Column } from '../primitives/Flex';
import { Caption } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GroupLabel } from '../ui/GroupLabel';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { RowGroup } from '../ui/RowGroup';
import { SectionCard } from '../ui/SectionCard';
import { EmptyState } from '../ui/states/EmptyState';

/** What is happening now comes first. */
const STATES = [
  'in_progress',
  'picked_up',
  'assigned',
  'booked',
  'delivered',
  'cancelled',
] as const satisfies readonly JobStatus[];

export function DayByState({ trips, now }: { trips: readonly Trip[]; now: WallClock }) {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const byState = groupBy(trips, ({ status }) => status);

  return (
    <Column gap="md">
      <GroupLabel title={t('today.jobs')} caption={t('jobs.count', { count: trips.length })} />
      {trips.length === 0 && (
        <Card>
          <EmptyState
            icon="briefcase-outline"
            tone="neutral"
            title={t('jobs.empty.today.title')}
            message={t('jobs.empty.today.message')}
          >
            <Button variant="link" label={t('today.seeJobs')} onPress={() => openTab('Jobs')} />
          </EmptyState>
        </Card>
      )}
      {STATES.map((status) => {
        const alike = byState.get(status);
        return (
          alike && (
            <SectionCard
              key={status}
              {...statusLooks[status]}
              title={t(`common.status.${status}`)}
              trailing={<Caption tabular>{alike.length}</Caption>}
            >
              <RowGroup>
                {alike.map((trip) => (
                  <TripRow key={trip.key} trip={trip} late={isLate(trip, now)} />
                ))}
              </RowGroup>
            </SectionCard>
          )
        );
      })}
    </Column>
  );
}

function TripRow({ trip, late }: { trip: Trip; late: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const { openTab } = useAppNavigation();
  const [progressText] = useTripWords().progress(trip);
  const { job } = trip;
  const facts = [
    `#${job.number}`,
    trip.phase === 'delivery' && t('jobs.card.delivery'),
    names.truck(trip.truckId),
    progressText,
  ];

  return (
    <ListRow
      title={job.customerName}
      caption={facts.filter(Boolean).join(' · ')}
      trailing={
        <>
          {late && <Pill tone="danger" icon="alarm-outline" label={t('today.lateTag')} />}
          <Caption color="text" weight="medium" tabular>
            {trip.windowStart && format.time(trip.windowStart)}
          </Caption>
        </>
      }
      onPress={() => openTab('Jobs', { jobId: job.id })}
    />
  );
}
