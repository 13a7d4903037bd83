import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function SyncScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader icon="sync-outline" title={t('navigation.routes.Sync')} />} />
  );
}
