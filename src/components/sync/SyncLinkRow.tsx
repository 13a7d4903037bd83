import { useTranslation } from '../../context/TranslationProvider';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../ui/ListRow';
import { useSyncHeadline } from './useSyncHeadline';

export function SyncLinkRow() {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const { state, count, icon, tone } = useSyncHeadline();
  return (
    <ListRow
      icon={icon}
      title={t('navigation.routes.Sync')}
      caption={t(`sync.summary.${state}`, { count })}
      captionColor={state === 'upToDate' ? 'supporting' : tone}
      onPress={() => open('Sync')}
    />
  );
}
