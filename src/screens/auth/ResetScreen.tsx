import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function ResetScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="lock-closed-outline" title={t('navigation.routes.Reset')} />}
    />
  );
}
