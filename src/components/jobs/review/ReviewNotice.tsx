import type { Job } from '../../../../domain/jobs/job';
import { entriesUnderReview } from '../../../../domain/jobs/reviewCase';
import { can } from '../../../../domain/permissions';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useUser } from '../../../hooks/useSession';
import { Notice } from '../../ui/Notice';
import { ReviewSheet } from './ReviewSheet';

/** The office is asked to decide. A crew is told that its work is safe, and what became of it. */
export function ReviewNotice({ job }: { job: Job }) {
  const { t } = useTranslation();
  const user = useUser();
  const sheet = useDisclosure();

  if (!job.needsReview) {
    const latest = job.entries.findLast(({ userId }) => userId === user.id);
    if (latest?.verdict !== 'set_aside') return null;
    return <Notice tone="neutral" icon="archive-outline" message={t('jobs.review.wasSetAside')} />;
  }

  const decides = can(user, 'settleReview');
  const isOwn = !decides && entriesUnderReview(job).some(({ userId }) => userId === user.id);
  const reasons = job.review.reasons.map((reason) => t(`jobs.review.reasons.${reason}`));
  return (
    <>
      <Notice
        tone="warning"
        icon="flag-outline"
        title={t(isOwn ? 'jobs.review.held' : 'jobs.card.needsReview')}
        message={(decides ? reasons : [...reasons, t('jobs.review.officeDecides')]).join(' ')}
        action={decides && { label: t('jobs.review.open'), onPress: sheet.open }}
      />
      {sheet.isOpen && <ReviewSheet job={job} onClose={sheet.close} />}
    </>
  );
}
