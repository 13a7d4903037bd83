import type { StepProps } from '../pickup/StepProps';

export type PhaseProps = Pick<StepProps, 'job' | 'phase'>;
