import { memo, useMemo } from 'react';
import { toMinutes } from '../../../../domain/calendar';
import { groupBy } from '../../../../domain/groupBy';
import type { JobSummary } from '../../../../domain/jobs/job';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useJobs } from '../../../hooks/useJobs';
import { useOnceAnswered } from '../../../hooks/useOnceAnswered';
import { ExportButton } from '../../exports/ExportButton';
import { Screen } from '../../primitives/Screen';
import { Caption } from '../../primitives/Text';
import { SearchField } from '../../ui/fields/SearchField';
import { GroupLabel } from '../../ui/GroupLabel';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { EmptyState } from '../../ui/states/EmptyState';
import { PagedList } from '../../ui/states/PagedList';
import { JobCard } from '../JobCard';
import { JobFilterBar } from './JobFilterBar';
import { useJobFilters, type JobFilters } from './useJobFilters';

interface JobListProps {
  selectedId: string | undefined;
  onOpen: (jobId: string) => void;
}

const startOf = ({ windowStart }: JobSummary) => toMinutes(windowStart ?? '24:00');

export function JobList({ selectedId, onOpen }: JobListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const filters = useJobFilters();
  const list = useJobs(filters.query);
  const isSearch = filters.search.trim() !== '';
  const days = useMemo(() => groupBy(list.items, ({ date }) => date), [list.items]);
  const items = useMemo(
    () =>
      isSearch
        ? list.items
        : [...days.values()].flatMap((day) => [...day].sort((a, b) => startOf(a) - startOf(b))),
    [isSearch, list.items, days],
  );

  const openFirst = useOnceAnswered(list, () => isSearch && items[0] && onOpen(items[0].id));

  function countOf(date: string) {
    const isCutShort = list.hasMore && date === items.at(-1)?.date;
    return isCutShort ? undefined : t('jobs.count', { count: days.get(date)?.length ?? 0 });
  }

  return (
    <Screen
      scroll={false}
      header={
        <>
          <ScreenHeader icon="briefcase-outline" title={t('navigation.routes.Jobs')}>
            {items.length > 0 && (
              <Caption tabular>
                {t(list.hasMore ? 'jobs.countAtLeast' : 'jobs.count', { count: items.length })}
              </Caption>
            )}
            <ExportButton source="jobs" filter={filters.query} />
          </ScreenHeader>
          <SearchField
            label={t('jobs.list.search')}
            value={filters.search}
            busy={list.provisional}
            onChangeText={filters.setSearch}
            onSubmitEditing={openFirst}
          />
          <JobFilterBar {...filters} />
        </>
      }
    >
      <PagedList
        list={{ ...list, items }}
        resetKey={JSON.stringify(filters.query)}
        empty={<NoJobs {...filters} />}
        renderItem={(job, previous) => (
          <>
            {!isSearch && job.date !== previous?.date && (
              <GroupLabel title={format.dayAndDate(job.date)} caption={countOf(job.date)} />
            )}
            <JobListCard
              job={job}
              showDate={isSearch}
              selected={job.id === selectedId}
              onOpen={onOpen}
            />
          </>
        )}
      />
    </Screen>
  );
}

interface JobListCardProps extends Pick<JobListProps, 'onOpen'> {
  job: JobSummary;
  showDate: boolean;
  selected: boolean;
}

const JobListCard = memo(function JobListCard({ onOpen, ...card }: JobListCardProps) {
  return <JobCard {...card} onPress={() => onOpen(card.job.id)} />;
});

function NoJobs({ search, status, dates, showEveryDateAndStatus }: JobFilters) {
  const { t } = useTranslation();
  const isNarrowed = status !== undefined || dates !== 'all';

  function kind() {
    if (search.trim() !== '') return 'search';
    if (!isNarrowed) return 'all';
    return !status && (dates === 'upcoming' || dates === 'today') ? dates : 'filtered';
  }

  return (
    <EmptyState
      icon={kind() === 'search' ? 'search-outline' : 'briefcase-outline'}
      title={t(`jobs.empty.${kind()}.title`)}
      message={t(`jobs.empty.${kind()}.message`)}
      action={isNarrowed && { label: t('jobs.empty.widen'), onPress: showEveryDateAndStatus }}
    />
  );
}
