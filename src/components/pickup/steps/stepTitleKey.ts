import type { Phase } from '../../../../domain/field/entry';
import type { Step } from '../../../../domain/field/steps';

export const stepTitleKey = (phase: Phase, step: Step) =>
  `pickup.steps.${step === 'paperwork' && phase === 'delivery' ? 'receipt' : step}` as const;
