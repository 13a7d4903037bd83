import { useMemo } from 'react';
import type { Fact, Phase } from '../../domain/field/entry';
import type { Job, JobSummary } from '../../domain/jobs/job';
import { useSelection, useWorkspace } from './useWorkspace';

/**
 * Records a crew's work on a job; `useJob` shows the result. Each call resolves once the work is on
 * the disk, and rejects if it could not be stored. The functions never change.
 */
export function useFieldWork(jobId: string, phase: Phase) {
  const { fieldLog, offlineJobs, views } = useWorkspace();
  return useMemo(() => {
    function current(): Job {
      const job = views.record.job(jobId);
      if (!job) throw new Error('This job is no longer on the device.');
      return job;
    }
    return {
      /** The job at this instant, which can be ahead of the last render. */
      current,
      /** Copies the job and the company's details to where the system cannot wipe them. */
      start: () => offlineJobs.copy(jobId),
      /** Several facts are stored together or not at all. */
      record: async (facts: Fact | readonly Fact[], shown?: Job) =>
        fieldLog.record(shown ?? current(), phase, [facts].flat()),
      /** For a signature, `shown` is the job that its snapshot was made from. */
      recordWithPicture: async (fact: Fact, pictureUri: string, shown?: Job) =>
        fieldLog.recordWithPicture(shown ?? current(), phase, fact, pictureUri),
    };
  }, [fieldLog, offlineJobs, views, jobId, phase]);
}

/** Files of a job that the server still awaits, from this device or another. */
export const usePendingUploads = (job: JobSummary | undefined): number =>
  useSelection(({ uploads }) =>
    Math.max(job?.pendingUploads ?? 0, uploads.all.filter(({ jobId }) => jobId === job?.id).length),
  );

/** True once the whole job and the company's details are stored on this device. */
export const useReadyOffline = (jobId: string): boolean =>
  useSelection(({ offlineJobs }) => offlineJobs.isReady(jobId));
