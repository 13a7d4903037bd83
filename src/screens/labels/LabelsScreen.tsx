import type { ReactElement } from 'react';
import type { Job } from '../../../domain/jobs/job';
import { LabelActions } from '../../components/labels/LabelActions';
import { StockCard } from '../../components/labels/StockCard';
import { useLabelRun } from '../../components/labels/useLabelRun';
import { WhichLabelsCard } from '../../components/labels/WhichLabelsCard';
import { Columns } from '../../components/primitives/Columns';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { RecordView } from '../../components/ui/states/RecordView';
import { useTranslation } from '../../context/TranslationProvider';
import { useJob } from '../../hooks/useJobs';
import { useLayout } from '../../hooks/useLayout';
import { useUser } from '../../hooks/useSession';
import { can } from '../../../domain/permissions';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function LabelsScreen({ route }: RootScreenProps<'Labels'>) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { jobId } = route.params;
  const tab = can(useUser(), 'readAllJobs') ? 'Jobs' : 'MyJobs';
  const record = useJob(jobId);
  const header = (
    <ScreenHeader
      title={t('navigation.routes.Labels')}
      caption={
        record.data &&
        t('labels.job', { number: record.data.number, name: record.data.customerName })
      }
      onBack={() => goBack(tab, { jobId })}
    />
  );
  return (
    <RecordView record={record} waitingHeader={header}>
      {(job) => <JobLabels job={job} header={header} />}
    </RecordView>
  );
}

function JobLabels({ job, header }: { job: Job; header: ReactElement }) {
  const run = useLabelRun(job);
  return (
    <Screen
      width="reading"
      header={header}
      footer={<LabelActions jobNumber={job.number} run={run} />}
    >
      <Columns stacked={!useLayout().isWide}>
        <WhichLabelsCard items={job.items} run={run} />
        <StockCard run={run} />
      </Columns>
    </Screen>
  );
}
