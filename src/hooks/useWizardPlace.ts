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

/** Keeps the open step on the disk, for the next launch to return to. */
export function useKeepWizardPlace({ jobId, phase, step }: Place): void {
  const draft = useDraft<Place>(PLACE);
  useEffect(() => void draft.save({ jobId, phase, step }), [draft, jobId, phase, step]);
}

/** Leaving a wizard forgets its place. A kill runs no clean-up, and so does not. */
export function useForgetWizardPlace(jobId: string, phase: Phase): void {
  const draft = useDraft<Place>(PLACE);
  useEffect(
    () => () => {
      const place = draft.read();
      if (place?.jobId === jobId && place.phase === phase) void draft.clear();
    },
    [draft, jobId, phase],
  );
}

/** Where the wizard stood when the app was killed. Read at launch, and not followed. */
export function useInterruptedWizard(): Place | undefined {
  return useSessionContext().drafts?.store.getState()[PLACE] as Place | undefined;
}
