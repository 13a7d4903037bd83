import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function JobsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="briefcase-outline" title={t('navigation.routes.Jobs')} />}
    />
  );
}
