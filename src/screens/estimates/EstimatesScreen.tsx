import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function EstimatesScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="calculator-outline" title={t('navigation.routes.Estimates')} />}
    />
  );
}
