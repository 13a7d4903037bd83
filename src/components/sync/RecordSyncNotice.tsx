import { useState } from 'react';
import { useTranslation } from '../../context/TranslationProvider';
import { useSelection, useWorkspace } from '../../hooks/useWorkspace';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isEdit, type QueuedEdit } from '../../sync/outbox/write';
import { Notice } from '../ui/Notice';
import { RefusalSheet } from './RefusalSheet';
import { useSyncWords } from './useSyncWords';

/** Says so when a change to this record was refused or is held up. A prompt send shows nothing. */
export function RecordSyncNotice({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const words = useSyncWords();
  const { open } = useAppNavigation();
  const { outbox } = useWorkspace();
  const [settling, setSettling] = useState<QueuedEdit>();
  const { refused, count } = useSelection(({ feed, worker }) => {
    const own = outbox.heads.filter((write) => write.recordId === recordId);
    const isHeldUp =
      !feed.online || worker.setbacks.size > 0 || own.some((write) => outbox.isStuck(write));
    return { refused: own.find(({ refusal }) => refusal), count: isHeldUp ? own.length : 0 };
  });
  const view = { label: t('common.actions.view'), onPress: () => open('Sync') };

  if (refused?.refusal) {
    const label = t(refused.refusal.current ? 'sync.conflict.compare' : 'sync.refusal.mend');
    return (
      <>
        <Notice
          tone="danger"
          title={
            isEdit(refused)
              ? t('sync.refusal.of', { what: words.what(refused) })
              : t('sync.refusal.title')
          }
          message={words.why(refused.refusal)}
          action={isEdit(refused) ? { label, onPress: () => setSettling(refused) } : view}
        />
        <RefusalSheet outbox={outbox} edit={settling} onClose={() => setSettling(undefined)} />
      </>
    );
  }
  if (count === 0) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-upload-outline"
      message={t('sync.notice.waiting', { count })}
      action={view}
    />
  );
}
