import { useState } from 'react';
import { canRunNow } from '../../../../domain/field/stage';
import { tripsOf } from '../../../../domain/schedule/trips';
import { useTranslation } from '../../../context/TranslationProvider';
import { useJob } from '../../../hooks/useJobs';
import { useLayout } from '../../../hooks/useLayout';
import { useUser } from '../../../hooks/useSession';
import { ChargesCard } from '../../evidence/onFile/ChargesCard';
import { DocumentsCard } from '../../evidence/onFile/DocumentsCard';
import { PhotosCard } from '../../evidence/onFile/PhotosCard';
import { SignaturesCard } from '../../evidence/onFile/SignaturesCard';
import { NotOnCrewState } from '../../pickup/NotOnCrewState';
import { StartFieldWorkButton } from '../../pickup/StartFieldWorkButton';
import { Columns } from '../../primitives/Columns';
import { Deferred } from '../../primitives/Deferred';
import { Column } from '../../primitives/Flex';
import { Screen } from '../../primitives/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { RecordView } from '../../ui/states/RecordView';
import { StatusPill } from '../../ui/StatusPill';
import { InventoryCard } from '../inventory/InventoryCard';
import { TimelineCard } from '../timeline/TimelineCard';
import { CrewCard } from './CrewCard';
import { CustomerCard } from './CustomerCard';
import { JobActions } from './JobActions';
import { JobHeaderCard } from './JobHeaderCard';
import { JobNotices } from './JobNotices';
import { NotesCard } from './NotesCard';
import { RouteCard } from './RouteCard';

interface JobDetailProps {
  jobId: string;
  /** Pins Start Pickup or Start Delivery under the job, for someone on its crew. */
  offersFieldWork?: boolean;
  onBack: () => void;
}

export function JobDetail({ jobId, offersFieldWork = true, onBack }: JobDetailProps) {
  const { t } = useTranslation();
  const { isWide, isPhone } = useLayout();
  // Set once: moving NotesCard on rotation would remount it and discard a note being typed.
  const [areNotesFirst] = useState(isPhone);
  const user = useUser();
  const record = useJob(jobId);
  const title = record.data
    ? t('jobs.detail.title', { number: record.data.number })
    : t('jobs.detail.untitled');
  const header = !isWide && (
    <ScreenHeader title={title} onBack={onBack}>
      {record.data && <StatusPill status={record.data.status} />}
    </ScreenHeader>
  );

  return (
    <RecordView
      record={record}
      waitingHeader={header}
      forbiddenState={<NotOnCrewState onBack={onBack} />}
    >
      {(job) => (
        <Screen
          header={header}
          footer={offersFieldWork && canRunNow(user, job) && <StartFieldWorkButton job={job} />}
        >
          <JobHeaderCard job={job} />
          <JobNotices job={job} />
          <JobActions job={job} />
          <ChargesCard job={job} />
          <Deferred>
            <Columns>
              <Column gap="md">
                <RouteCard job={job} />
                {areNotesFirst && <NotesCard job={job} />}
                {tripsOf(job).map((trip) => (
                  <CrewCard key={trip.key} trip={trip} />
                ))}
                <InventoryCard job={job} />
                <CustomerCard job={job} />
                <SignaturesCard job={job} />
              </Column>
              <Column gap="md">
                {!areNotesFirst && <NotesCard job={job} />}
                <DocumentsCard job={job} />
                <PhotosCard job={job} />
                <TimelineCard job={job} />
              </Column>
            </Columns>
          </Deferred>
        </Screen>
      )}
    </RecordView>
  );
}
