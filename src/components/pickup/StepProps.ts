import type { Phase } from '../../../domain/field/entry';
import type { Guide } from '../../../domain/field/guide';
import type { Step } from '../../../domain/field/steps';
import type { Job } from '../../../domain/jobs/job';

/** What the wizard hands each step. A step fills the content pane and scrolls itself. */
export interface StepProps {
  job: Job;
  phase: Phase;
  goTo: (step: Step) => void;
}

/** What the frame's own parts get as well. */
export interface GuidedProps extends StepProps {
  guide: Guide;
  step: Step;
}
