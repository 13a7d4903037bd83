import { useMemo } from 'react';
import type { Phase } from '../../domain/field/entry';
import { guideFor, type Guide } from '../../domain/field/guide';
import type { Job } from '../../domain/jobs/job';
import { assignmentOf } from '../../domain/schedule/trips';
import { useTrucks } from './useCompany';

export function useGuide(job: Job, phase: Phase): Guide {
  const { truckId } = assignmentOf(job, phase);
  const capacity = useTrucks().data?.find(({ id }) => id === truckId)?.capacityCuFt ?? null;
  return useMemo(() => guideFor(job, phase, capacity), [job, phase, capacity]);
}
