import { useEffect, useState } from 'react';
import { PHASES, type Phase } from '../../../domain/field/entry';
import { scheduleProblems, withFields, type JobFields } from '../../../domain/jobs/edit';
import type { JobSummary } from '../../../domain/jobs/job';
import { getAgreedRoute } from '../../../domain/paperwork/route';
import { NOBODY } from '../../../domain/schedule/drop';
import { isConflict } from '../../../domain/schedule/Schedule';
import { separateDelivery, withSomeWindow } from '../../../domain/schedule/suggestions';
import {
  asDeliveryFields,
  fieldsFor,
  isOver,
  isToCome,
  scheduleFieldsOf,
  tripOf,
  type Assignment,
} from '../../../domain/schedule/trips';
import { useFormat } from '../../context/FormatProvider';
import { useToast } from '../../context/ToastProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useDispatchSchedule } from '../../hooks/useDispatchSchedule';
import { useMoveJobs } from '../../hooks/useMoveJobs';
import { useWallClock } from '../../hooks/useToday';
import { sameJson } from '../../sync/memo';
import { Caption } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Switch } from '../ui/fields/ChoiceRow';
import { FilterPills } from '../ui/FilterPills';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlays/Sheet';
import { RowGroup } from '../ui/RowGroup';
import { TruckAndCrew } from './assign/TruckAndCrew';
import { WarningsNotice } from './assign/WarningsNotice';
import { WhenFields } from './assign/WhenFields';
import { useTripWords } from './useTripWords';

export interface AssignSheetProps {
  job: JobSummary;
  phase?: Phase;
  /** What a drop has already chosen. */
  preset?: Partial<JobFields>;
  onOpenJob?: () => void;
  onClose: () => void;
}

/** Sets the day, window, truck and crew of a job, and of its delivery if that goes apart. */
export function AssignSheet({
  job,
  phase: firstPhase = 'pickup',
  preset = {},
  onOpenJob,
  onClose,
}: AssignSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useWallClock();
  const words = useTripWords();
  const moveJobs = useMoveJobs();
  // The job as it was opened, so that someone else's change meanwhile is noticed, not overwritten.
  const [opened] = useState(job);
  const [offered] = useState(() => withSomeWindow(withFields(job, preset), firstPhase, now));
  const [draft, setDraft] = useState(offered);
  const [chosenPhase, setPhase] = useState(firstPhase);

  // The last move's Undo would lie over the title, and change the job behind the sheet.
  const { dismiss } = useToast();
  useEffect(dismiss, [dismiss]);

  const split = draft.deliveryDate !== null;
  const phase = split ? chosenPhase : 'pickup';
  const trip = tripOf(draft, phase);
  const schedule = useDispatchSchedule(trip.date);
  const drafted = schedule.data?.with(draft);
  const warnings = drafted?.warningsOf(trip) ?? [];
  const problems = scheduleProblems(draft);

  const changed = (changes: Partial<Assignment>, base = draft) =>
    withFields(base, fieldsFor(phase, { ...tripOf(base, phase), ...changes }));
  const change = (changes: Partial<Assignment>) => setDraft(changed(changes));

  function setSplit(apart: boolean) {
    setDraft(withFields(draft, asDeliveryFields(apart ? separateDelivery(draft, now.date) : null)));
    setPhase('delivery');
  }

  async function save(result: JobSummary) {
    const [atFault] = Object.keys(scheduleProblems(result));
    if (atFault) return setPhase(atFault === 'windowEnd' ? 'pickup' : 'delivery');
    const fields = scheduleFieldsOf(result);
    if (sameJson(fields, scheduleFieldsOf(opened))) return onClose();
    const saved = tripOf(result, phase);
    const news = words.news(tripOf(opened, phase), saved, drafted?.warningsOf(saved) ?? []);
    if (await moveJobs([{ job: opened, fields }], news)) onClose();
  }

  const route = getAgreedRoute(job);
  const before = tripOf(opened, phase);
  const canUnassign =
    before.split === split &&
    isToCome(before) &&
    (before.truckId !== null || before.crewIds.length > 0);

  return (
    <Sheet
      wide
      tall={!isOver(trip)}
      icon="people-outline"
      title={t('dispatch.assign.title', { number: job.number })}
      caption={t('dispatch.assign.caption', {
        customer: job.customerName,
        load: format.cuFt(job.totalCuFt),
        hours: format.hours(trip.hours),
        crew: job.crewSize,
      })}
      dirty={!sameJson(scheduleFieldsOf(draft), scheduleFieldsOf(offered))}
      onClose={onClose}
      header={
        split && (
          <FilterPills
            fill
            label={t('dispatch.assign.trip')}
            options={PHASES.map((value) => ({ value, label: t(`dispatch.phases.${value}`) }))}
            value={phase}
            onChange={setPhase}
          />
        )
      }
      footer={
        <>
          <WarningsNotice warnings={warnings} />
          {onOpenJob && (
            <Button variant="link" label={t('dispatch.assign.openJob')} onPress={onOpenJob} />
          )}
          {canUnassign && (
            <Button
              variant="outline"
              label={t('dispatch.assign.unassign')}
              onPress={() => save(changed(NOBODY, opened))}
            />
          )}
          <Button
            fill
            label={t(
              warnings.some(isConflict) ? 'dispatch.assign.saveAnyway' : 'common.actions.save',
            )}
            onPress={() => save(draft)}
          />
        </>
      }
    >
      <Caption selectable>{`${route.origin} → ${route.dest}`}</Caption>
      {isOver(trip) ? (
        <Notice tone="transit" message={t('dispatch.assign.pickedUp')} />
      ) : (
        <WhenFields trip={trip} problems={problems} onChange={change} />
      )}
      <RowGroup>
        <Switch
          label={t('dispatch.assign.separate')}
          caption={t(`dispatch.assign.${split ? 'separateOn' : 'separateOff'}`)}
          value={split}
          disabled={!isToCome(tripOf(opened, 'delivery'))}
          onChange={setSplit}
        />
      </RowGroup>
      {!isOver(trip) && (
        <TruckAndCrew trip={trip} schedule={{ ...schedule, data: drafted }} onChange={change} />
      )}
    </Sheet>
  );
}
