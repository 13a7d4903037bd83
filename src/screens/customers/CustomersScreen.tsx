import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function CustomersScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="people-outline" title={t('navigation.routes.Customers')} />}
    />
  );
}
