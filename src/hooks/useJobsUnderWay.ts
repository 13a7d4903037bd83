import type { Job } from '../../domain/jobs/job';
import { useOptionalSelection } from './useWorkspace';

/** Jobs whose field work was started on this device and is not finished. */
export const useJobsUnderWay = (): Job[] =>
  useOptionalSelection((workspace) =>
    (workspace?.copies.all ?? [])
      .flatMap(({ job }) => workspace?.views.record.job(job.id) ?? [])
      .filter(({ status }) => status === 'in_progress' || status === 'picked_up'),
  );
