import { StyleSheet } from 'react-native';
import { canRunNow, currentPhase } from '../../../../domain/field/stage';
import type { JobSummary } from '../../../../domain/jobs/job';
import { jobAllows } from '../../../../domain/jobs/states';
import { getAgreedRoute } from '../../../../domain/paperwork/route';
import type { Trip } from '../../../../domain/schedule/trips';
import { radius, space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useContact } from '../../../hooks/useContact';
import { useReadyOffline } from '../../../hooks/useFieldWork';
import { useJobNews } from '../../../hooks/useJobNews';
import { useNames } from '../../../hooks/useNames';
import { useUser } from '../../../hooks/useSession';
import { StartFieldWorkButton } from '../../pickup/StartFieldWorkButton';
import { Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Inset } from '../../ui/Inset';
import { Pill } from '../../ui/Pill';
import { RouteStops } from '../../ui/RouteStops';
import { JobTags } from '../JobCard';

interface MyJobCardProps {
  trip: Trip;
  selected: boolean;
  onOpen: () => void;
}

const MATES_NAMED = 3;

/** All that a crew needs on the way to a job, and the button that starts it. */
export function MyJobCard({ trip, selected, onOpen }: MyJobCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const user = useUser();
  const { call } = useContact();
  const { job, windowStart, windowEnd } = trip;
  const phase = trip.split ? trip.phase : currentPhase(job);
  const route = getAgreedRoute(job);
  const mates = trip.crewIds
    .filter((id) => id !== user.id)
    .flatMap((id) => names.person(id).split(' ', 1));

  return (
    <Card selected={selected}>
      <Touchable aria-current={selected} onPress={onOpen} style={styles.summary}>
        <JobTags job={job} />
        <Row wrap gap="sm">
          <Text variant="title" numberOfLines={2}>
            {job.customerName}
          </Text>
          {trip.phase === 'delivery' && (
            <Pill tone="transit" icon="home-outline" label={t('jobs.card.delivery')} />
          )}
        </Row>
        <RouteStops compact origin={route.origin} destination={route.dest} />
        <Inset row>
          <Icon name="time-outline" />
          <Text fill weight="bold" tabular>
            {windowStart && windowEnd
              ? format.window(windowStart, windowEnd)
              : t('jobs.card.noWindow')}
          </Text>
          <Caption tabular>{t('jobs.card.items', { count: job.itemCount })}</Caption>
        </Inset>
        <Row wrap gap="sm" justify="between">
          <Caption color="text" weight="bold">
            {names.truck(trip.truckId)}
          </Caption>
          <Row gap="xs" style={styles.crew}>
            <Icon name="people-outline" size={16} />
            <Caption>{format.list([t('jobs.card.you'), ...mates], MATES_NAMED)}</Caption>
          </Row>
        </Row>
        <CrewFlags job={job} />
      </Touchable>
      {canRunNow(user, job, phase) && (
        <Row gap="sm">
          <Button
            size="glove"
            variant="outline"
            iconOnly
            icon="call-outline"
            label={t('customers.contact.call', { name: job.customerName })}
            onPress={() => call(job.customerPhone)}
          />
          <StartFieldWorkButton fill job={job} phase={phase} />
        </Row>
      )}
    </Card>
  );
}

function CrewFlags({ job }: { job: JobSummary }) {
  const { t } = useTranslation();
  const count = useJobNews(job.id).news.length;
  const isReady = useReadyOffline(job.id);
  const isOpen = jobAllows(job.status, 'planDelivery');
  if (!isOpen && !job.needsReview && count === 0) return null;

  return (
    <Row wrap gap="sm">
      {job.needsReview && <Pill tone="warning" icon="flag-outline" label={t('jobs.mine.held')} />}
      {count > 0 && (
        <Pill tone="info" icon="notifications-outline" label={t('jobs.mine.news', { count })} />
      )}
      {isOpen && (
        <Row gap="xs">
          <Icon
            name={isReady ? 'cloud-done-outline' : 'cloud-download-outline'}
            size={16}
            color={isReady ? 'success' : 'warning'}
          />
          <Caption>{t(isReady ? 'jobs.mine.readyOffline' : 'jobs.mine.notReadyOffline')}</Caption>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, so that a hover or a focus ring leaves the words some room.
  summary: {
    gap: space.sm + space.xxs,
    margin: -space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
  crew: { flexShrink: 1 },
});
