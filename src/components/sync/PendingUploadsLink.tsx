import type { JobSummary } from '../../../domain/jobs/job';
import { useToast } from '../../context/ToastProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { usePendingUploads } from '../../hooks/useFieldWork';
import { useSession } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Pill } from '../ui/Pill';
import { useArrivedUploads } from './useArrivedUploads';

/** "n uploads pending". It leads to the Sync screen if the files are on this device. */
export function PendingUploadsLink({ job }: { job: JobSummary }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { open } = useAppNavigation();
  const { status } = useSession();
  const { uploads } = useWorkspace();
  const count = usePendingUploads(job);
  const arrived = useArrivedUploads(job.id, count);
  if (count === 0) return null;

  function explain() {
    if (uploads.all.some(({ jobId }) => jobId === job.id)) return open('Sync');
    const message = t('sync.uploadsArrived', arrived);
    toast.show({ tone: 'info', message, detail: t('sync.uploadsElsewhere') });
  }

  return (
    <Pill
      tone="warning"
      icon="cloud-upload-outline"
      label={t('sync.uploadsPending', { count })}
      onPress={status === 'signedIn' ? explain : undefined}
    />
  );
}
