import type { Job } from '../../../../domain/jobs/job';
import { signedDocumentsOf } from '../../../../domain/paperwork/signedDocument';
import { can } from '../../../../domain/permissions';
import { useTranslation } from '../../../context/TranslationProvider';
import { useUser } from '../../../hooks/useSession';
import { SectionCard } from '../../ui/SectionCard';
import { EvidenceFileButtons } from './EvidenceFileButtons';
import { IdRow } from './IdRow';
import { SignedDocumentRow } from './SignedDocumentRow';
import { UnsignedLadingRow } from './UnsignedLadingRow';

export function DocumentsCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <SectionCard icon="documents-outline" title={t('evidence.documents.title')}>
      {!job.pickup.finishedAt && <UnsignedLadingRow job={job} />}
      {signedDocumentsOf(job).map((document) => (
        <SignedDocumentRow key={document.phase} job={job} document={document} />
      ))}
      <IdRow job={job} />
      {job.arrivedAt && can(user, 'openAllMedia') && <EvidenceFileButtons job={job} />}
    </SectionCard>
  );
}
