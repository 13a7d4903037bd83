import { useState } from 'react';
import type { Closing } from '../../../../domain/jobs/forms';
import type { Job } from '../../../../domain/jobs/job';
import { jobAllows } from '../../../../domain/jobs/states';
import { can } from '../../../../domain/permissions';
import { useTranslation } from '../../../context/TranslationProvider';
import { useUser } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ContactActions } from '../../customers/ContactActions';
import { Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { CloseJobSheet } from '../edit/CloseJobSheet';
import { EditJobSheet } from '../edit/EditJobSheet';

const LOOK = { fill: true, variant: 'quiet', iconColor: 'accent' } as const;

export function JobActions({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const mayEdit = can(useUser(), 'editJobs');
  const [sheet, setSheet] = useState<'edit' | Closing | null>(null);
  const close = () => setSheet(null);

  return (
    <Row wrap gap="sm">
      <ContactActions name={job.customerName} phone={job.customerPhone} email={job.customerEmail} />
      <Button
        {...LOOK}
        icon="qr-code-outline"
        label={t('navigation.routes.Labels')}
        onPress={() => open('Labels', { jobId: job.id })}
      />
      {mayEdit && (
        <Button
          {...LOOK}
          icon="create-outline"
          label={t('common.actions.edit')}
          aria-label={t('jobs.edit.open')}
          onPress={() => setSheet('edit')}
        />
      )}
      {mayEdit && jobAllows(job.status, 'cancel') && (
        <Button
          {...LOOK}
          icon="close-circle-outline"
          color="danger"
          iconColor="danger"
          label={t('jobs.cancel.confirm')}
          onPress={() => setSheet('cancel')}
        />
      )}
      {mayEdit && jobAllows(job.status, 'deliver') && (
        <Button
          {...LOOK}
          icon="checkmark-done-outline"
          iconColor="success"
          label={t('jobs.deliver.confirm')}
          onPress={() => setSheet('deliver')}
        />
      )}
      {sheet === 'edit' && <EditJobSheet job={job} onClose={close} />}
      {sheet && sheet !== 'edit' && <CloseJobSheet job={job} action={sheet} onClose={close} />}
    </Row>
  );
}
