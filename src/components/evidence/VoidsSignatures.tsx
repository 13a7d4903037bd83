import { useTranslation } from '../../context/TranslationProvider';
import { Notice } from '../ui/Notice';
import type { PhaseProps } from './PhaseProps';

/** Warns, where the signed record can be changed, what a change will cost. */
export function VoidsSignatures({ job, phase }: PhaseProps) {
  const { t } = useTranslation();
  const { customerSigId, crewSigId } = job[phase];
  if (!customerSigId && !crewSigId) return null;
  return <Notice tone="warning" message={t('evidence.signing.willVoid')} />;
}
