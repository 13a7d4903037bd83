import { useMemo } from 'react';
import type { Job } from '../../domain/jobs/job';
import type { Sources } from '../../domain/paperwork/sources';
import type { RecordResult } from './results';
import { useCompany, useTeam, useTrucks } from './useCompany';

/** All that a job's paperwork is filled in from. It is on the device once the job is started. */
export function usePaperworkSources(job: Job): RecordResult<Sources> {
  const reads = [useCompany(), useTeam(), useTrucks()] as const;
  const [{ data: company }, { data: team }, { data: trucks }] = reads;
  return {
    data: useMemo(
      () => company && team && trucks && { job, company, team, trucks },
      [job, company, team, trucks],
    ),
    loading: reads.some((read) => read.loading),
    failure: reads.find((read) => read.failure)?.failure ?? null,
    refresh: async () => void (await Promise.all(reads.map((read) => read.refresh()))),
  };
}
