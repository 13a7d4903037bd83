import { closingFormSchemas, type Closing } from '../../../../domain/jobs/forms';
import type { JobSummary } from '../../../../domain/jobs/job';
import { statusLooks } from '../../../constants/statusLooks';
import { useTranslation } from '../../../context/TranslationProvider';
import { useServerForm } from '../../../hooks/useServerForm';
import { jobEdits } from '../../../sync/edits/jobEdits';
import { Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FormTextField } from '../../ui/fields/FormFields';
import { Notice } from '../../ui/Notice';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { useSaveJob } from './useSaveJob';

const USUAL_REASONS = ['postponed', 'calledOff', 'otherMover', 'mistake'] as const;

interface CloseJobSheetProps {
  job: JobSummary;
  action: Closing;
  onClose: () => void;
}

/** Ends a job from the office: cancelled, or delivered without the crew's receipt. */
export function CloseJobSheet({ job, action, onClose }: CloseJobSheetProps) {
  const { t } = useTranslation();
  const save = useSaveJob(job, onClose);
  const { number } = job;
  const cancels = action === 'cancel';
  const isCrewOnSite = (cancels ? job.arrivedAt : job.deliveryArrivedAt) !== null;
  const closing = useServerForm(closingFormSchemas[action], { reason: '' }, (fields) =>
    save(jobEdits[action], fields, t(`jobs.${action}.done`, { number })),
  );

  return (
    <FormSheet
      icon={statusLooks[cancels ? 'cancelled' : 'delivered'].icon}
      title={t(`jobs.${action}.title`, { number })}
      caption={job.customerName}
      form={closing}
      submitLabel={t(`jobs.${action}.confirm`)}
      destructive={cancels}
      otherAction={
        <Button fill variant="outline" label={t(`jobs.${action}.keep`)} onPress={onClose} />
      }
      onClose={onClose}
    >
      <Text>{t(`jobs.${action}.message`)}</Text>
      {isCrewOnSite && <Notice tone="warning" message={t(`jobs.${action}.onSite`)} />}
      {cancels && !isCrewOnSite && <Caption>{t('jobs.cancel.newDateHint')}</Caption>}
      {cancels && (
        <Row wrap gap="sm">
          {USUAL_REASONS.map((key) => t(`jobs.cancel.usual.${key}`)).map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => closing.form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <FormTextField
        control={closing.control}
        name="reason"
        label={t(`jobs.${action}.reason`)}
        multiline
      />
    </FormSheet>
  );
}
