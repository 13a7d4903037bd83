import type { Phase } from './entry';

export const STEPS = [
  'arrival',
  'id',
  'scan',
  'photos',
  'paperwork',
  'signatures',
  'review',
] as const;
export type Step = (typeof STEPS)[number];

export const STEPS_OF: Record<Phase, readonly Step[]> = {
  pickup: STEPS,
  delivery: STEPS.filter((step) => step !== 'id'),
};

export const stepAfter = (phase: Phase, step: Step): Step =>
  STEPS_OF[phase][STEPS_OF[phase].indexOf(step) + 1] ?? 'review';
