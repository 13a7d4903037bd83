import { useEffect } from 'react';
import type { Phase } from '../../domain/field/entry';
import type { Step } from '../../domain/field/steps';
import { useSessionContext } from '../context/SessionProvider';
import { useDraft } from './useDraft';

interface Place {
  jobId: string;
  phase: Phase;
  step: Step;
}

const PLACE = 'wizardPlace';

/** Keeps the open step on the disk. Leaving the wizard clears it, and a kill does not. */
export function useKeepWizardPlace({ jobId, phase, step }: Place): void {
  const draft = useDraft<Place>(PLACE);
  useEffect(() => void draft.save({ jobId, phase, step }), [draft, jobId, phase, step]);
  useEffect(() => () => void draft.clear(), [draft]);
}

/** Where the wizard stood when the app was killed. Read at launch, and not followed. */
export function useInterruptedWizard(): Place | undefined {
  return useSessionContext().drafts?.store.getState()[PLACE] as Place | undefined;
}
