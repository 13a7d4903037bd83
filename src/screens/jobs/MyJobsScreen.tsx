import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function MyJobsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="clipboard-outline" title={t('navigation.routes.MyJobs')} />}
    />
  );
}
