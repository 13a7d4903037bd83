import { useCallback, useState } from 'react';
import { jobAllows } from '../../../domain/jobs/states';
import { isHome, outcomeOf, type DropTarget } from '../../../domain/schedule/drop';
import type { Schedule } from '../../../domain/schedule/Schedule';
import { fieldsFor, tripOf, type Trip } from '../../../domain/schedule/trips';
import { useFormat } from '../../context/FormatProvider';
import { useToast } from '../../context/ToastProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { runAfterPaint } from '../../hooks/runAfterPaint';
import { useMoveJobs } from '../../hooks/useMoveJobs';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AssignSheetProps } from './AssignSheet';
import { focusCard } from './cards/cardFocus';
import type { TripWords } from './useTripWords';

/** What a tap on a card and a drop lead to. `sheet` holds the props of the Assign sheet while it is open. */
export function useBoardMoves(schedule: Schedule | undefined, words: TripWords) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const moveJobs = useMoveJobs();
  const { openTab } = useAppNavigation();
  const [opened, setOpened] = useState<Pick<AssignSheetProps, 'job' | 'phase' | 'preset'> | null>(
    null,
  );

  const onOpen = useCallback(
    ({ job, phase }: Trip) => {
      if (jobAllows(job.status, 'planDelivery')) setOpened({ job, phase });
      else openTab('Jobs', { jobId: job.id });
    },
    [openTab],
  );

  function onDrop(lifted: Trip, target: DropTarget) {
    if (!schedule || isHome(lifted, target)) return;
    const { job, phase, crewIds, leadId } = lifted;
    const { trip, fields, warnings, problem, needsCrew } = outcomeOf(schedule, lifted, target);
    const { number } = job;
    if (problem) {
      const message = t('dispatch.moves.refused', { number });
      return toast.show({ tone: 'danger', message, detail: format.problem(problem) });
    }
    if (needsCrew)
      return setOpened({ job, phase, preset: fieldsFor(phase, { ...trip, crewIds, leadId }) });
    void moveJobs([{ job, fields }], words.news(lifted, trip, warnings));
  }

  const sheet: AssignSheetProps | null = opened && {
    ...opened,
    onClose() {
      setOpened(null);
      runAfterPaint(() => focusCard(tripOf(opened.job, opened.phase ?? 'pickup').key));
    },
    onOpenJob() {
      setOpened(null);
      openTab('Jobs', { jobId: opened.job.id });
    },
  };
  return { onOpen, onDrop, sheet };
}
