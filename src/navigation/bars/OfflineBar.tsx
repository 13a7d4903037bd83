import { useSyncNow } from '../../components/sync/useSyncNow';
import { useTranslation } from '../../context/TranslationProvider';
import { useLayout } from '../../hooks/useLayout';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../useAppNavigation';
import { useIsRouteOpen } from '../useIsRouteOpen';
import { TopBar } from './TopBar';

/** With no rail to show it, work that needs a person gets the bar too. */
export function OfflineBar() {
  const { t } = useTranslation();
  const { isPhone, isWide } = useLayout();
  const { open } = useAppNavigation();
  const { status } = useSession();
  const { online, refused } = useSyncStatus();
  const syncNow = useSyncNow();
  const isSyncScreenOpen = useIsRouteOpen('Sync');
  if (status !== 'signedIn') return null;

  if (!online) {
    return (
      <TopBar
        tone="warning"
        icon="cloud-offline-outline"
        title={t('navigation.offline.title')}
        message={t(
          isPhone ? 'navigation.offline.reassuranceShort' : 'navigation.offline.reassurance',
        )}
        onPress={() => open('Sync')}
        action={{ ...syncNow, iconOnly: isPhone }}
      />
    );
  }
  if (refused === 0 || isWide || isSyncScreenOpen) return null;
  return (
    <TopBar
      tone="danger"
      icon="alert-circle-outline"
      title={t('sync.summary.refused', { count: refused })}
      action={{ label: t('common.actions.view'), onPress: () => open('Sync') }}
    />
  );
}
