import { useMemo } from 'react';
import { planDay } from '../../../domain/schedule/plan/planDay';
import { fieldsFor } from '../../../domain/schedule/trips';
import { startMinute } from '../../../domain/schedule/workingDay';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useMoveJobs } from '../../hooks/useMoveJobs';
import { Column } from '../primitives/Flex';
import { Button } from '../ui/Button';
import { GroupLabel } from '../ui/GroupLabel';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlays/Sheet';
import { Pill } from '../ui/Pill';
import { RowGroup } from '../ui/RowGroup';
import type { BoardProps } from './cards/cardProps';

/** A proposal to review. It follows the schedule, so what is applied never clashes with a newer move. */
export function PlanSheet({
  schedule,
  date,
  now,
  words,
  onClose,
}: BoardProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const moveJobs = useMoveJobs();
  const { proposals, leftOut } = useMemo(() => planDay(schedule, date, now), [schedule, date, now]);
  const count = proposals.length;
  const planned = proposals
    .map(({ trip, assignment }) => ({ ...trip, ...assignment, isNew: trip.windowStart === null }))
    .sort((a, b) => startMinute(a) - startMinute(b));

  function apply() {
    // Closed first, or it would plan again after each job that is saved.
    onClose();
    void moveJobs(
      proposals.map(({ trip, assignment }) => ({
        job: trip.job,
        fields: fieldsFor(trip.phase, assignment),
      })),
      { message: t('dispatch.plan.applied', { count }) },
    );
  }

  return (
    <Sheet
      icon="flash-outline"
      title={t('dispatch.plan.title')}
      caption={t('dispatch.plan.summary', {
        date: format.date(date),
        placed: count,
        count: count + leftOut.length,
      })}
      onClose={onClose}
      footer={
        <>
          <Button fill variant="outline" label={t('common.actions.cancel')} onPress={onClose} />
          {count > 0 && <Button fill label={t('dispatch.plan.apply', { count })} onPress={apply} />}
        </>
      }
    >
      {count > 0 && (
        <Notice
          tone="success"
          title={t('dispatch.plan.noConflicts')}
          message={t('dispatch.plan.kept')}
        />
      )}
      {leftOut.length > 0 && (
        <Column gap="sm">
          <GroupLabel title={t('dispatch.plan.leftOut')} />
          <RowGroup>
            {leftOut.map(({ trip, reason }) => (
              <ListRow
                key={trip.key}
                leading={<IconTile round icon="warning-outline" tone="warning" />}
                title={words.name(trip)}
                captionColor="warning"
                caption={t(`dispatch.plan.reasons.${reason}`, {
                  load: format.cuFt(trip.job.totalCuFt),
                  hours: format.hours(trip.hours),
                  crew: trip.job.crewSize,
                })}
              />
            ))}
          </RowGroup>
        </Column>
      )}
      {schedule.fleet.map((truck) => {
        const trips = planned.filter(({ truckId }) => truckId === truck.id);
        return (
          trips.length > 0 && (
            <Column key={truck.id} gap="sm">
              <GroupLabel title={truck.name} caption={format.cuFt(truck.capacityCuFt)} />
              <RowGroup>
                {trips.map((trip) => (
                  <ListRow
                    key={trip.key}
                    title={words.name(trip)}
                    caption={`${words.window(trip)} · ${format.hours(trip.hours)} · ${format.cuFt(trip.job.totalCuFt)}\n${words.crew(trip)}`}
                    trailing={
                      trip.isNew && <Pill tone="info" label={t('dispatch.plan.newWindow')} />
                    }
                  />
                ))}
              </RowGroup>
            </Column>
          )
        );
      })}
    </Sheet>
  );
}
