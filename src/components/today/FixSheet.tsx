import { useEffect, useEffectEvent } from 'react';
import type { Trip } from '../../../domain/schedule/trips';
import type { ConcernKind } from '../../../domain/today/concerns';
import { useJob } from '../../hooks/useJobs';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AssignSheet } from '../dispatch/AssignSheet';
import { CloseJobSheet } from '../jobs/edit/CloseJobSheet';
import { ReviewSheet } from '../jobs/review/ReviewSheet';

export interface Fix {
  kind: Exclude<ConcernKind, 'late'>;
  trip: Trip;
}

export function FixSheet({ kind, trip: { job, phase }, onClose }: Fix & { onClose: () => void }) {
  if (kind === 'review') return <ReviewOnceRead jobId={job.id} onClose={onClose} />;
  if (kind === 'undelivered') return <CloseJobSheet job={job} action="deliver" onClose={onClose} />;
  return <AssignSheet job={job} phase={phase} onClose={onClose} />;
}

/** A review needs the whole job. If that cannot be read, the job's own page says why. */
function ReviewOnceRead({ jobId, onClose }: { jobId: string; onClose: () => void }) {
  const { openTab } = useAppNavigation();
  const { data: job, failure } = useJob(jobId);
  const giveUp = useEffectEvent(() => {
    onClose();
    openTab('Jobs', { jobId });
  });
  useEffect(() => {
    if (failure) giveUp();
  }, [failure]);
  return job ? <ReviewSheet job={job} onClose={onClose} /> : null;
}
