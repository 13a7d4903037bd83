import type { Step } from '../../../../domain/field/steps';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { ChecklistStep } from '../../ui/ChecklistCard';
import type { GuidedProps } from '../StepProps';
import { stepTitleKey } from './stepTitleKey';

/** The steps as a checklist. What blocks Finish turns red only once Review is open. */
export function useStepRows({ phase, guide, step: open, goTo }: GuidedProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { counts, blockers } = guide;
  const { record } = guide.work;
  const doneAt = (at: string | null) =>
    at && t('pickup.progress.doneAt', { time: format.timestamp(at) });

  function captionOf(step: Step, done: boolean): string | null {
    switch (step) {
      case 'arrival':
        return doneAt(record.arrivedAt);
      case 'id':
        return done ? record.idName : null;
      case 'scan':
        return open === 'review' && !done
          ? t('pickup.progress.itemsLeft', { count: counts.left })
          : t(`pickup.${phase}.progress`, {
              done: format.number(counts.scanned),
              total: format.number(counts.items),
            });
      case 'photos':
        if (counts.photos > 0) return t('pickup.progress.photos', { count: counts.photos });
        return phase === 'delivery' ? t('pickup.progress.ifDamaged') : null;
      case 'paperwork':
        return record.hours
          ? t('pickup.progress.hours', { hours: format.hours(record.hours.actual) })
          : doneAt(record.formCheckedAt);
      case 'signatures':
        if (counts.signatures > 0)
          return t(done ? 'pickup.progress.bothSigned' : 'pickup.progress.oneSigned');
        if (guide.mustSignAgain) return t('pickup.progress.signAgain');
        return open === 'review' ? t('pickup.progress.noneSigned') : null;
      case 'review':
        if (done) return t('pickup.progress.ready');
        return open === 'review' ? t('pickup.progress.toFix', { count: blockers.length }) : null;
    }
  }

  return guide.steps.map(({ step, done, blocks }) => {
    const unfinished = blocks && open === 'review' ? 'blocked' : 'pending';
    const state = done ? 'done' : unfinished;
    return {
      title: t(stepTitleKey(phase, step)),
      caption: captionOf(step, done) ?? t(`common.checklist.${state}`),
      state,
      current: step === open,
      onPress: () => goTo(step),
    } satisfies ChecklistStep;
  });
}
