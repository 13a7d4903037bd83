import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function ForgotScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="help-circle-outline" title={t('navigation.routes.Forgot')} />}
    />
  );
}
