import { useTranslation } from '../../../context/TranslationProvider';
import { IdStep } from '../../evidence/IdStep';
import { PaperworkStep } from '../../evidence/PaperworkStep';
import { PhotosStep } from '../../evidence/PhotosStep';
import { SignaturesStep } from '../../evidence/SignaturesStep';
import { ScrollArea } from '../../primitives/ScrollArea';
import { EmptyState } from '../../ui/states/EmptyState';
import { ScanStep, type ShownLine } from '../scan/ScanStep';
import type { GuidedProps } from '../StepProps';
import { ArrivalStep } from './ArrivalStep';
import { ReviewStep } from './ReviewStep';

const EVIDENCE_STEPS = {
  id: IdStep,
  photos: PhotosStep,
  paperwork: PaperworkStep,
  signatures: SignaturesStep,
};

export function OpenStep({ lineKey, onShowLine, ...guided }: GuidedProps & ShownLine) {
  const { t } = useTranslation();
  const { job, phase, goTo, step } = guided;

  if (step === 'arrival') return <ArrivalStep {...guided} />;
  if (step === 'review') return <ReviewStep {...guided} />;
  if (job[phase].arrivedAt === null) {
    return (
      <ScrollArea>
        <EmptyState
          icon="location-outline"
          title={t('pickup.arrival.first')}
          message={t('pickup.arrival.firstWhy')}
        />
      </ScrollArea>
    );
  }
  if (step === 'scan') return <ScanStep {...guided} lineKey={lineKey} onShowLine={onShowLine} />;
  const Step = EVIDENCE_STEPS[step];
  return <Step job={job} phase={phase} goTo={goTo} />;
}
