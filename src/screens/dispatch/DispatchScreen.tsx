import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function DispatchScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="calendar-outline" title={t('navigation.routes.Dispatch')} />}
    />
  );
}
