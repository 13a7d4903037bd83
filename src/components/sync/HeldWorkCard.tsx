import { useTranslation } from '../../context/TranslationProvider';
import { useSelection, useWorkspace } from '../../hooks/useWorkspace';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionCard } from '../ui/SectionCard';
import { useSettle } from './useSettle';
import { useSyncWords } from './useSyncWords';

export function HeldWorkCard() {
  const { t } = useTranslation();
  const words = useSyncWords();
  const { settle } = useSettle();
  const { heldNotices } = useWorkspace().fieldLog;
  const notices = useSelection(() => heldNotices.all);
  if (notices.length === 0) return null;

  return (
    <SectionCard icon="eye-outline" tone="warning" title={t('sync.sections.held')}>
      <RowGroup>
        {notices.map(({ jobId, title, reason }) => (
          <ListRow
            key={jobId}
            title={words.title(title)}
            caption={t(`sync.held.${reason}`)}
            trailing={
              <Button
                variant="link"
                label={t('common.actions.dismiss')}
                onPress={() => settle(() => heldNotices.remove(jobId))}
              />
            }
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
