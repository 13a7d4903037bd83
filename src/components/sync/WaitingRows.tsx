import type { PropsWithChildren } from 'react';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useSelection } from '../../hooks/useWorkspace';
import type { Backlog, JobUploads, WaitingWrite } from '../../sync/outbox/backlog';
import { ProgressBar } from '../ui/ProgressBar';
import { RowGroup } from '../ui/RowGroup';
import { SyncRow } from './SyncRow';
import { useArrivedUploads } from './useArrivedUploads';
import { useSyncWords } from './useSyncWords';

/** In the order of sending: edits and entries, then each job's pictures. */
export function WaitingRows({ writes, uploads }: Pick<Backlog, 'writes' | 'uploads'>) {
  return (
    <RowGroup>
      {writes.map((waiting) => (
        <WriteRow key={waiting.write.id} {...waiting} />
      ))}
      {uploads.map((job) => (
        <UploadsRow key={job.jobId} {...job} />
      ))}
    </RowGroup>
  );
}

export function WriteRow({
  write,
  entryCount,
  standing,
  children,
}: PropsWithChildren<WaitingWrite>) {
  const { t } = useTranslation();
  const words = useSyncWords();
  const when = useFormat().timestamp(write.at);
  return (
    <SyncRow
      title={words.title(write.title)}
      caption={t('sync.detail', { what: words.what(write, entryCount), when })}
      standing={write.refusal ? undefined : standing}
    >
      {children}
    </SyncRow>
  );
}

function UploadsRow({ jobId, jobNumber, left, underWay, standing }: JobUploads) {
  const { t } = useTranslation();
  const words = useSyncWords();
  const name = useSelection(({ views }) => views.savedJob(jobId)?.customerName);
  const { done, total } = useArrivedUploads(jobId, left);
  const pending = t('sync.uploadsPending', { count: left });
  const arrived = t('sync.uploadsArrived', { done, total });
  return (
    <SyncRow
      title={name ? words.title({ name, jobNumber }) : t('sync.job', { number: jobNumber })}
      caption={done > 0 ? t('sync.detail', { what: pending, when: arrived }) : pending}
      standing={standing}
    >
      <ProgressBar label={arrived} value={done} pending={underWay} max={total} />
    </SyncRow>
  );
}
