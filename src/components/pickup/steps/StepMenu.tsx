import { STEPS_OF } from '../../../../domain/field/steps';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Row } from '../../primitives/Flex';
import { Chip } from '../../ui/Chip';
import { Sheet } from '../../ui/overlays/Sheet';
import { StatusPill } from '../../ui/StatusPill';
import { JobTimerButton } from '../JobTimer';
import type { GuidedProps } from '../StepProps';
import { UploadsPill } from '../UploadsPill';
import { StepsCard } from './StepsCard';

/** On a phone the steps, the timer and Finish wait in a sheet behind "Step 3 of 7". */
export function StepMenu(guided: GuidedProps) {
  const { job, phase, step, goTo } = guided;
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const steps = STEPS_OF[phase];

  return (
    <>
      <Chip
        menu
        label={t('pickup.stepOf', { number: steps.indexOf(step) + 1, total: steps.length })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={t(`pickup.${phase}.title`, { name: job.customerName })}
          header={
            <Row gap="sm">
              <Row fill wrap gap="sm">
                <StatusPill status={job.status} />
                <UploadsPill job={job} />
              </Row>
              <JobTimerButton job={job} />
            </Row>
          }
          onClose={sheet.close}
        >
          <StepsCard
            {...guided}
            goTo={(chosen) => {
              sheet.close();
              goTo(chosen);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
