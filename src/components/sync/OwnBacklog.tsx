import { useTranslation } from '../../context/TranslationProvider';
import { useBacklog } from '../../hooks/useBacklog';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Notice } from '../ui/Notice';
import { SectionCard } from '../ui/SectionCard';
import { RefusedRows } from './RefusedRows';
import { useSyncWords } from './useSyncWords';
import { WaitingRows } from './WaitingRows';

export function OwnBacklog() {
  const { t } = useTranslation();
  const words = useSyncWords();
  const queue = useWorkspace();
  const backlog = useBacklog(queue);
  return (
    <>
      {backlog.hasRefused && (
        <SectionCard icon="alert-circle-outline" tone="danger" title={t('sync.sections.refused')}>
          <RefusedRows queue={queue} {...backlog} />
        </SectionCard>
      )}
      {backlog.hasWaiting && (
        <SectionCard icon="cloud-upload-outline" title={t('sync.sections.waiting')}>
          {backlog.setback && (
            <Notice tone="warning" title={t('sync.setback')} message={words.why(backlog.setback)} />
          )}
          <WaitingRows {...backlog} />
        </SectionCard>
      )}
    </>
  );
}
