import type { JobStatus } from '../../../../domain/jobs/states';
import { useTranslation } from '../../../context/TranslationProvider';
import { Notice } from '../../ui/Notice';

/** Says what a job's status keeps from being changed, and why. */
export function LockNotice({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  if (status === 'booked' || status === 'assigned') return null;
  return <Notice tone="neutral" icon="lock-closed-outline" message={t(`jobs.locked.${status}`)} />;
}
