import type { Job } from '../../../domain/jobs/job';
import { useTranslation } from '../../context/TranslationProvider';
import { usePendingUploads } from '../../hooks/useFieldWork';
import { PendingUploadsLink } from '../sync/PendingUploadsLink';
import { Pill } from '../ui/Pill';

export function UploadsPill({ job }: { job: Job }) {
  const { t } = useTranslation();
  if (usePendingUploads(job) > 0) return <PendingUploadsLink job={job} />;
  if (job.media.length === 0) return null;
  return <Pill tone="success" icon="cloud-done-outline" label={t('pickup.allUploaded')} />;
}
