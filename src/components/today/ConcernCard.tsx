import { StyleSheet } from 'react-native';
import { listOpenConflicts } from '../../../domain/jobs/agenda';
import type { TimeOff } from '../../../domain/schedule/timeOff';
import type { Trip } from '../../../domain/schedule/trips';
import { listAbsentCrew, type ConcernKind } from '../../../domain/today/concerns';
import type { Tone } from '../../constants/palette';
import { statusLooks } from '../../constants/statusLooks';
import { space } from '../../constants/tokens';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useNames } from '../../hooks/useNames';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useClashWords } from '../jobs/ClashNotice';
import { Row } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import type { Fix } from './FixSheet';
import { TaskCard } from './TaskCard';

const LOOKS: Record<ConcernKind, { icon: IconName; tone: Tone }> = {
  review: { icon: 'flag-outline', tone: 'warning' },
  late: { icon: 'alarm-outline', tone: 'danger' },
  conflict: { icon: 'warning-outline', tone: 'danger' },
  dayOff: { icon: 'person-remove-outline', tone: 'warning' },
  unassigned: { icon: 'people-outline', tone: 'info' },
  undelivered: statusLooks.picked_up,
};

interface ConcernCardProps {
  kind: ConcernKind;
  trips: readonly Trip[];
  timeOff: readonly TimeOff[];
  onFix: (fix: Fix) => void;
}

/** A row opens its job, and the button beside it goes straight to the fix. */
export function ConcernCard({ kind, trips, timeOff, onFix }: ConcernCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const clashWords = useClashWords();
  const { openTab } = useAppNavigation();

  function describeConcern(trip: Trip) {
    const { job, windowEnd } = trip;
    if (kind === 'dayOff') return format.list(listAbsentCrew(trip, timeOff).map(names.person));
    if (kind === 'late' && windowEnd) return t('today.dueBy', { time: format.time(windowEnd) });
    if (kind === 'unassigned') return format.cuFt(job.totalCuFt);
    return kind === 'conflict' && clashWords(listOpenConflicts(trip)).join(' ');
  }

  function row(trip: Trip) {
    const { job } = trip;
    const facts = [
      `#${job.number}`,
      trip.phase === 'delivery' && t('jobs.card.delivery'),
      format.day(trip.date),
      describeConcern(trip),
      kind === 'late' && trip.leadId && names.person(trip.leadId),
    ];
    return (
      <Row key={trip.key}>
        <ListRow
          title={job.customerName}
          caption={facts.filter(Boolean).join(' · ')}
          chevron={kind === 'late'}
          onPress={() => openTab('Jobs', { jobId: job.id })}
          style={styles.job}
        />
        {kind !== 'late' && (
          <Button
            variant="link"
            label={t(`today.fixes.${kind}`)}
            aria-label={t('today.fixJob', { fix: t(`today.fixes.${kind}`), number: job.number })}
            onPress={() => onFix({ kind, trip })}
            style={styles.fix}
          />
        )}
      </Row>
    );
  }

  return <TaskCard {...LOOKS[kind]} title={t(`today.concerns.${kind}`)} rows={trips.map(row)} />;
}

const styles = StyleSheet.create({
  job: { flex: 1 },
  fix: { maxWidth: '45%', marginRight: space.xs },
});
