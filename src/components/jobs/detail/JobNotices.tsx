import type { Job } from '../../../../domain/jobs/job';
import type { EventOf } from '../../../../domain/jobs/timeline';
import { canWorkJob } from '../../../../domain/permissions';
import { useTranslation } from '../../../context/TranslationProvider';
import { useUser } from '../../../hooks/useSession';
import { RecordSyncNotice } from '../../sync/RecordSyncNotice';
import { Notice } from '../../ui/Notice';
import { JobNewsCard } from '../crew/JobNewsCard';
import { ReviewNotice } from '../review/ReviewNotice';

/** What the reader must know before anything else about the job. */
export function JobNotices({ job }: { job: Job }) {
  const { t } = useTranslation();
  const user = useUser();
  const cancelling = job.timeline.findLast(
    (event): event is EventOf<'cancelled'> => event.type === 'cancelled',
  );
  return (
    <>
      <RecordSyncNotice recordId={job.id} />
      <ReviewNotice job={job} />
      {job.status === 'cancelled' && (
        <Notice
          tone="neutral"
          icon="close-circle-outline"
          title={t('jobs.detail.cancelled')}
          message={cancelling?.reason}
        />
      )}
      {canWorkJob(user, job) && <JobNewsCard jobId={job.id} />}
    </>
  );
}
