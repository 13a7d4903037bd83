import { useDevice } from '../../context/DeviceProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useSelection } from '../../hooks/useWorkspace';
import { Notice } from '../ui/Notice';
import { useSettle } from './useSettle';

/** Unsent work whose file is damaged, or was written by a newer version. */
export function UnreadableNotice() {
  const { t } = useTranslation();
  const { files, sharing } = useDevice();
  const { settle } = useSettle();
  const paths = useSelection(({ outbox }) => [...outbox.shelf.unreadable]);
  if (paths.length === 0) return null;

  async function share() {
    const texts = await Promise.all(paths.map((path) => files.readText(path)));
    const content = texts.join('\n');
    await sharing.shareFile({ name: 'ladewell-unsent.txt', mimeType: 'text/plain', content });
  }

  return (
    <Notice
      tone="danger"
      title={t('sync.unreadable.title', { count: paths.length })}
      message={t('sync.unreadable.message')}
      action={{ label: t('common.actions.share'), onPress: () => settle(share) }}
    />
  );
}
