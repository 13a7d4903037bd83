import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="settings-outline" title={t('navigation.routes.Settings')} />}
    />
  );
}
