import type { Job } from '../../../../domain/jobs/job';

export interface JobSheetProps {
  job: Job;
  onClose: () => void;
}
