import type { Phase } from '../../../domain/field/entry';
import type { Step } from '../../../domain/field/steps';
import type { Job } from '../../../domain/jobs/job';

/** What the wizard hands each step. A step fills the content pane and scrolls itself. */
export interface StepProps {
  job: Job;
  phase: Phase;
  goTo: (step: Step) => void;
}
