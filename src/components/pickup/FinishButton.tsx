import { useState } from 'react';
import { basisOf } from '../../../domain/field/basis';
import { useTranslation } from '../../context/TranslationProvider';
import { useRecordFacts } from '../../hooks/useRecordFacts';
import { Button } from '../ui/Button';
import type { GuidedProps } from './StepProps';

export function FinishButton({ job, phase, guide, label }: GuidedProps & { label?: string }) {
  const { t } = useTranslation();
  const record = useRecordFacts(job.id, phase);
  const [busy, setBusy] = useState(false);
  const isBlocked = guide.blockers.length > 0;

  async function finish() {
    setBusy(true);
    await record({ type: 'finished', basis: basisOf(job, phase) });
    setBusy(false);
  }

  return (
    <Button
      size="glove"
      icon={isBlocked ? 'lock-closed-outline' : 'checkmark-done'}
      label={label ?? t('pickup.finish')}
      disabled={isBlocked}
      busy={busy}
      onPress={finish}
    />
  );
}
