import { MyJobList } from '../../components/jobs/crew/MyJobList';
import { ChooseAJob } from '../../components/jobs/detail/ChooseAJob';
import { JobDetail } from '../../components/jobs/detail/JobDetail';
import { SplitView } from '../../components/ui/SplitView';
import { useLayout } from '../../hooks/useLayout';
import { useMyTrips } from '../../hooks/useMyTrips';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function MyJobsScreen({ route }: TabScreenProps<'MyJobs'>) {
  const { openTab, goBack } = useAppNavigation();
  const { isWide } = useLayout();
  const trips = useMyTrips();
  const selectedId = route.params?.jobId ?? (isWide ? trips.today[0]?.job.id : undefined);
  return (
    <SplitView
      list={
        <MyJobList
          trips={trips}
          selectedId={selectedId}
          onOpen={(jobId) => openTab('MyJobs', { jobId })}
        />
      }
      detail={
        selectedId && (
          <JobDetail
            key={selectedId}
            jobId={selectedId}
            // Beside the list, the job's card already has the button.
            offersFieldWork={!isWide}
            onBack={() => goBack('MyJobs')}
          />
        )
      }
      invitation={<ChooseAJob />}
    />
  );
}
