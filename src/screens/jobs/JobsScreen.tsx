import { useCallback } from 'react';
import { ChooseAJob } from '../../components/jobs/detail/ChooseAJob';
import { JobDetail } from '../../components/jobs/detail/JobDetail';
import { JobList } from '../../components/jobs/list/JobList';
import { SplitView } from '../../components/ui/SplitView';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function JobsScreen({ route }: TabScreenProps<'Jobs'>) {
  const { openTab, goBack } = useAppNavigation();
  const selectedId = route.params?.jobId;
  const openJob = useCallback((jobId: string) => openTab('Jobs', { jobId }), [openTab]);
  return (
    <SplitView
      selectedId={selectedId}
      list={<JobList selectedId={selectedId} onOpen={openJob} />}
      detail={
        selectedId && (
          <JobDetail key={selectedId} jobId={selectedId} onBack={() => goBack('Jobs')} />
        )
      }
      invitation={<ChooseAJob />}
    />
  );
}
