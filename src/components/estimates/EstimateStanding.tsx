import type { Estimate } from '../../../domain/estimates/estimate';
import { useTranslation } from '../../context/TranslationProvider';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isBookingPending } from '../../sync/records';
import { MailState } from '../mail/MailState';
import { RecordSyncNotice } from '../sync/RecordSyncNotice';
import { Notice } from '../ui/Notice';

/** What has come of an estimate: its answer, its mail, and any write that is held up. */
export const EstimateStanding = ({ estimate }: { estimate: Estimate }) => (
  <>
    <Answer estimate={estimate} />
    <RecordSyncNotice recordId={estimate.id} />
    {estimate.sentAt !== null && <MailState aboutId={estimate.id} />}
  </>
);

function Answer({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const { jobId, jobNumber, status, declineReason } = estimate;

  if (isBookingPending(estimate)) {
    return <Notice tone="warning" icon="time-outline" message={t('estimates.standing.pending')} />;
  }
  if (jobId && jobNumber) {
    return (
      <Notice
        tone="success"
        title={t('estimates.standing.booked', { number: jobNumber })}
        message={t('estimates.standing.readOnly')}
        action={{
          label: t('estimates.actions.openJob'),
          onPress: () => openTab('Jobs', { jobId }),
        }}
      />
    );
  }
  if (status !== 'declined') return null;
  return (
    <Notice
      tone="neutral"
      icon="close-circle-outline"
      title={t('estimates.standing.declined')}
      message={declineReason || t('estimates.standing.noReason')}
    />
  );
}
