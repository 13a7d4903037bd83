import { backAtWork } from '../../../../domain/field/breaks';
import type { Task } from '../../../../domain/field/guide';
import type { Line } from '../../../../domain/field/lines';
import { stepAfter } from '../../../../domain/field/steps';
import { useTranslation } from '../../../context/TranslationProvider';
import { useRecordFacts } from '../../../hooks/useRecordFacts';
import { Button, type ButtonProps } from '../../ui/Button';
import { FinishButton } from '../FinishButton';
import type { ShownLine } from '../scan/ScanStep';
import type { GuidedProps } from '../StepProps';
import { useTaskWords } from './useTaskWords';
import { useWizardLayout } from '../useWizardLayout';

interface NextButtonProps extends GuidedProps, Pick<ShownLine, 'onShowLine'> {
  task: Task;
  /** The items to scan next, while Item scan is open. */
  line: Line | undefined;
}

/** Does the task if one tap can. Otherwise it leads to the task or, once there, past it. */
export function NextButton({ task, line, onShowLine, ...guided }: NextButtonProps) {
  const { job, phase, step, goTo } = guided;
  const { t } = useTranslation();
  const { isWide } = useWizardLayout();
  const record = useRecordFacts(job.id, phase);
  const label = useTaskWords(guided).action(task);
  const moveOn = () => goTo(stepAfter(phase, step));

  async function arrive() {
    const isStored = await record([...backAtWork(job[phase]), { type: 'arrived' }]);
    if (isStored && step === 'arrival') moveOn();
  }

  function choose(): ButtonProps {
    const onward = { trailingIcon: 'arrow-forward' } as const;
    if (task.kind === 'arrival')
      return { label: t('pickup.arrival.record'), icon: 'location-outline', onPress: arrive };
    if (task.kind === 'endBreak') {
      return { label, icon: 'play-outline', onPress: () => void record({ type: 'break_ended' }) };
    }
    if (line) {
      const count = line.left.length;
      return {
        ...onward,
        label: t('pickup.guide.show', { count }),
        onPress: () => onShowLine(line.key),
      };
    }
    if (task.step === step)
      return { ...onward, variant: 'outline', label: t('pickup.guide.skip'), onPress: moveOn };
    return {
      ...onward,
      label: task.kind === 'finish' ? t('pickup.guide.toReview') : label,
      onPress: () => goTo(task.step),
    };
  }

  // A wide screen shows Finish under its steps all along. The others show it here, in Review.
  if (step === 'review' && !isWide) return <FinishButton {...guided} />;
  if (step === 'review' && task.kind === 'finish')
    return <FinishButton {...guided} label={label} />;
  return <Button size="glove" {...choose()} />;
}
