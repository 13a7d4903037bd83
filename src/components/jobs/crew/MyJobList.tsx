import { useMemo, useState } from 'react';
import type { Agenda } from '../../../../domain/jobs/agenda';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { MyTrips } from '../../../hooks/useMyTrips';
import { useToday } from '../../../hooks/useToday';
import { Screen } from '../../primitives/Screen';
import { Caption } from '../../primitives/Text';
import { HeldWorkCard } from '../../sync/HeldWorkCard';
import { FilterPills } from '../../ui/FilterPills';
import { GroupLabel } from '../../ui/GroupLabel';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { EmptyState } from '../../ui/states/EmptyState';
import { PagedList } from '../../ui/states/PagedList';
import { MyJobCard } from './MyJobCard';

interface MyJobListProps {
  trips: MyTrips;
  selectedId: string | undefined;
  onOpen: (jobId: string) => void;
}

export function MyJobList({ trips, selectedId, onOpen }: MyJobListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [days, setDays] = useState<keyof Agenda>('today');
  const items = useMemo(() => trips[days].map((trip) => ({ id: trip.key, trip })), [trips, days]);
  const nothing = days === 'today' ? 'noneToday' : 'noneUpcoming';

  return (
    <Screen
      scroll={false}
      header={
        <>
          <ScreenHeader icon="clipboard-outline" title={t('navigation.routes.MyJobs')}>
            <Caption>{format.date(today)}</Caption>
          </ScreenHeader>
          <FilterPills<keyof Agenda>
            fill
            label={t('jobs.mine.days')}
            options={[
              { value: 'today', label: t('common.calendar.today'), count: trips.today.length },
              { value: 'upcoming', label: t('jobs.mine.upcoming'), count: trips.upcoming.length },
            ]}
            value={days}
            onChange={setDays}
          />
        </>
      }
    >
      <PagedList
        list={{ ...trips.list, items }}
        resetKey={days}
        header={<HeldWorkCard />}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title={t(`jobs.mine.${nothing}.title`)}
            message={t(`jobs.mine.${nothing}.message`)}
            action={
              trips.upcoming.length > 0 && {
                label: t('jobs.mine.seeUpcoming'),
                onPress: () => setDays('upcoming'),
              }
            }
          />
        }
        renderItem={({ trip }, previous) => (
          <>
            {trip.date !== (previous?.trip.date ?? today) && (
              <GroupLabel title={format.dayAndDate(trip.date)} />
            )}
            <MyJobCard
              trip={trip}
              selected={trip.job.id === selectedId}
              onOpen={() => onOpen(trip.job.id)}
            />
          </>
        )}
      />
    </Screen>
  );
}
