import { usePaperworkSources } from '../../hooks/usePaperworkSources';
import type { StepProps } from '../pickup/StepProps';
import { RecordView } from '../ui/states/RecordView';
import { LadingForm } from './paperwork/LadingForm';
import { ReceiptForm } from './paperwork/ReceiptForm';

export function PaperworkStep({ job, phase, goTo }: StepProps) {
  const sources = usePaperworkSources(job);
  if (phase === 'delivery') return <ReceiptForm job={job} onDamage={() => goTo('photos')} />;
  return (
    <RecordView record={sources}>
      {(known) => <LadingForm sources={known} onChecked={() => goTo('signatures')} />}
    </RecordView>
  );
}
