import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function CreateCompanyScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="business-outline" title={t('navigation.routes.CreateCompany')} />}
    />
  );
}
