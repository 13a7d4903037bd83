import { isDone, listOpenConflicts } from '../../../../domain/jobs/agenda';
import { can } from '../../../../domain/permissions';
import { isToCome, isUnassigned, type Trip } from '../../../../domain/schedule/trips';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useTrucks } from '../../../hooks/useCompany';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useNames } from '../../../hooks/useNames';
import { useUser } from '../../../hooks/useSession';
import { AssignSheet } from '../../dispatch/AssignSheet';
import { Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Avatar } from '../../ui/Avatar';
import { Inset } from '../../ui/Inset';
import { Pill } from '../../ui/Pill';
import { SectionCard } from '../../ui/SectionCard';
import { ClashNotice } from '../ClashNotice';

/** The truck and crew of one trip. */
export function CrewCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const { job, phase, split, windowStart, windowEnd } = trip;
  const truck = useTrucks().data?.find(({ id }) => id === trip.truckId);
  const sheet = useDisclosure();
  const mayAssign = can(useUser(), 'assignJobs') && !isDone(trip);
  const conflicts = listOpenConflicts(trip);
  const when = [
    format.date(trip.date),
    windowStart && windowEnd && format.window(windowStart, windowEnd),
  ];

  const clashOr = (id: string | null, caption: string | false | undefined) =>
    conflicts.some((conflict) => conflict.id === id) ? (
      <Pill tone="danger" icon="warning-outline" label={t('jobs.card.conflict')} />
    ) : (
      <Caption tabular>{caption}</Caption>
    );

  return (
    <SectionCard
      icon="people-outline"
      title={t(split ? `jobs.crew.${phase}` : 'jobs.crew.title')}
      caption={split ? when.filter(Boolean).join(' · ') : undefined}
      action={
        mayAssign && {
          label: t(isUnassigned(trip) ? 'jobs.crew.assign' : 'common.actions.change'),
          onPress: sheet.open,
        }
      }
    >
      <Inset row>
        <Text fill weight={truck && 'bold'} color={truck ? 'text' : 'supporting'}>
          {names.truck(trip.truckId)}
        </Text>
        {clashOr(
          trip.truckId,
          truck && t('jobs.crew.holds', { volume: format.cuFt(truck.capacityCuFt) }),
        )}
      </Inset>
      {trip.crewIds.map((id) => (
        <Row key={id} gap="md">
          <Avatar name={names.person(id)} />
          <Text fill>{names.person(id)}</Text>
          {clashOr(id, id === trip.leadId && t('jobs.crew.lead'))}
        </Row>
      ))}
      {trip.crewIds.length < job.crewSize && isToCome(trip) && (
        <Caption>
          {t('jobs.crew.wanted', { count: job.crewSize, hours: format.hours(job.hours) })}
        </Caption>
      )}
      {job.status === 'cancelled' && (truck || trip.crewIds.length > 0) && (
        <Caption>{t('jobs.crew.released')}</Caption>
      )}
      <ClashNotice conflicts={conflicts} />
      {sheet.isOpen && (
        <AssignSheet job={job} phase={split ? phase : undefined} onClose={sheet.close} />
      )}
    </SectionCard>
  );
}
