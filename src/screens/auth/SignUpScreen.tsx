import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function SignUpScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="person-add-outline" title={t('navigation.routes.SignUp')} />}
    />
  );
}
