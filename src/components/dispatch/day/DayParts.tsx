import { dayTotals } from '../../../../domain/schedule/dayTotals';
import { isLate, isUnassigned } from '../../../../domain/schedule/trips';
import { can } from '../../../../domain/permissions';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useUser } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Row, type FlexProps } from '../../primitives/Flex';
import { Caption } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { Pill } from '../../ui/Pill';
import { SectionHeading } from '../../ui/SectionCard';
import { EmptyState } from '../../ui/states/EmptyState';
import type { BoardProps } from '../cards/cardProps';
import { DaysOffSheet } from '../people/DaysOffSheet';
import { PlanSheet } from '../PlanSheet';

// What the grid and a phone's list of the day have in common.

export function DayTotals({ style, ...board }: BoardProps & Pick<FlexProps, 'style'>) {
  const { schedule, date, now, onOpen } = board;
  const daysOff = useDisclosure();
  const { t } = useTranslation();
  const format = useFormat();
  const { trips, assigned, cuFt, hours, off, conflicts, lastInConflict } = dayTotals(
    schedule,
    date,
  );
  const late = trips.filter((trip) => isLate(trip, now));
  const [firstLate] = late;
  return (
    <Row wrap gap="sm" justify="between" style={style}>
      <Caption tabular>
        {trips.length > 0 &&
          [
            t('dispatch.totals.assigned', { assigned, count: trips.length }),
            format.cuFt(cuFt),
            format.hours(hours.trucks.booked),
          ].join(' · ')}
      </Caption>
      <Row wrap gap="sm">
        <Pill
          icon="person-remove-outline"
          label={
            off > 0 ? t('dispatch.totals.off', { count: off }) : t('dispatch.totals.nobodyOff')
          }
          onPress={daysOff.open}
        />
        {daysOff.isOpen && <DaysOffSheet {...board} onClose={daysOff.close} />}
        {firstLate && (
          <Pill
            tone="danger"
            icon="alarm-outline"
            label={t('dispatch.totals.late', { count: late.length })}
            onPress={() => onOpen(firstLate)}
          />
        )}
        {lastInConflict && (
          <Pill
            tone="danger"
            icon="warning-outline"
            label={t('dispatch.totals.conflicts', { count: conflicts })}
            onPress={() => onOpen(lastInConflict)}
          />
        )}
      </Row>
    </Row>
  );
}

export function UnassignedHeading({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <SectionHeading
      icon="file-tray-outline"
      title={t('dispatch.board.unassigned')}
      trailing={<Pill label={String(count)} />}
    />
  );
}

export function PlanButton(board: BoardProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { schedule, date, now } = board;
  return (
    <>
      {date >= now.date &&
        schedule.fleet.length > 0 &&
        schedule.tripsOn(date).some(isUnassigned) && (
          <Button icon="flash-outline" label={t('dispatch.plan.title')} onPress={sheet.open} />
        )}
      {sheet.isOpen && <PlanSheet {...board} onClose={sheet.close} />}
    </>
  );
}

export function NoJobs({ date, now }: BoardProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={t(`dispatch.board.${date === now.date ? 'noJobsToday' : 'noJobs'}`)}
      message={t('dispatch.board.noJobsHint')}
    />
  );
}

export function NoTrucks() {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const onPress = () => openTab('Settings', { section: 'trucks' });
  return (
    <EmptyState
      icon="truck-outline"
      title={t('dispatch.board.noTrucks')}
      message={t('dispatch.board.noTrucksHint')}
      action={
        can(useUser(), 'manageCompany') && {
          icon: 'add',
          label: t('dispatch.board.addTruck'),
          onPress,
        }
      }
    />
  );
}
