import { useSessionContext } from '../../context/SessionProvider';
import { useToast } from '../../context/ToastProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useAttempt } from '../../hooks/useAttempt';
import type { Action } from '../ui/Button';

/** The "Sync now" button. It says so if there is still no way through. */
export function useSyncNow(): Action {
  const { t } = useTranslation();
  const toast = useToast();
  const { workspace } = useSessionContext();
  const { busy, attempt } = useAttempt();

  async function syncNow() {
    workspace?.wake();
    if (await workspace?.feed.nextVerdict()) return;
    toast.show({ tone: 'warning', message: t('sync.stillOffline'), detail: t('sync.keepsTrying') });
  }

  const label = t('navigation.offline.syncNow');
  return { label, icon: 'sync-outline', busy, onPress: () => attempt(syncNow) };
}
