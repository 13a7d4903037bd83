import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { nextTask } from '../../../domain/field/guide';
import type { Step } from '../../../domain/field/steps';
import { space } from '../../constants/tokens';
import { useFieldWork } from '../../hooks/useFieldWork';
import { useGuide } from '../../hooks/useGuide';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useReopenAfterKill } from '../../hooks/useReopenAfterKill';
import { ifPossible } from '../../sync/failure';
import { Deferred } from '../primitives/Deferred';
import { Column, Row } from '../primitives/Flex';
import { GuideBar } from './guide/GuideBar';
import { useGuideAlerts } from './guide/useGuideAlerts';
import type { StepProps } from './StepProps';
import { OpenStep } from './steps/OpenStep';
import { StepMenu } from './steps/StepMenu';
import { StepsCard } from './steps/StepsCard';
import { StepStrip } from './steps/StepStrip';
import { WizardHeader } from './WizardHeader';
import { useWizardLayout } from './useWizardLayout';

interface WizardProps extends StepProps {
  /** Without one, it opens at the next thing to do. */
  step: Step | undefined;
  onClose: () => void;
}

/** The frame of a pickup or a delivery: the steps, the open one, and what to do next. */
export function Wizard({ step: asked, onClose, ...props }: WizardProps) {
  const { job, phase } = props;
  const { isWide, isCompact } = useWizardLayout();
  const isTyping = useIsKeyboardOpen();
  const guide = useGuide(job, phase);
  const [firstStep] = useState(() => nextTask(guide, 'arrival').step);
  const [lineKey, showLine] = useState<string | null>(null);
  const step = asked ?? firstStep;
  const guided = { ...props, guide, step };

  useReopenAfterKill(`/app/${phase}/${job.id}/${step}`);
  useGuideAlerts(guided);
  const { start } = useFieldWork(job.id, phase);
  useEffect(() => void ifPossible(start()), [start]);

  return (
    <Column fill>
      <WizardHeader job={job} phase={phase} step={step} onClose={onClose}>
        {isCompact && <StepMenu {...guided} />}
      </WizardHeader>
      {!isWide && !isCompact && <StepStrip {...guided} />}
      <Row fill align="stretch">
        {isWide && <StepsCard {...guided} style={styles.steps} />}
        <Column fill>
          <Column fill>
            <Deferred key={step}>
              <OpenStep {...guided} lineKey={lineKey} onShowLine={showLine} />
            </Deferred>
          </Column>
          <GuideBar {...guided} hidden={isTyping} onShowLine={showLine} />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { width: 264, marginLeft: space.lg, marginVertical: space.lg },
});
